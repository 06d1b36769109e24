// Where each term of a document stands. Stems and word parts are looked up when a question asks.
import { fold, forEachToken } from './terms';
import { unitsOf, type Unit } from './units';

export interface PassageIndex {
  units: Unit[];
  /** Every distinct term between spaces, so that one string search finds any part of a word. */
  vocabulary: string;
  /** For each term, the offset of the space before it in `vocabulary`. */
  termOffsets: number[];
  /** For each term, the unit of each of its occurrences. */
  postings: number[][];
}

export function indexPassages(text: string): PassageIndex {
  const units = unitsOf(text);
  const byToken = new Map<string, number[]>();
  units.forEach(({ start, end }, unit) => {
    forEachToken(text.slice(start, end), (token) => {
      const posting = byToken.get(token);
      if (posting) posting.push(unit);
      else byToken.set(token, [unit]);
    });
  });
  const terms = Array.from(byToken.keys(), fold);
  let offset = 0;
  const termOffsets = terms.map((term) => (offset += term.length + 1) - term.length - 1);
  return {
    units,
    vocabulary: ` ${terms.join(' ')} `,
    termOffsets,
    postings: [...byToken.values()],
  };
}

function termAt(termOffsets: number[], offset: number): number {
  let low = 0;
  for (let high = termOffsets.length - 1; low < high;) {
    const middle = (low + high + 1) >> 1;
    if (termOffsets[middle]! <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The postings of the terms that hold `pattern`, in which a space stands for a term's edge. */
export function postingsOf(index: PassageIndex, pattern: string): number[][] {
  const { vocabulary, termOffsets, postings } = index;
  const found: number[][] = [];
  for (let at = vocabulary.indexOf(pattern); at >= 0; at = vocabulary.indexOf(pattern, at + 1)) {
    found.push(postings[termAt(termOffsets, at)]!);
  }
  return found;
}
