// Writes a stacked fraction on the line, as a/b. The bar is no text, so position has to tell.
import { centreOf, overlapOf, spanOf, type Run } from '../geometry';
import { spell } from './spell';

const MOST_RUNS = 40;
const SIMPLE_TERM = /^(?:[\d.,]+|[∂d∆Δ√]?\p{L}[\p{M}\p{No}\p{Lm}′]*)$/u;

/** The runs at the head of the list that stand on `level`'s baseline, with their scripts. */
function takeLevel(runs: Run[], level: Run): Run[] {
  const end = runs.findIndex((run, index) => {
    const reach = run.size < 0.9 * level.size ? 0.6 : 0.2;
    const gap = -overlapOf(runs[index - 1] ?? run, run);
    return Math.abs(run.baseline - level.baseline) > reach * level.size || gap > 0.7 * level.size;
  });
  return end < 0 ? runs : runs.slice(0, end);
}

function term(runs: Run[]): string {
  const text = spell(runs);
  return SIMPLE_TERM.test(text) ? text : `(${text})`;
}

/** The fraction whose numerator ends `before` and whose denominator starts `after`, if any. */
function fractionAt(before: Run[], after: Run[], lower: Run) {
  const backwards = [...before].reverse();
  const upper = backwards.find((run) => run.size > 0.9 * lower.size);
  if (!upper || upper.size > 1.1 * lower.size) return null;
  const above = takeLevel(backwards, upper).reverse();
  const below = takeLevel(after, lower);
  const offCentre = Math.abs(centreOf(spanOf(above)) - centreOf(spanOf(below)));
  if (!(offCentre < 0.2 * lower.size)) return null;

  const span = spanOf([...above, ...below]);
  const gapTo = (run: Run) => -overlapOf(run, span) / run.size;
  const previous = backwards[above.length];
  // Stacked scripts touch their letter, and a binomial or a column vector its bracket.
  if (previous && Math.abs(gapTo(previous)) < 0.08) return null;
  const neighbour = [previous, after[below.length]].find(
    (run) =>
      run &&
      gapTo(run) > 0 &&
      gapTo(run) < 0.6 &&
      run.baseline > upper.baseline + 0.2 * lower.size &&
      run.baseline < lower.baseline - 0.2 * lower.size,
  );
  if (!neighbour) return null;
  const run = { ...neighbour, ...span, text: `${term(above)}/${term(below)}`, spaced: true };
  return { run, above: above.length, below: below.length };
}

export function flattenFractions(runs: Run[]): Run[] {
  const flat: Run[] = [];
  for (let index = 0; index < runs.length; index += 1) {
    const run = runs[index] as Run;
    const last = flat[flat.length - 1];
    const drop = last && run.left < last.right ? (run.baseline - last.baseline) / run.size : 0;
    const fraction =
      drop > 0.6 &&
      drop < 2.2 &&
      run.text.length < 40 &&
      fractionAt(flat.slice(-MOST_RUNS), runs.slice(index, index + MOST_RUNS), run);
    if (fraction) {
      flat.splice(-fraction.above, fraction.above, fraction.run);
      index += fraction.below - 1;
    } else {
      flat.push(run);
    }
  }
  return flat;
}
