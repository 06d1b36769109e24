import { queryStored } from '../support/browserStorage';
import { SAMPLE } from '../support/learner';
import { CANNED } from '../support/cannedResults';
import { answers, canned } from '../support/standInRelay';
import { expect, test } from './fixtures';
import { actionsCharged, rowCount } from './stored';

const [RIGHT, WRONG] = [/: The true one$/, /: False one \d$/];

/** A quiz in which only the first `valid` questions have four different options. */
const withValid = (valid: number) =>
  answers((body) => ({
    questions: CANNED.quiz(body).questions.map((question, index) =>
      index < valid ? question : { ...question, options: ['a', 'a', 'b', 'c'] },
    ),
  }));

test('feedback leads to the source in a long text, and Back returns to the question', async ({
  page,
  learner,
  relay,
}) => {
  relay.script('quiz', canned);
  await learner.startWithDocument(
    `${SAMPLE.repeat(4)}\n${'This paragraph is taller than a screen. '.repeat(45)}The **very last** sentence is $x^2$ long.`,
  );
  await learner.generate('Quiz');
  await learner.tap(RIGHT);
  await learner.sees('The text says so about light.');

  for (const goBack of [() => learner.tap('Back'), () => page.goBack()]) {
    await learner.tap('Show in text: The very last sentence is x² long.');
    await expect(learner.tab('Text')).toHaveAttribute('aria-selected', 'true');
    await expect(learner.part('highlight')).toHaveText([
      'The',
      'very last',
      'sentence is x² long.',
    ]);
    await expect(learner.part('highlight').first()).toBeInViewport();
    await goBack();
    await expect(learner.button('Next question')).toBeVisible();
  }
});

test('a quiz resumes after a restart; Retry and cards from it are free and work offline', async ({
  page,
  context,
  learner,
  relay,
}) => {
  relay.script('quiz', canned);
  await learner.startWithDocument();
  await learner.generate('Quiz');
  await learner.answerQuiz(RIGHT, WRONG);
  await expect.poll(() => queryStored(page, "SELECT round ->> 'step' FROM quizzes")).toEqual([[2]]);
  await page.reload();
  await learner.sees('Question 3 of 5');
  await context.setOffline(true);
  await learner.answerQuiz(RIGHT, WRONG, RIGHT);
  await expect(learner.heading('3 out of 5')).toBeVisible();
  await expect(learner.part('missed-question').first()).toContainText(
    'Your answerFalse one 0Right answerThe true one',
  );

  await learner.tap('Add missed to cards');
  await learner.sees('2 cards added');
  await learner.tap('Add missed to cards');
  await learner.sees('Already in your cards');

  await learner.tap('Retry');
  await learner.answerQuiz(...Array(5).fill(RIGHT));
  await expect(learner.heading('5 out of 5')).toBeVisible();
  await expect(learner.part('earlier-score')).toHaveText([/3 \/ 5/]);
  expect(await queryStored(page, 'SELECT answers FROM quiz_attempts WHERE score = 5')).toEqual([
    ['[0,1,2,3,0]'],
  ]);
  expect(await actionsCharged(page)).toBe(1);
});

test('with under half of the questions valid it tries once more, for free', async ({
  page,
  learner,
  relay,
}) => {
  relay.script('quiz', withValid(2), withValid(2), withValid(0), withValid(3));
  await learner.startWithDocument();
  await learner.openTab('Quiz');
  await learner.tap('Generate');
  await learner.sees('Not enough good questions');
  expect(relay.requests).toHaveLength(2);
  expect([await rowCount(page, 'quizzes'), await actionsCharged(page)]).toEqual([0, 0]);

  await learner.tap('Retry');
  await learner.sees('Question 1 of 3');
  await learner.sees('This text gave 3 good questions, not 5.');
  expect(relay.requests).toHaveLength(4);
  expect(await actionsCharged(page)).toBe(1);
});
