// The specification's eleven acceptance checks.
import { countWords } from '@gistling/shared';
import { queryStored, storageHolds, storedOriginals } from '../support/browserStorage';
import { file, SAMPLE } from '../support/learner';
import { makePdf } from '../support/makePdf';
import { expect, test } from './fixtures';
import { rowCount, spendActions } from './stored';

test('acceptance check 1: first-run notice', async ({ page, learner, relay }) => {
  await page.goto('/');
  await learner.sees('Privacy notice');
  await expect(learner.heading('Library')).toBeHidden();
  await learner.tap('Not now');
  await learner.importText();
  await learner.openTab('Summary');

  await learner.tap('Generate', 'Not now', 'Generate');
  await learner.sees('Privacy notice');
  expect(relay.requests).toEqual([]);

  await learner.tap('Understood');
  await learner.sees('AI-generated');
  expect(relay.requests).toHaveLength(1);
});

test('acceptance check 2: text file import', async ({ learner }) => {
  await learner.start();
  await learner.sees('No study material yet');
  await learner.tap('Import');
  await learner.choose(
    'File',
    file('Rivers.TXT', 'Rivers\r\n\r\nA river — however slow — carries 3 things.'),
  );
  await learner.save();
  await learner.tap('Back');
  await expect(learner.part('library-row')).toHaveText('RiversToday · 8 words');
});

test('acceptance check 3: camera denied', async ({ page, context, learner }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await learner.start();
  await learner.tap('Import', 'Scan');
  await learner.sees('Gistling needs the camera');

  const opened: string[] = [];
  page.on('dialog', (dialog) => opened.push(dialog.message()) && dialog.dismiss());
  await learner.tap('Open settings', 'Not now');
  expect(opened).toEqual([expect.stringContaining('system settings')]);
  await expect(learner.button('Image')).toBeEnabled();
  await learner.choose('File', file('notes.md', SAMPLE));
  await learner.sees('Review text');
});

