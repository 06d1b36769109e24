// Where each word of a document stands. Words are stored as written and matched against patterns
// when a question asks, so that indexing does no stemming and stores no word parts.
import type { TextRange } from '@gistling/shared';
import { EDGE } from './patterns';
import { fold, forEachToken } from './terms';

/** A token is one occurrence of a term; both are known by their numbers. */
export interface Concordance {
  /** Every term between edges, so that one string search finds any part of any word. */
  vocabulary: string;
  /** For each term, the offset of the edge before it. */
  termOffsets: Int32Array;
  /** A term's tokens form a chain: from its last one, through each one's previous, to -1. */
  lastToken: Int32Array;
  previousToken: Int32Array;
  termOfToken: Int32Array;
  unitOfToken: Int32Array;
}

function offsetsOf(text: string, pattern: string): number[] {
  const offsets: number[] = [];
  for (let at = text.indexOf(pattern); at >= 0; at = text.indexOf(pattern, at + 1))
    offsets.push(at);
  return offsets;
}

export function concordanceOf(text: string, units: readonly TextRange[]): Concordance {
  const numbers = new Map<string, number>();
  const tokens: number[] = [];
  const addToken = (token: string): void => {
    let term = numbers.get(token);
    if (term === undefined) {
      term = numbers.size;
      numbers.set(token, term);
    }
    tokens.push(term);
  };
  const unitEnds = units.map(({ start, end }) => {
    forEachToken(text.slice(start, end), addToken);
    return tokens.length;
  });

  const unitOfToken = new Int32Array(tokens.length);
  unitEnds.forEach((end, unit) => unitOfToken.fill(unit, unitEnds[unit - 1] ?? 0, end));
  const lastToken = new Int32Array(numbers.size).fill(-1);
  const previousToken = new Int32Array(tokens.length);
  tokens.forEach((term, token) => {
    previousToken[token] = lastToken[term]!;
    lastToken[term] = token;
  });
  const vocabulary = fold(EDGE + [...numbers.keys()].join(EDGE) + EDGE);
  const termOffsets = new Int32Array(offsetsOf(vocabulary, EDGE));
  const termOfToken = new Int32Array(tokens);
  return { vocabulary, termOffsets, lastToken, previousToken, termOfToken, unitOfToken };
}

function termsMatching({ vocabulary, termOffsets }: Concordance, pattern: string): Set<number> {
  const termAt = (offset: number): number => {
    let low = 0;
    for (let high = termOffsets.length - 1; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (termOffsets[middle]! <= offset) low = middle;
      else high = middle - 1;
    }
    return low;
  };
  return new Set(offsetsOf(vocabulary, pattern).map(termAt));
}

/**
 * The unit of each token that matches `pattern` and, if given, directly follows a match of `after`.
 */
export function unitsMatching(concordance: Concordance, pattern: string, after?: string): number[] {
  const { lastToken, previousToken, termOfToken, unitOfToken } = concordance;
  const leading = after === undefined ? null : termsMatching(concordance, after);
  const units: number[] = [];
  for (const term of termsMatching(concordance, pattern)) {
    for (let token = lastToken[term]!; token >= 0; token = previousToken[token]!) {
      if (!leading || leading.has(termOfToken[token - 1] ?? -1)) units.push(unitOfToken[token]!);
    }
  }
  return units;
}
