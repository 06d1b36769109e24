// Gathers questions or cards from all parts of a text at once, then makes up any shortfall.
import type { Chunk, TextRange } from '@gistling/shared';
import { z } from 'zod';
import { RelayError } from '../../RelayError';
import type { Job } from '../job';
import type { ModelCall } from '../model';
import { asideBlock, numberSentences } from '../numberedText';
import { chooseItems, type Placed } from './chooseItems';
import { harvest, type ItemKind } from './itemKind';
import { FIFTHS, rangeOf, sentencesWithin, splitEvenly, wordsIn, type Part } from './parts';
import { partFailed, startRounds, type Reply } from './rounds';
import type { Fact } from './sources';
import { sentenceSpan, studyCall } from './studyCall';

const FEWEST_WORDS = 10;
/** One item and a spare. */
const FEWEST_ASKED = 2;
/** The fifths of a shorter text make no sense alone, so each call sees all of it. */
const SENT_WHOLE_WORDS = 600;
/** The fifths of a longer text are halved, which makes ten calls: the most for one round. */
const HALVED_WORDS = 4_000;
/** A part that gives fewer items than asked for is believed if it has under this many words each. */
const WORDS_PER_FACT = 60;

interface Order {
  chunks: Chunk[];
  count: number;
  /** Passages from which nothing more is wanted. */
  covered?: TextRange[];
}

/** What one part has yielded so far. */
interface Work<Item> {
  part: Part;
  fifth: number;
  sent: Part;
  answered: boolean;
  written: number;
  sound: number;
  candidates: Placed<Item>[];
}

function planWork<Item>(document: Part): Work<Item>[] {
  const words = wordsIn(document);
  return splitEvenly(document, FIFTHS).flatMap((sentences, fifth) =>
    splitEvenly(sentences, words > HALVED_WORDS ? 2 : 1).map((part) => {
      const sent = words > SENT_WHOLE_WORDS ? part : document;
      return { part, fifth, sent, answered: false, written: 0, sound: 0, candidates: [] };
    }),
  );
}

/** Up to `count` sound items in the order of the text, each with its source. */
export async function gatherItems<Item extends Fact, Written extends { source: number[] }>(
  kind: ItemKind<Item, Written>,
  { chunks, count, covered = [] }: Order,
  job: Job,
): Promise<(Item & { source: TextRange })[]> {
  const document = numberSentences(chunks);
  if (wordsIn(document) < FEWEST_WORDS) {
    throw new RelayError(
      422,
      'text-too-short',
      `This text is too short to make ${kind.name} from.`,
    );
  }
  const taken = sentencesWithin(covered, document);
  const freeWords = (part: Part): number => wordsIn(part.filter((each) => !taken.has(each)));
  const works = planWork<Item>(document).filter(({ part }) => freeWords(part) > 0);
  if (works.length === 0) return [];

  function callFor({ part, sent, candidates }: Work<Item>, wanted: number): ModelCall {
    const task = [`Write ${wanted} ${kind.name} from ${sentenceSpan(part)}.`, kind.reminder];
    const avoided = part.filter((each) => taken.has(each)).map(({ number }) => number);
    if (avoided.length > 0) task.push(`Do not use these sentences: ${avoided.join(', ')}.`);
    if (candidates.length > 0) {
      const asked = candidates.map(({ item }) => item.asked);
      task.push('These exist already, so choose other facts:', asideBlock('asked', asked));
    }
    return studyCall({
      rules: kind.rules,
      document,
      sent,
      task,
      format: { name: kind.name, fields: { [kind.name]: z.array(kind.written) } },
      maxTokens: (wanted + 1) * kind.tokensPerItem,
      temperature: 0.4,
    });
  }

  function record(work: Work<Item>, reply: Reply): void {
    const { written, sound } = harvest(kind, reply.text, work.sent);
    work.answered ||= written !== null;
    work.written += written ?? 0;
    work.sound += sound.length;
    for (const candidate of sound.filter(({ source }) => freeWords(source) > 0)) {
      const home = works.find(({ part }) => part.includes(candidate.source[0]!)) ?? work;
      work.candidates.push({ ...candidate, fifth: home.fifth, part: works.indexOf(home) });
    }
  }

  const choose = (most: number): Placed<Item>[] =>
    chooseItems(
      works.flatMap(({ candidates }) => candidates),
      most,
      kind.isSecondChoice,
    );

  const rounds = startRounds(job, works.length);
  const share = Math.max(FEWEST_ASKED, Math.ceil((count * kind.withSpares) / works.length));
  const replies = await rounds.planned(works.map((work) => callFor(work, share)));
  works.forEach((work, index) => record(work, replies[index]!));

  const chosen = choose(count);
  const missing = count - chosen.length;
  const again = works.filter(({ part, fifth, answered, written, sound }, index) => {
    const choseToStop = replies[index]!.finished && written < share && sound === written;
    const gaveItsAll = choseToStop && freeWords(part) < (written + 1) * WORDS_PER_FACT;
    const isNeeded = missing > 0 || !chosen.some((item) => item.fifth === fifth);
    return !answered || (isNeeded && !gaveItsAll);
  });
  const more = Math.min(share + 1, FEWEST_ASKED + Math.floor((missing * 2) / again.length));
  const further = await rounds.further(
    again.map((work) => callFor(work, work.sound > 0 ? more : share + 1)),
  );
  again.forEach((work, index) => record(work, further[index]!));

  // Spares from elsewhere would hide that a fifth gave nothing sound, so its places stay empty.
  const spoiltFifths = [...new Set(works.map(({ fifth }) => fifth))].filter((fifth) => {
    const own = works.filter((work) => work.fifth === fifth);
    return own.some(({ written }) => written > 0) && own.every(({ sound }) => sound === 0);
  }).length;
  const items = choose(count - Math.floor(count / FIFTHS) * spoiltFifths);
  const hasFailed = works.some(({ answered }) => !answered);
  if (items.length > 0 ? hasFailed : kind.noneMeansNoFacts && (hasFailed || spoiltFifths > 0)) {
    throw partFailed();
  }
  return items
    .map(({ item, source }) => ({ ...item, source: rangeOf(source) }))
    .sort((a, b) => a.source.start - b.source.start);
}
