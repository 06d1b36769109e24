// Divides a document's sentences into parts of about equal length.
import type { TextRange } from '@gistling/shared';
import type { NumberedSentence } from '../numberedText';
import { endsAsSentence } from './plainText';

/** One or more consecutive sentences. */
export type Part = readonly NumberedSentence[];

export const FIFTHS = 5;
const HEADING_CHARS = 80;
/** How much of a break's strength is lost by lying a whole part away from the even cut. */
const COST_OF_DISTANCE = 3;

export function wordsIn(part: Part): number {
  return part.reduce((sum, { words }) => sum + words, 0);
}

export function textOf(part: Part): string {
  return part.map(({ text }) => text).join(' ');
}

export function rangeOf(part: Part): TextRange {
  return { start: part[0]!.start, end: part.at(-1)!.end };
}

/** The sentences that any of the ranges touches. */
export function sentencesWithin(ranges: TextRange[], part: Part): Set<NumberedSentence> {
  const ahead = ranges.toSorted((a, b) => b.start - a.start);
  let reached = 0;
  return new Set(
    part.filter(({ start, end }) => {
      while ((ahead.at(-1)?.start ?? end) < end) reached = Math.max(reached, ahead.pop()!.end);
      return start < reached;
    }),
  );
}

/** 0 within a paragraph, 1 at its start, 2 or more at a heading, by its rank. */
function breakStrength({ text, opensLine }: NumberedSentence): number {
  if (!opensLine) return 0;
  const rank = /^#{1,6}(?= )/.exec(text)?.[0].length;
  if (rank) return 5 - rank / 2;
  return text.length < HEADING_CHARS && /^[\p{L}\d].*[^:：]$/u.test(text) && !endsAsSentence(text)
    ? 2
    : 1;
}

/**
 * At most `count` parts that together hold every sentence. A cut may move by `slack`, a share of
 * a part's length, to fall where the author began a topic or a paragraph.
 */
export function splitEvenly(sentences: Part, count: number, slack = 0): Part[] {
  const partWords = Math.max(1, wordsIn(sentences)) / count;
  const best = new Map<number, { at: number; score: number }>();
  let words = 0;
  sentences.forEach((sentence, at) => {
    const cut = Math.round(words / partWords);
    const distance = Math.abs(words / partWords - cut);
    words += sentence.words;
    if (cut === 0 || cut === count) return;
    const mayMove = distance <= slack && breakStrength(sentences[at - 1]!) < 2;
    const score = (mayMove ? breakStrength(sentence) : 0) - distance * COST_OF_DISTANCE;
    if (score > (best.get(cut)?.score ?? -Infinity)) best.set(cut, { at, score });
  });
  const starts = [0, ...[...best.values()].map(({ at }) => at)];
  return starts.map((start, index) => sentences.slice(start, starts[index + 1]));
}
