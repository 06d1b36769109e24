import { queryStored, storedOriginals } from '../support/browserStorage';
import { file, SAMPLE } from '../support/learner';
import { makeLongPdf, makePasswordPdf, makePdf } from '../support/makePdf';
import { answers } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged, spendActions } from './stored';

const mixedPdf = async () =>
  file(
    'mixed.pdf',
    await makePdf([
      { heading: 'Boxes', text: 'The volume is 2*3*4 and _nothing_ else.' },
      { picture: true },
      'The last page closes it.',
    ]),
  );

test('each kind of file that cannot be imported gets its own message', async ({
  learner,
  relay,
}) => {
  await learner.start();
  await learner.tap('Import');
  const oversize = Buffer.alloc(20 * 1024 * 1024 + 1, 'a');
  const refusals = [
    ['PDF', file('locked.pdf', await makePasswordPdf()), 'password-protected'],
    ['PDF', file('big.pdf', oversize), 'This file is over 20 MB'],
    ['PDF', file('long.pdf', await makeLongPdf(51)), 'more than 50 pages'],
    ['PDF', file('broken.pdf', 'not a PDF'), 'damaged or is not a PDF'],
    ['File', file('big.txt', oversize), 'This file is over 20 MB'],
    [
      'File',
      file('latin1.txt', Buffer.from('Gefäße führen Blut', 'latin1')),
      'not saved as UTF-8 or UTF-16',
    ],
    ['File', file('blank.txt', ' \n\n'), 'No readable text found'],
    ['File', file('essay.docx', 'PK'), 'Only .txt and .md files'],
    ['Image', file('broken.jpg', 'not a picture'), 'could not be opened'],
  ] as const;
  for (const [source, chosen, message] of refusals) {
    await learner.choose(source, chosen);
    await learner.sees(message);
  }
  expect(relay.requests).toEqual([]);
  expect((await storedOriginals(learner.page)).size).toBe(0);
});

test('a mixed PDF sends only its scanned page, after asking, and keeps the order', async ({
  page,
  learner,
  relay,
}) => {
  relay.script(
    'ocr',
    answers(() => ({ text: '', pages: ['## Scanned part'] })),
  );
  await learner.start();
  await learner.pick('PDF', await mixedPdf());
  await learner.sees('Page 2 has not been read');
  await learner.tap('Not now');
  await learner.sees('The saved text will not include it.');
  expect(relay.requests).toEqual([]);

  await learner.tap('Read it', 'Send 1 page');
  await expect(learner.text('has not been read')).toBeHidden();
  expect(relay.requests.map(({ body }) => body.pages.map((sent) => sent.mediaType))).toEqual([
    ['application/pdf'],
  ]);
  await learner.save();
  expect(await queryStored(page, 'SELECT text FROM documents')).toEqual([
    [
      'Boxes\n\nThe volume is 2*3*4 and _nothing_ else.\n\n## Scanned part\n\nThe last page closes it.',
    ],
  ]);
  await learner.sees('2*3*4 and _nothing_ else');
  await expect(learner.heading('Scanned part')).toBeVisible();
  expect(await actionsCharged(page)).toBe(1);

  await learner.tap('View original');
  await expect(page.getByRole('img', { name: 'Page 1 of the original' })).toBeVisible();
});

test('pages that cannot be sent stay named, offline and at the limit', async ({
  page,
  context,
  learner,
  relay,
}) => {
  await learner.start();
  await spendActions(page, 10);
  await learner.sees('No study material yet');
  await context.setOffline(true);
  await learner.tap('Import');
  for (const source of ['Scan', 'Image', 'Web address']) {
    await expect(learner.button(source)).toBeDisabled();
    await expect(learner.button(source)).toContainText('Needs internet');
  }
  await learner.choose('PDF', await mixedPdf());
  await expect(learner.button('Send 1 page')).toBeDisabled();

  await context.setOffline(false);
  await learner.tap('Send 1 page');
  await expect(learner.heading('Premium')).toBeVisible();
  await learner.tap('Back');
  await learner.sees('Page 2 has not been read');
  expect(relay.requests).toEqual([]);
});

test('the draft survives a restart and a failed import, and discarding leaves no file', async ({
  page,
  learner,
}) => {
  await learner.start();
  await learner.pick(
    'PDF',
    file('one.pdf', await makePdf([{ heading: 'Tides', text: 'The moon pulls the sea.' }])),
  );
  await learner.sees('6 words');
  await learner.field('Title').fill('');
  await learner.tap('Save');
  await learner.sees('Enter a title.');
  await learner.field('Title').fill('My tides');
  await learner.field('Text').fill('The sun helps too.');
  await learner.sees('4 words');
  await expect
    .poll(() => queryStored(page, 'SELECT word_count FROM draft_sections'))
    .toEqual([[4]]);

  await page.goto('/');
  await learner.tap('Add study material', 'File');
  await learner.choose('Replace', file('blank.txt', ''));
  await learner.sees('No readable text found');
  await learner.tap('Continue');
  await expect(learner.field('Title')).toHaveValue('My tides');
  await expect(learner.field('Text')).toHaveValue('The sun helps too.');

  await learner.tap('Discard', 'Discard draft');
  await expect(learner.heading('Import')).toBeVisible();
  await expect.poll(async () => (await storedOriginals(page)).size).toBe(0);
});

test('a long text is edited section by section and saved whole', async ({ page, learner }) => {
  const text = Array(12).fill(SAMPLE.trim()).join('\n\n');
  await learner.start();
  await learner.pick('File', file('long.md', text));
  await learner.tap('Next section');
  await learner.sees(/Section 2 of \d/);
  await expect(learner.field('Text')).not.toBeEmpty();
  await learner.field('Text').fill(`Inserted. ${await learner.field('Text').inputValue()}`);
  await learner.tap('Previous section');
  await learner.save();
  const [[saved]] = await queryStored(page, 'SELECT text FROM documents');
  expect(saved.split('Inserted. ')).toHaveLength(2);
  expect(saved.replace('Inserted. ', '')).toBe(text);
});

test('a Markdown file reads as its author meant it', async ({ page, learner }) => {
  await learner.startWithDocument(
    '---\ntitle: Week 4\n---\n\n## **Water**\n\nH<sub>2</sub>O <!-- check -->is $10^{-7}$ molar, ~5 to ~7.\n\n- [x] read\n- [ ] revise\n\n1. one\n\n1. two\n\n' +
      '>'.repeat(1_900),
  );
  await expect(page.getByRole('heading')).toHaveText(['Week 4', 'Water']);
  for (const words of ['H₂O is 10⁻⁷ molar, ~5 to ~7.', '☐ revise', /^2\.$/])
    await learner.sees(words);
  await page.goBack();
  await expect(learner.heading('Library')).toBeVisible();
});
