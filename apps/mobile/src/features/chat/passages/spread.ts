// Samples a document, or one section of it, evenly from beginning to end.
import { CHAT_WORDS } from '@gistling/shared';
import type { Span } from './outline';
import type { Selection } from './Selection';
import type { Unit } from './units';

/** Long enough to make a point, short enough for thirty places in one request. */
const SAMPLE_WORDS = 100;

/** A section or paragraph says what it is about where it begins. */
function strongestOpening(units: readonly Unit[], { from, to }: Span): number {
  let best = from;
  for (let position = from + 1; position < to; position += 1) {
    if (units[position]!.opens < units[best]!.opens) best = position;
  }
  return best;
}

/** Spends the words that are left on one sample from each equal part of the span. */
export function spreadOver(selection: Selection, units: readonly Unit[], { from, to }: Span): void {
  const parts = Math.min(to - from, Math.floor((CHAT_WORDS - selection.words) / SAMPLE_WORDS));
  const edge = (part: number): number => from + Math.floor((part * (to - from)) / parts);
  const starts = Array.from({ length: parts }, (_, part) =>
    part === 0 ? from : strongestOpening(units, { from: edge(part), to: edge(part + 1) }),
  );
  let growing = starts.map((start, part) => ({ start, limit: starts[part + 1] ?? to }));
  for (let step = 0; growing.length > 0; step += 1) {
    growing = growing.filter(
      ({ start, limit }) => start + step < limit && selection.take(start + step),
    );
  }
}
