import { queryStored } from '../support/browserStorage';
import { canned, delayed, refuses } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged } from './stored';

test.beforeEach(async ({ learner }) => {
  await learner.start();
  await learner.tap('Import', 'Web address');
});

test('a web address is taken as people type it, and costs no action', async ({
  page,
  learner,
  relay,
}) => {
  relay.script('fetchUrl', canned);
  await learner.field('Web address').fill('ftp://example.org/rivers');
  await learner.tap('Get text');
  await learner.sees('Only http:// and https://');
  await learner.field('Web address').fill('  example.org/rivers ');
  await learner.tap('Get text');
  await expect(learner.field('Title')).toHaveValue('A canned page');
  await learner.save();
  expect(relay.requests.map(({ body }) => body)).toEqual([{ url: 'https://example.org/rivers' }]);
  expect(await actionsCharged(page)).toBe(0);
});

test('a page that could not be read can be pasted instead', async ({ page, learner, relay }) => {
  relay.script('fetchUrl', refuses(422, 'Page could not be read.'));
  await learner.field('Web address').fill('example.org/wall');
  await learner.tap('Get text');
  await learner.sees('Page could not be read');
  await learner.tap('Paste the text instead');
  await expect(learner.button('Save')).toBeDisabled();
  await learner.field('Text').fill('Five words stand right here. '.repeat(2_000));
  await learner.sees(/Section 1 of \d/);
  await learner.save();
  expect(await queryStored(page, 'SELECT source_url, word_count FROM documents')).toEqual([
    ['https://example.org/wall', 10_000],
  ]);
});

test('leaving stops the fetch, so that a late page replaces no draft', async ({
  learner,
  relay,
}) => {
  const slow = delayed();
  relay.script('fetchUrl', slow);
  await learner.field('Web address').fill('example.org/slow');
  await learner.tap('Get text');
  await expect.poll(() => relay.requests.length).toBe(1);
  await learner.tap('Back');
  await expect.poll(() => slow.hungUp).toBe(true);
});
