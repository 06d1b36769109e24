import { wordsInChunks } from '@gistling/shared';
import { changeStored } from '../support/browserStorage';
import { SAMPLE } from '../support/learner';
import { answers, breaksOff, canned, delayed } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged } from './stored';

test('an answer has a source to open, and can be copied and kept as a card', async ({
  page,
  learner,
}) => {
  await learner.startWithDocument();
  await learner.openTab('Chat');
  await learner.ask('When do cacti open their stomata?');
  await learner.tap(/^Show in text: Cacti avoid the problem/);
  await expect(learner.part('highlight')).toBeInViewport();
  await learner.tap('Back', 'Make a card');
  await learner.sees('1 card added');
  await learner.tap('Copy');
  await learner.sees('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Cacti avoid/);
  expect(await actionsCharged(page)).toBe(1);

  await learner.tap('Clear chat', 'Clear', 'What are the main points?');
  await expect(learner.part('bubble-learner')).toHaveText(['What are the main points?']);
  await learner.field('Ask about this document').fill('x'.repeat(990));
  await learner.sees('10 characters left');
});

test('a request holds the open document’s best passages and nothing of another', async ({
  learner,
  relay,
}) => {
  await learner.startWithDocument('Volcanoes\n\nZanzibarite is a secret mineral.', 'other.txt');
  await learner.openTab('Chat');
  await learner.ask('What is Zanzibarite?');
  await learner.sees('Make a card');
  await learner.tap('Back');
  await learner.importText(`${'Filler goes on and on here. '.repeat(3_000)}\n\n${SAMPLE}`);
  await learner.openTab('Chat');
  await learner.ask('What does rubisco do?');
  await learner.sees('Make a card');

  const { body } = relay.requests[1];
  expect(JSON.stringify(body)).not.toMatch(/Zanzibarite|Volcanoes/);
  expect(JSON.stringify(body.chunks)).toContain('rubisco attaches carbon dioxide');
  expect(wordsInChunks(body.chunks)).toBeLessThanOrEqual(3_000);
});

test('a stopped, broken or interrupted message fails, costs nothing and does not double', async ({
  page,
  learner,
  relay,
}) => {
  relay.script(
    'chat',
    delayed({ type: 'delta', text: 'It **begins**' }),
    breaksOff,
    delayed(),
    canned,
    canned,
  );
  await learner.startWithDocument();
  await learner.openTab('Chat');
  await learner.ask('First?');
  await expect(learner.part('bubble-answer')).toHaveText('It begins');
  await learner.tap('Stop', 'Retry');
  await learner.sees('The connection was lost.');
  await expect(learner.part('bubble-answer')).toBeHidden();
  await learner.tap('Retry');
  await expect.poll(() => relay.requests.length).toBe(3);
  await page.reload();
  await learner.sees('Not answered');
  expect(await actionsCharged(page)).toBe(0);

  await learner.ask('Second?');
  await learner.sees('Make a card');
  expect(relay.requests[3].body.history).toEqual([]);
  await learner.tap('Retry');
  await learner.sees('8 of 10 AI actions left today');
  await expect(learner.part('bubble-learner')).toHaveCount(2);
  await expect(learner.button('Retry')).toBeHidden();
});

test('an answer loads no image, links only where the document does, and shows no unsent source', async ({
  page,
  learner,
  relay,
}) => {
  const answer =
    '![spy](https://tracker.example/p.png) See [here](https://elsewhere.example/x), [part](https://leaf.example/ch) or [there](https://leaf.example/chapter). <img src="https://tracker.example/q.png"> 2*3*4';
  relay.script(
    'chat',
    answers(() => ({ answer, grounding: 'sourced', sources: [{ start: 90_000, end: 90_010 }] })),
  );
  await learner.startWithDocument(`${SAMPLE}\nMore at https://leaf.example/chapter.`);
  await learner.openTab('Chat');
  await learner.ask('Where can I read more?');
  await expect(learner.part('bubble-aside')).toContainText(
    /No passage of the document backs this.*2\*3\*4/,
  );
  await expect(learner.part('bubble-aside').getByRole('link')).toHaveText(['there']);
  await expect(page.locator('img[src*="tracker"]')).toHaveCount(0);
  await expect(learner.button(/^Show in text/)).toBeHidden();
});

test('a chat of 1,000 messages opens at its end, draws a few and sends the last six', async ({
  page,
  learner,
  relay,
}) => {
  await learner.startWithDocument();
  const chat = `${page.url()}/chat`;
  await changeStored(page, (database) =>
    database.run(`
      WITH RECURSIVE turns(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM turns WHERE n < 1000)
      INSERT INTO chat_messages
      SELECT n, id, n, iif(n % 2, 'user', 'assistant'), 'Message ' || n, 'done', NULL, '[]', n FROM turns, documents`),
  );
  await page.goto(chat);
  await expect(learner.text('Message 1000')).toBeInViewport();
  expect(await learner.part('bubble-learner').count()).toBeLessThan(30);

  await learner.ask('What is the stroma?');
  await expect(learner.button('Make a card')).toBeInViewport();
  expect(relay.requests[0].body.history.map(({ content }) => content)).toEqual(
    [995, 996, 997, 998, 999, 1000].map((n) => `Message ${n}`),
  );
});

test('an unsent question waits, and a card from a follow-up stands alone', async ({
  learner,
  relay,
}) => {
  relay.script('chat', canned, canned);
  await learner.startWithDocument();
  await learner.openTab('Chat');
  await learner.ask('Do cacti breathe at night?');
  await learner.sees('9 of 10');
  await learner.field('Ask about this document').fill('And why?');
  await learner.tap('Back');
  await learner.open('How a leaf');
  await learner.openTab('Chat');
  await learner.tap('Send');
  await learner.button('Make a card').nth(1).click();
  await learner.openTab('Cards');
  await learner.sees('Do cacti breathe at night? And why?');
});
