// Ranks a document's units by how likely each is to hold the answer.
import { CHAT_HISTORY_MESSAGES, CHAT_WORDS, type ChatTurn } from '@gistling/shared';
import { unitsMatching } from './concordance';
import { sectionsAbout } from './outline';
import type { PassageIndex } from './passageIndex';
import { EDGE, exactPattern, pairPatterns, partPatterns, stemPattern } from './patterns';
import { readQuestion, type Asked } from './question';
import { ScoreSheet } from './ScoreSheet';

/** Against a match of the stem, or of two neighbouring words, which count 1. */
const EXACT_WEIGHT = 0.7;
const ALL_PARTS_WEIGHT = 1.5;
const HEADING_WEIGHT = 0.6;
const TERMS_PER_QUESTION = 100;

/** The conversation adds at most about as much as one rare word of the question. */
const HISTORY_CAP = 3.2;
/** What an exchange counts against the one after it. */
const HISTORY_FADE = 0.6;
const TERMS_PER_TURN = 60;

/** How far the best matches outweigh middling ones. */
const SHARPNESS = 6;
/** The share of its standing that a unit passes to each neighbour. */
const SPILL = 0.45;
const NEGLIGIBLE = 0.01;

const highest = (scores: Float64Array): number => scores.reduce((a, b) => Math.max(a, b), 0) || 1;

/** Every look-up reads the whole vocabulary, so a long message is sampled evenly. */
function sampleOf(items: readonly string[], most: number): string[] {
  return items.filter((_, at) => at % Math.ceil(items.length / most) === 0);
}

function questionScores(index: PassageIndex, { terms, wording }: Asked): Float64Array {
  const { concordance, outline } = index;
  const sheet = new ScoreSheet(index);
  for (const term of sampleOf(terms, TERMS_PER_QUESTION)) {
    const hits = unitsMatching(concordance, stemPattern(term));
    const weight = sheet.topicality(hits);
    sheet.add(hits, weight);
    sheet.add(unitsMatching(concordance, exactPattern(term)), weight * EXACT_WEIGHT);
    sheet.addSpans(sectionsAbout(outline, [term]), weight * HEADING_WEIGHT);
    const parts = partPatterns(term);
    for (const part of parts) {
      sheet.add(unitsMatching(concordance, part), (weight * ALL_PARTS_WEIGHT) / parts.length);
    }
  }
  const pairs =
    terms.length > 0 ? wording.slice(1).map((term, at) => wording[at] + EDGE + term) : [];
  for (const pair of sampleOf([...new Set(pairs)], TERMS_PER_QUESTION)) {
    const [first = '', second = ''] = pair.split(EDGE);
    sheet.add(unitsMatching(concordance, ...pairPatterns(first, second)), 1);
  }
  return sheet.unitScores();
}

function historyScores(index: PassageIndex, history: readonly ChatTurn[]): Float64Array {
  const weights = new Map<string, number>();
  const newestFirst = history.slice(-CHAT_HISTORY_MESSAGES).reverse();
  newestFirst.forEach(({ content }, age) => {
    const { terms } = readQuestion(content);
    const sample = sampleOf(terms, TERMS_PER_TURN);
    // A long answer on an earlier topic must not outvote a short one on the latest.
    const weight = HISTORY_FADE ** Math.floor(age / 2) / Math.sqrt(sample.length);
    for (const stem of sample.map(stemPattern))
      weights.set(stem, (weights.get(stem) ?? 0) + weight);
  });
  const sheet = new ScoreSheet(index);
  weights.forEach((weight, stem) => {
    const hits = unitsMatching(index.concordance, stem);
    sheet.add(hits, weight * sheet.topicality(hits));
  });
  return sheet.unitScores();
}

/** An answer often stands a sentence or two away from the words that were asked. */
function withNeighbours(own: Float64Array): Float64Array {
  const total = own.slice();
  let forward = 0;
  let backward = 0;
  for (let ahead = 1, behind = own.length - 2; behind >= 0; ahead += 1, behind -= 1) {
    forward = (forward + own[ahead - 1]!) * SPILL;
    backward = (backward + own[behind + 1]!) * SPILL;
    total[ahead]! += forward;
    total[behind]! += backward;
  }
  return total;
}

function bestFirst(standing: Float64Array): number[] {
  return [...standing.keys()]
    .filter((unit) => standing[unit]! > NEGLIGIBLE)
    .sort((a, b) => standing[b]! - standing[a]!);
}

/** The more of its topic is sent ahead of a unit, the less it adds: runners-up get some room. */
function withVariety({ units, topics }: PassageIndex, standing: Float64Array): Float64Array {
  const varied = new Float64Array(units.length);
  const wordsAhead = new Float64Array(topics.lengths.length);
  for (const unit of bestFirst(standing)) {
    const topic = topics.passageOf[unit]!;
    varied[unit] = standing[unit]! / (1 + wordsAhead[topic]! / CHAT_WORDS);
    wordsAhead[topic]! += units[unit]!.words;
  }
  return varied;
}

/** The positions of the units that bear on the question or the conversation, best first. */
export function rankUnits(
  index: PassageIndex,
  asked: Asked,
  history: readonly ChatTurn[],
): number[] {
  const earlier = historyScores(index, history);
  const historyWeight = (HISTORY_CAP * Math.log(index.units.length)) / highest(earlier);
  const scores = questionScores(index, asked).map(
    (own, unit) => own + historyWeight * earlier[unit]!,
  );
  const best = highest(scores);
  const standing = withNeighbours(scores.map((score) => Math.expm1((SHARPNESS * score) / best)));
  return bestFirst(withVariety(index, standing));
}
