// Has Mistral make a quiz, a deck and three summaries of each file, and reports on their quality.
import { readConfig } from '@gistling/relay/src/config/readConfig';
import { CARDS } from '@gistling/relay/src/modules/cards/cards.service';
import { QUESTIONS } from '@gistling/relay/src/modules/quiz/quiz.service';
import { createMistralModel } from '@gistling/relay/src/services/mistral/createMistralModel';
import type { Model } from '@gistling/relay/src/services/model';
import { numberSentences } from '@gistling/relay/src/services/numberedText';
import { harvest, type ItemKind } from '@gistling/relay/src/services/study/itemKind';
import { overlapWith } from '@gistling/relay/src/services/study/overlap';
import { FIFTHS, rangeOf, splitEvenly } from '@gistling/relay/src/services/study/parts';
import {
  countWords,
  PLAN_WORDS,
  rangesOverlap,
  splitIntoChunks,
  SUMMARY_LENGTHS,
  summaryWordLimit,
  wordsInChunks,
  type SourcedQuestion,
  type ResultOf,
  type TextRange,
} from '@gistling/shared';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { report } from '../bench/report';
import { startRelay } from '../support/startRelay';

const ENV_FILE = new URL('../../.env', import.meta.url);

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const percent = (part: number, whole: number) => `${Math.round((100 * part) / (whole || 1))}%`;

/** The chance of being right by picking the longest option, and guessing among equals. */
function scoreOfLongest({ options, correctIndex }: SourcedQuestion) {
  const longest = options.filter(({ length }) => options.every((other) => other.length <= length));
  return longest.includes(options[correctIndex]) ? 1 / longest.length : 0;
}

/** One request to a relay of its own, with all that passed between it and the model. */
async function watch<Route extends 'quiz' | 'cards' | 'summary'>(
  model: Model,
  route: Route,
  request: object,
) {
  const exchanges: { prompt: string; reply: string }[] = [];
  const relay = await startRelay({
    ...model,
    async complete(call, signal) {
      const reply = await model.complete(call, signal);
      exchanges.push({ prompt: call.messages.at(-1)!.content, reply: reply.text });
      return reply;
    },
  });
  const { status, body } = await relay.post(route, request).finally(relay.close);
  if (status !== 200) {
    console.log(`  ${route} failed: ${body.error.message}`);
    process.exitCode = 1;
  }
  return { exchanges, result: (status === 200 ? body : {}) as Partial<ResultOf<Route>> };
}

async function evaluateText(model: Model, text: string) {
  const chunks = splitIntoChunks(text, PLAN_WORDS.premium);
  const sentences = numberSentences(chunks);
  const fifths = sentences.length > 0 ? splitEvenly(sentences, FIFTHS).map(rangeOf) : [];

  function validShare(kind: ItemKind<any, any>, exchanges: { prompt: string; reply: string }[]) {
    const harvests = exchanges.map(({ prompt, reply }) => {
      const sent = [...prompt.matchAll(/^\[(\d+)\] /gm)].map(([, n]) => sentences[Number(n) - 1]);
      return harvest(kind, reply, sent);
    });
    const written = sum(harvests.map((each) => each.written ?? 0));
    return `${percent(sum(harvests.map(({ sound }) => sound.length)), written)} of ${written} valid`;
  }

  function print(label: string, figure: string, items: { claim: string; source: TextRange }[]) {
    const matches = items.map(({ claim, source }) =>
      overlapWith(claim)(text.slice(source.start, source.end)),
    );
    const spread = fifths.map((fifth) =>
      items.filter(({ source }) => rangesOverlap(source, fifth)),
    );
    console.log(
      `  ${label.padEnd(16)}${figure.padEnd(20)}source match ${percent(sum(matches), items.length).padEnd(6)}` +
        `by fifths ${spread.map(({ length }) => length).join(' ')}`,
    );
  }

  const quiz = await watch(model, 'quiz', { chunks, count: 15 });
  const { questions = [] } = quiz.result;
  print(
    `${questions.length} questions`,
    validShare(QUESTIONS, quiz.exchanges),
    questions.map((each) => ({
      ...each,
      claim: `${each.prompt} ${each.options[each.correctIndex]}`,
    })),
  );

  const deck = await watch(model, 'cards', { chunks });
  const { cards = [] } = deck.result;
  print(
    `${cards.length} cards`,
    validShare(CARDS, deck.exchanges),
    cards.map((card) => ({ ...card, claim: `${card.front} ${card.back}` })),
  );

  for (const length of SUMMARY_LENGTHS) {
    const { sections = [] } = (await watch(model, 'summary', { chunks, length })).result;
    const claims = sections.map((each) => ({
      ...each,
      claim: `${each.heading ?? ''} ${each.body}`,
    }));
    const words = sum(claims.map(({ claim }) => countWords(claim)));
    const limit = summaryWordLimit(length, wordsInChunks(chunks));
    print(`${length} summary`, `${words} of ${limit} words`, claims);
  }
  return questions;
}

export async function evaluate(...files: string[]) {
  const fromFile = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  const config = readConfig({ ...fromFile, ...process.env });
  if (!config.MISTRAL_API_KEY) {
    console.error(
      'This evaluation sends the files to Mistral. Set MISTRAL_API_KEY, here or in .env.',
    );
    process.exitCode = 2;
    return;
  }
  const model = createMistralModel(config);
  // All are read first, so that a mistyped name costs no tokens.
  const texts = files.map((file) => readFileSync(file, 'utf8'));
  const scores: number[] = [];
  for (const [index, text] of texts.entries()) {
    console.log(files[index]);
    scores.push(...(await evaluateText(model, text)).map(scoreOfLongest));
  }
  console.log('All files');
  report('Picking the longest option scores', (100 * sum(scores)) / scores.length, {
    atMost: 35,
    unit: '%',
    detail: `of ${scores.length} questions`,
  });
}
