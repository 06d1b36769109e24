import { readFileSync } from 'node:fs';
import { queryStored } from '../support/browserStorage';
import { canned } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged } from './stored';

const REVIEWED =
  'SELECT front, status FROM flashcards WHERE last_reviewed_at NOT NULL ORDER BY position';

test.beforeEach(async ({ page, learner, relay }) => {
  relay.script('cards', canned, canned);
  await page.clock.install();
  await learner.startWithDocument();
  await learner.generate('Cards');
});

test('a session takes not-known, then due, then new cards, and can be undone and reset', async ({
  page,
  learner,
}) => {
  await learner.tap('Question: Define light');
  await expect(learner.button('Answer: All about light')).toBeVisible();
  await expect(learner.button(/^Show in text: Maize/)).toBeVisible();
  await learner.tap('Known', 'Known', 'Undo');
  await expect(learner.button('Question: Define water')).toBeVisible();
  await learner.tap('Not known', 'All cards', 'Back');
  await expect(learner.part('library-row')).toContainText(/1 of 10 cards known · 1 not known$/);
  expect(await queryStored(page, REVIEWED)).toEqual([
    ['Define light', 'known'],
    ['Define water', 'unknown'],
  ]);

  await page.clock.fastForward(10 * 24 * 3_600_000);
  await expect(learner.part('library-row')).toContainText('1 not known · 1 due');
  await learner.open('How a leaf');
  await learner.openTab('Cards');
  await learner.tap('Revise 10 cards');
  for (const topic of ['water', 'light', 'sugar']) {
    await expect(learner.button(`Question: Define ${topic}`)).toBeVisible();
    await learner.tap('Known');
  }
  await learner.tap('All cards', 'Revise the whole deck');
  await learner.sees('Card 1 of 10');

  await learner.tap('All cards', 'Reset all', 'Reset');
  await expect(page.getByLabel('New: 10')).toBeVisible();
  expect(await queryStored(page, REVIEWED)).toEqual([]);
});

test('generating again adds only new cards and keeps progress', async ({ page, learner }) => {
  await learner.tap('Known', 'All cards', 'Generate more');
  await learner.sees('No new facts were found');
  expect(await actionsCharged(page)).toBe(1);
  await learner.tap('Generate more');
  await expect(learner.heading('20 cards')).toBeVisible();
  expect(await queryStored(page, REVIEWED)).toEqual([['Define light', 'known']]);
});

test('cards can be edited, added, deleted and exported for Anki', async ({ page, learner }) => {
  await learner.tap('All cards', 'Edit card: Define light');
  await learner.field('Front').fill('#1: is a < b?');
  await learner.tap('Close');
  await learner.sees('Your changes are not saved.');
  await learner.tap('Save', 'Edit card: Define water', 'Delete card', 'Delete', 'Add card', 'Save');
  await learner.sees('Write the answer.');
  await learner.field('Front').fill('Mine');
  await learner.field('Back').fill('two\nlines');
  await learner.tap('Save');

  const [download] = await Promise.all([page.waitForEvent('download'), learner.tap('Export')]);
  const lines = readFileSync(await download.path(), 'utf8')
    .trim()
    .split('\n');
  expect(download.suggestedFilename()).toBe('How a leaf makes food cards.txt');
  expect(lines.slice(2, 4)).toEqual([
    '&#35;1: is a &#60; b?\tAll about light',
    'Define sugar\tAll about sugar',
  ]);
  expect(lines.at(-1)).toBe('Mine\ttwo<br>lines');
});

test('a double tap on Known does not mark the next card too', async ({ page, learner }) => {
  await page.clock.pauseAt(Date.now() + 3_600_000);
  await learner.button('Known').dblclick({ delay: 50 });
  await page.clock.resume();
  await learner.tap('All cards');
  await expect(page.getByLabel('New: 9')).toBeVisible();
});