test('acceptance check 4: summary lengths', async ({ page, learner, relay }) => {
  const text = [
    SAMPLE,
    SAMPLE.replaceAll('e', 'é'),
    SAMPLE.replaceAll('a', 'ä'),
    SAMPLE.replaceAll('o', 'ö'),
  ]
    .join('\n')
    .match(/(?:[#\s]*[^#\s]+){2000}/)![0];
  expect(countWords(text)).toBe(2_000);
  await learner.startWithDocument(text);
  await learner.generate('Summary');
  await learner.select('Long');
  await learner.generate('Summary');

  await page.reload();
  const wordsOf = async (length: string) => {
    await learner.select(length);
    await expect(learner.button('Regenerate')).toBeVisible();
    return countWords((await learner.part('summary-text').allTextContents()).join(' '));
  };
  const [short, long] = [await wordsOf('Short'), await wordsOf('Long')];
  expect(short).toBeGreaterThan(50);
  expect(short).toBeLessThanOrEqual(150);
  expect(long).toBeGreaterThan(short);
  expect(long).toBeLessThanOrEqual(700);
  expect(relay.requests).toHaveLength(2);
});

test('acceptance check 5: quiz', async ({ page, learner }) => {
  await learner.startWithDocument();
  await learner.generate('Quiz');
  await learner.answerQuiz(...Array(5).fill(/^A: /));

  const missed = await queryStored(
    page,
    'SELECT prompt FROM quiz_questions WHERE correct_index > 0 ORDER BY position',
  );
  await expect(learner.heading(`${5 - missed.length} out of 5`)).toBeVisible();
  await expect(learner.part('missed-question')).toContainText(missed.flat());
  await expect(learner.part('missed-question')).toHaveCount(missed.length);
  await expect(learner.button('Retry')).toBeVisible();
});

test('acceptance check 6: flashcards', async ({ learner }) => {
  await learner.startWithDocument();
  await learner.generate('Cards');
  const notKnown: string[] = [];
  for (let card = 1; card <= 10; card += 1) {
    await learner.sees(`Card ${card} of 10`);
    if (card % 3 === 0) notKnown.push((await learner.part('flashcard').textContent())!);
    await learner.tap(card % 3 === 0 ? 'Not known' : 'Known');
  }
  await expect(learner.page.getByLabel('Known: 7')).toBeVisible();
  await expect(learner.page.getByLabel('Not known: 3')).toBeVisible();

  await learner.tap('Review not-known again');
  for (const [index, front] of notKnown.entries()) {
    await learner.sees(`Card ${index + 1} of 3`);
    await expect(learner.part('flashcard')).toHaveText(front);
    await learner.tap('Known');
  }
  await learner.sees('Session finished');
});

test('acceptance check 7: chat off-topic question', async ({ learner }) => {
  await learner.startWithDocument();
  await learner.openTab('Chat');
  await learner.ask('What were the football results last weekend?');
  await expect(learner.part('bubble-aside')).toContainText('The document does not cover this.');
  await expect(learner.button(/^Show in text/)).toBeHidden();
});

test('acceptance check 8: offline', async ({ page, context, learner }) => {
  await learner.startWithDocument();
  await learner.generate('Summary');
  await learner.tap('Back');

  // A cold start. On a phone the app's own files need no network, so here they are handed in.
  await context.route('**', async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);
  await page.reload();
  await learner.open('How a leaf makes food');
  await learner.sees('A tree that weighs several tonnes');
  await learner.openTab('Summary');
  await learner.sees('AI-generated');
  await learner.select('Long');
  await expect(learner.button('Generate')).toBeDisabled();
  await learner.sees('Needs internet');

  await context.unrouteAll({ behavior: 'wait' });
  await context.setOffline(false);
  await expect(learner.button('Generate')).toBeEnabled();
});

test('acceptance check 9: free limit', async ({ page, learner, relay }) => {
  await page.clock.install({ time: new Date(2027, 2, 1, 22, 0) });
  await learner.startWithDocument();
  await spendActions(page, 10);
  await learner.openTab('Summary');
  await learner.sees('0 of 10 AI actions left today');
  await learner.tap('Generate');
  await expect(learner.heading('Premium')).toBeVisible();
  expect(relay.requests).toEqual([]);

  await learner.tap('Back');
  await page.clock.fastForward('02:01:00');
  await learner.sees('10 of 10 AI actions left today');
  await learner.generate('Summary');
  expect(await queryStored(page, 'SELECT ai_usage_date, ai_usage_count FROM settings')).toEqual([
    ['2027-03-02', 1],
  ]);
});

test('acceptance check 10: cascade delete', async ({ page, learner }) => {
  const pages = SAMPLE.split(/^#+ /m)
    .slice(1)
    .map((part) => {
      const [heading, ...rest] = part.split('\n\n');
      return { heading, text: rest.join('\n\n').trim() };
    });
  await learner.start();
  await learner.pick('PDF', file('leaf.pdf', await makePdf(pages)));
  await learner.save();
  await learner.generate('Summary');
  await learner.generate('Quiz');
  await learner.answerQuiz(...Array(5).fill(/^B: /));
  await learner.generate('Cards');
  await learner.openTab('Chat');
  await learner.ask('What are stomata?');
  await learner.sees('Make a card');

  const tables = [
    'documents',
    'summaries',
    'quizzes',
    'quiz_questions',
    'quiz_attempts',
    'decks',
    'flashcards',
    'chat_messages',
  ];
  for (const table of tables) expect(await rowCount(page, table), table).toBeGreaterThan(0);
  expect((await storedOriginals(page)).size).toBe(1);
  expect(await storageHolds(page, 'stomata')).toBe(true);

  await learner.tap('Back');
  await learner.deleteDocument('How a leaf makes food');
  await expect.poll(async () => (await storedOriginals(page)).size).toBe(0);
  for (const table of tables) expect(await rowCount(page, table), table).toBe(0);
  for (const word of ['stomata', 'hlorophyll', 'How a leaf'])
    expect(await storageHolds(page, word), word).toBe(false);
});

test('acceptance check 11: restore purchases', async ({ page, learner }) => {
  await learner.startWithDocument();
  await spendActions(page, 10);
  await learner.tap('Back', 'Settings', 'Premium', 'Restore purchases');
  await learner.sees('Your purchase is restored.');
  expect(await queryStored(page, 'SELECT is_premium FROM settings')).toEqual([[1]]);

  await learner.tap('Continue', 'Back');
  await learner.open('How a leaf makes food');
  await learner.generate('Summary');
  await expect(learner.text('AI actions left')).toBeHidden();
});
