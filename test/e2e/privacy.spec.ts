import { queryStored, storageHolds, storedOriginals } from '../support/browserStorage';
import { file, SAMPLE } from '../support/learner';
import { pagePicture } from '../support/pictures';
import { canned, serverError } from '../support/standInRelay';
import { expect, test } from './fixtures';

test('nothing reaches the relay before the notice is accepted, or after AI is turned off', async ({
  learner,
  relay,
}) => {
  relay.script('ocr', canned);
  await learner.start('Not now');
  await learner.importText();
  for (const tab of ['Quiz', 'Cards']) {
    await learner.openTab(tab);
    await learner.tap('Generate', 'Not now');
  }
  await learner.openTab('Chat');
  await learner.ask('Why are leaves green?');
  await learner.tap('Not now');
  await expect(learner.field('Ask about this document')).toHaveValue('Why are leaves green?');
  await learner.tap('Back', 'Add study material', 'Web address');
  await learner.field('Web address').fill('example.org');
  await learner.tap('Get text', 'Not now', 'Back');
  await learner.choose('Image', file('page.jpg', pagePicture('Tides')));
  await learner.tap('Done', 'How AI processing works');
  await learner.sees('Nothing has been sent yet.');
  expect(relay.requests).toEqual([]);

  await learner.tap('Back', 'Understood');
  await learner.save();
  await learner.tap('Back', 'Settings', 'Privacy notice', 'Turn AI features off');
  await learner.sees('AI features are off');
  await learner.tap('Back');
  await learner.open('How a leaf');
  await learner.openTab('Summary');
  await learner.tap('Generate');
  await learner.sees('Mistral may keep requests for up to 30 days');
  expect(relay.requests.map(({ route }) => route)).toEqual(['ocr']);
});

test('requests hold no title, file name or card, and each is listed without its content', async ({
  page,
  learner,
  relay,
}) => {
  relay.script('summary', serverError);
  await learner.start();
  await learner.pick('File', file('private-name.md', SAMPLE));
  await learner.field('Title').fill('Private title');
  await learner.save();
  await learner.generate('Cards');
  await learner.tap('All cards', 'Add card');
  await learner.field('Front').fill('Private front');
  await learner.field('Back').fill('Private back');
  await learner.tap('Save', 'Generate more');
  await learner.sees('8 of 10');
  await learner.openTab('Summary');
  await learner.tap('Generate', 'Retry', 'AI-generated');

  await expect(learner.part('sent-request')).toHaveText([
    /^Summary · \d+ words.*Answered$/,
    /^Summary · \d+ words.*Failed$/,
    /^Cards · \d+ words.*Answered$/,
    /^Cards · \d+ words.*Answered$/,
  ]);
  expect(JSON.stringify(relay.requests)).not.toMatch(/private/i);
  const [[installId]] = await queryStored(page, 'SELECT install_id FROM settings');
  expect(new Set(relay.requests.map(({ headers }) => headers['x-install-id']))).toEqual(
    new Set([installId]),
  );
});

test('Delete all data returns to the first run and leaves no trace', async ({ page, learner }) => {
  await learner.startWithDocument();
  await learner.generate('Summary');
  await learner.tap('Back');
  await learner.pick('Image', file('page.jpg', pagePicture('Tides')));
  await expect(learner.heading('1 page')).toBeVisible();
  const [[installId]] = await queryStored(page, 'SELECT install_id FROM settings');
  await learner.tap(
    'Back',
    'Back',
    'Settings',
    'Premium',
    'Buy',
    'Continue',
    'Delete all data',
    'Delete everything',
    'Understood',
  );

  await learner.sees('No study material yet');
  await expect(learner.text('unsaved draft')).toBeHidden();
  expect((await storedOriginals(page)).size).toBe(0);
  for (const trace of ['stomata', 'How a leaf', installId])
    expect(await storageHolds(page, trace), trace).toBe(false);
  await learner.tap('Settings');
  await learner.sees('You are on the free plan');
  await learner.sees('0 of 10 actions used');
});
