// Whatever the model does, a request ends in sound items or in an error that can be shown.
import { makeCards } from '@gistling/relay/src/modules/cards/cards.service';
import { makeQuiz } from '@gistling/relay/src/modules/quiz/quiz.service';
import { summarise } from '@gistling/relay/src/modules/summary/summary.service';
import type { Job } from '@gistling/relay/src/services/job';
import {
  countWords,
  deckSize,
  QUIZ_SIZES,
  ROUTES,
  SUMMARY_LENGTHS,
  summaryWordLimit,
} from '@gistling/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inventedTextbook } from '../support/inventedTextbook';
import { chunksOf, scriptedJob } from './scriptedJob';
import { SPOILT, unrulyModel } from './unrulyModel';

const RUNS = 60;
const scenario = fc.record({
  seed: fc.nat(),
  words: fc.constantFrom(150, 400, 900, 2_000, 4_500),
  percent: fc.constantFrom(10, 25, 50, 90),
});

const expectDistinct = (values: unknown[]) => expect([...new Set(values)]).toEqual(values);

async function forUnrulyModels<Choice>(
  choices: readonly Choice[],
  check: (text: string, job: Job, choice: Choice) => Promise<void>,
) {
  let results = 0;
  const property = fc.asyncProperty(
    scenario,
    fc.constantFrom(...choices),
    async (drawn, choice) => {
      const job = scriptedJob(unrulyModel(drawn.seed, drawn.percent));
      try {
        await check(inventedTextbook(drawn.words, drawn.seed), job, choice);
        results += 1;
      } catch (error) {
        if (error.status !== 502) throw error;
      }
      expect(job.calls.length).toBeLessThanOrEqual(2 * job.progress[0].total);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: RUNS });
  // Refusing everything would be no way to pass.
  expect(results).toBeGreaterThan(RUNS / 2);
}

test('no broken question gets through, and the right answers are spread evenly', () =>
  forUnrulyModels(QUIZ_SIZES, async (text, job, count) => {
    const { questions } = await makeQuiz({ chunks: chunksOf(text), count }, job);
    expect(ROUTES.quiz.result.parse({ questions })).toEqual({ questions });
    expect(JSON.stringify(questions)).not.toContain(SPOILT);
    expect(questions.length).toBeLessThanOrEqual(count);
    expectDistinct(questions.map(({ prompt }) => prompt));
    for (const { prompt, options, correctIndex, source } of questions) {
      expect(prompt.replace('_____', options[correctIndex])).toBe(
        text.slice(source.start, source.end),
      );
    }
    const uses = [0, 1, 2, 3].map((at) => questions.filter((q) => q.correctIndex === at).length);
    expect(Math.max(...uses) - Math.min(...uses)).toBeLessThanOrEqual(1);
  }));

test('no broken card gets through, and none comes from a passage that has one', () =>
  forUnrulyModels([1, 300], async (text, job, coveredUpTo) => {
    const covered = [{ start: 0, end: coveredUpTo }];
    const { cards } = await makeCards({ chunks: chunksOf(text), covered }, job);
    expect(ROUTES.cards.result.parse({ cards })).toEqual({ cards });
    expect(cards.length).toBeGreaterThan(0);
    expect(cards.length).toBeLessThanOrEqual(deckSize(countWords(text)));
    expectDistinct(cards.map(({ front }) => front));
    for (const { front, back, source } of cards) {
      expect(front.replace('_____', back)).toBe(text.slice(source.start, source.end));
      expect(back).not.toContain(SPOILT);
      expect(source.start).toBeGreaterThanOrEqual(coveredUpTo);
    }
  }));

test('a summary keeps its limit in whole sentences, repeats nothing and spans the text', () =>
  forUnrulyModels(SUMMARY_LENGTHS, async (text, job, length) => {
    const { sections } = await summarise({ chunks: chunksOf(text), length }, job);
    expect(ROUTES.summary.result.parse({ sections })).toEqual({ sections });
    const whole = sections.map(({ heading, body }) => `${heading ?? ''} ${body}`).join(' ');
    expect(countWords(whole)).toBeLessThanOrEqual(summaryWordLimit(length, countWords(text)));
    expect(whole).not.toMatch(new RegExp(`[${SPOILT}*#[]`));
    expectDistinct(sections.flatMap(({ heading }) => heading ?? []));
    expectDistinct(sections.flatMap(({ body }) => body.split(/(?<=\.)\s+/)));
    if (length === 'short') expect(sections).toMatchObject([{ heading: null }]);

    let reached = 0;
    for (const { body, keyTerms, source } of sections) {
      expect(body).toMatch(/\.$/);
      for (const term of keyTerms) expect(body).toContain(term);
      expect(text.slice(reached, source.start).trim()).toBe('');
      reached = source.end;
    }
    expect(reached).toBe(text.length);
  }));

test('any text and any reply end in a result or in an error that can be shown', () => {
  const noise = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.constantFrom('. ', '\n', '# '),
  );
  const text = fc.array(noise, { size: 'medium' }).map((pieces) => `Word ${pieces.join('')}`);
  return fc.assert(
    fc.asyncProperty(text, fc.option(text, { freq: 2 }), async (document, reply) => {
      const chunks = chunksOf(document);
      const job = reply === null ? scriptedJob() : scriptedJob(() => reply);
      const outcomes = await Promise.allSettled([
        summarise({ chunks, length: 'long' }, job).then(ROUTES.summary.result.parse),
        makeQuiz({ chunks, count: 5 }, job),
        makeCards({ chunks, covered: [] }, job),
      ]);
      for (const outcome of outcomes.filter((each) => each.status === 'rejected')) {
        expect([422, 502], outcome.reason.stack).toContain(outcome.reason.status);
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});
