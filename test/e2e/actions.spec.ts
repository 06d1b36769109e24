// What every AI action has in common, shown on summaries.
import { countWords, wordsInChunks } from '@gistling/shared';
import { canned, delayed, refuses, serverError } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged, spendActions } from './stored';

test('a double tap sends one request, which carries on while the learner is elsewhere', async ({
  page,
  learner,
  relay,
}) => {
  const slow = delayed({ type: 'progress', done: 1, total: 4 });
  relay.script('summary', slow);
  await learner.startWithDocument();
  await learner.openTab('Summary');
  await learner.button('Generate').dblclick();
  await learner.sees('Part 2 of 4');
  await learner.tap('Back');
  slow.release();
  await learner.open('How a leaf');
  await learner.openTab('Summary');
  await learner.tap('Copy');
  await learner.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('A short canned summary.');
  expect(relay.requests).toHaveLength(1);
  expect(await actionsCharged(page)).toBe(1);
});

test('no failure is charged, and a failed Regenerate keeps the summary', async ({
  page,
  context,
  learner,
  relay,
}) => {
  const [cancelled, late] = [delayed(), delayed()];
  relay.script(
    'summary',
    canned,
    serverError,
    refuses(422, 'This text will not do.'),
    cancelled,
    delayed(),
    late,
  );
  const sent = (count: number) => expect.poll(() => relay.requests.length).toBe(count);
  await page.clock.install();
  await learner.startWithDocument();
  await learner.generate('Summary');

  await learner.tap('Regenerate', 'Retry');
  await learner.sees('This text will not do.');

  await learner.tap('Regenerate');
  await sent(4);
  await learner.tap('Cancel');
  await expect.poll(() => cancelled.hungUp).toBe(true);

  await learner.tap('Regenerate');
  await sent(5);
  await context.setOffline(true);
  await learner.sees('The connection was lost.');
  await context.setOffline(false);

  await learner.tap('Retry');
  await sent(6);
  await page.clock.fastForward(61_000);
  await learner.sees('This took too long.');
  await expect.poll(() => late.hungUp).toBe(true);

  await learner.sees('A short canned summary.');
  expect(await actionsCharged(page)).toBe(1);
  await learner.tap('Retry');
  await learner.sees('8 of 10 AI actions left today');
  await expect(learner.text('A short canned summary.')).toBeHidden();
});

test('actions started together cannot pass the daily limit', async ({ page, learner, relay }) => {
  relay.script('summary', delayed());
  await learner.startWithDocument();
  await spendActions(page, 9);
  await learner.openTab('Summary');
  await learner.tap('Generate');
  await learner.openTab('Quiz');
  await learner.tap('Generate');
  await expect(learner.heading('Premium')).toBeVisible();
  await expect.poll(() => relay.requests.map(({ route }) => route)).toEqual(['summary']);
});

test('past the plan’s limit the first words are used, and Premium lifts it', async ({
  learner,
  relay,
}) => {
  relay.script('summary', canned, canned);
  await learner.startWithDocument('One more line to read.\n\n'.repeat(4_480), 'long.txt');
  await learner.openTab('Summary');
  await learner.sees('Covers the first 15,000 of 22,400 words');
  await learner.generate('Summary');
  await learner.sees('Covers the first 15,000 of 22,400 words');

  await learner.tap('Premium covers 60,000', 'Buy', 'Continue', 'Regenerate');
  await expect(learner.text('Covers the first')).toBeHidden();
  expect(relay.requests.map(({ body }) => wordsInChunks(body.chunks))).toEqual([15_000, 22_400]);
  expect(Math.max(...relay.requests[1].body.chunks.map(({ text }) => countWords(text)))).toBe(
    3_000,
  );
});

test('deleting a document stops its action and leaves a proper screen at its link', async ({
  page,
  learner,
  relay,
}) => {
  const slow = delayed();
  relay.script('cards', slow);
  await learner.startWithDocument();
  await learner.openTab('Cards');
  await learner.tap('Generate');
  await expect.poll(() => relay.requests.length).toBe(1);
  const link = page.url();
  await learner.tap('Back');
  await learner.deleteDocument('How a leaf makes food');
  await expect.poll(() => slow.hungUp).toBe(true);
  expect(await actionsCharged(page)).toBe(0);

  await page.goto(link);
  await learner.sees('This document is not here');
  await learner.tap('Go to Library');
  await learner.sees('No study material yet');
});
