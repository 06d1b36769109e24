// Chooses among the candidates so that the items differ and are spread over the whole text.
import { isSameWording, rangesOverlap } from '@gistling/shared';
import type { Candidate } from './itemKind';
import { rangeOf } from './parts';

/** A candidate, with the fifth and the part of the text in which its source begins. */
export interface Placed<Item> extends Candidate<Item> {
  fifth: number;
  part: number;
}

/** The same answer from the same passage is the same fact, however it is asked for. */
function repeats<Item>(a: Candidate<Item>, b: Candidate<Item>): boolean {
  return (
    isSameWording(a.asked, b.asked) ||
    (rangesOverlap(rangeOf(a.source), rangeOf(b.source)) && isSameWording(a.answer, b.answer))
  );
}

function comesFirst(a: number[], b: number[]): boolean {
  const at = a.findIndex((value, index) => value !== b[index]);
  return at >= 0 && a[at]! < b[at]!;
}

/** Up to `count` items, the most needed first. Among equals the model's own order decides. */
export function chooseItems<Item>(
  candidates: Placed<Item>[],
  count: number,
  isSecondChoice?: (item: Item, chosen: Item[]) => boolean,
): Placed<Item>[] {
  const chosen: Placed<Item>[] = [];
  let left = candidates;
  while (chosen.length < count && left.length > 0) {
    const items = chosen.map(({ item }) => item);
    const { candidate: best } = left
      .map((candidate) => {
        const inFifth = chosen.filter(({ fifth }) => fifth === candidate.fifth);
        const rank = [
          Math.min(1, inFifth.length),
          isSecondChoice?.(candidate.item, items) ? 1 : 0,
          inFifth.length,
          inFifth.filter(({ source }) => source[0] === candidate.source[0]).length,
          inFifth.filter(({ part }) => part === candidate.part).length,
        ];
        return { candidate, rank };
      })
      .reduce((first, next) => (comesFirst(next.rank, first.rank) ? next : first));
    chosen.push(best);
    left = left.filter((candidate) => !repeats(candidate, best));
  }
  return chosen;
}
