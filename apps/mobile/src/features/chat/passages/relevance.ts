// Scores every unit against a set of terms: BM25 over the unit and over windows around it.
import { postingsOf, type PassageIndex } from './passageIndex';
import { isUnspaced, stemOf } from './terms';

/** How many units on each side a window reaches. */
const REACHES = [0, 1, 4, 16];
const SATURATION = 1;

function patternsOf(term: string): string[] {
  if (isUnspaced(term)) return [term];
  const stem = stemOf(term);
  return [` ${term} `, stem.length > 3 || !term.startsWith(stem) ? stem : ` ${stem}`];
}

export function scoreUnits(index: PassageIndex, terms: readonly string[]): Float64Array {
  const size = index.units.length;
  const scores = new Float64Array(size);
  for (const pattern of terms.flatMap(patternsOf)) {
    const before = new Int32Array(size + 1);
    for (const posting of postingsOf(index, pattern))
      for (const unit of posting) before[unit + 1]! += 1;
    for (let unit = 0; unit < size; unit += 1) before[unit + 1]! += before[unit]!;
    for (const reach of REACHES) {
      const counts = scores.map(
        (_, unit) => before[Math.min(size, unit + reach + 1)]! - before[Math.max(0, unit - reach)]!,
      );
      const holding = counts.filter(Boolean).length;
      const rarity = Math.log((size + 1) / (holding + 0.5));
      counts.forEach((count, unit) => (scores[unit]! += (rarity * count) / (count + SATURATION)));
    }
  }
  return scores;
}
