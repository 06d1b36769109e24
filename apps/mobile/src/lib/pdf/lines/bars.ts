// A bar is no text, yet it changes the meaning of the text beside it: a fraction becomes a/b, a
// root √(a + b), and an overline a macron.
import { centreOf, overlapOf, spanOf, widthOf, type Run, type Shape } from '../geometry';
import { groupBy } from '../lists';
import { spell } from './spell';
import { isTallSign, lowerTallSigns } from './tallSigns';

const SIMPLE_TERM = /^(?:[\d.,]+|[∂d∆Δ√]?\p{L}\p{M}*|\([^()]*\)|\p{L}{4,})[\p{No}\p{Lm}′]*$/u;
/** A fraction's bar lies this many ems above the baseline of the text beside it. */
const AXIS = 0.26;
/** The height of the bands in which runs are looked up, in points. */
const BAND = 32;

function term(runs: Run[]): string {
  const text = spell(lowerTallSigns(runs));
  const [base, ...scripts] = runs;
  const isOneName =
    base?.text.length === 1 &&
    /^\p{L}+$/u.test(text) &&
    scripts.every((run) => run.size < base.size);
  return isOneName || SIMPLE_TERM.test(text) ? text : `(${text})`;
}

interface Barred {
  /** The runs over and under the bar, which were drawn in one stretch. */
  inside: [Run, ...Run[]];
  previous?: Run;
  next?: Run;
}

function asFraction(bar: Shape, { inside, previous, next }: Barred): Run | null {
  const above = inside.filter((run) => run.baseline < bar.middle);
  const below = inside.filter((run) => run.baseline >= bar.middle);
  const size = inside.reduce((largest, run) => Math.max(largest, run.size), 0);
  const isCentred = (runs: Run[]) => Math.abs(centreOf(spanOf(runs)) - centreOf(bar)) < 0.4 * size;
  if (!isCentred(above) || !isCentred(below) || widthOf(bar) > widthOf(spanOf(inside)) + size)
    return null;

  const beside = [previous, next].find(
    (run) => run && Math.abs(run.baseline - AXIS * run.size - bar.middle) < 0.15 * run.size,
  );
  const text = `${term(above)}/${term(below)}`;
  // An underlined heading over a centred line looks much the same.
  if (!beside && /\p{L}{4}/u.test(text)) return null;
  // Without brackets, a factor after it would seem part of the denominator, and 2½ would be 21/2.
  const hasFactor =
    next && Math.abs(next.left - bar.right) < 0.35 * size && /^[\p{L}([√]/u.test(next.text);
  const hasWholePart = previous && previous === beside && /\d$/.test(previous.text);
  return {
    ...inside[0],
    text: hasFactor ? `(${text})` : hasWholePart ? ` ${text}` : text,
    left: bar.left,
    right: bar.right,
    size: beside?.size ?? size,
    baseline: beside?.baseline ?? bar.middle + AXIS * size,
  };
}

function asOverlined(bar: Shape, { inside, previous }: Barred): Run | null {
  const main = inside.find((run) => !isTallSign(run)) ?? inside[0];
  const span = spanOf(inside);
  if (previous?.text.endsWith('√') && Math.abs(previous.right - bar.left) < 0.2 * main.size)
    return { ...main, ...span, text: term(inside) };
  const isSnug =
    widthOf(bar) - widthOf(span) < 0.25 * main.size && main.baseline - bar.middle < main.size;
  if (!isSnug || inside.length > 8) return null;
  const text = spell(inside);
  if (/\p{L}{3}/u.test(text)) return null;
  return { ...main, ...span, text: text.replace(/[\p{Lu}\p{Ll}\d∩∪+]/gu, '$&\u0305') };
}

export function applyBars(drawn: Run[], bars: Shape[]): Run[] {
  if (bars.length === 0) return drawn;
  const runs: (Run | undefined)[] = [...drawn];
  const bands = groupBy([...drawn.keys()], (index) =>
    Math.floor((drawn[index] as Run).baseline / BAND),
  );

  /** The index of the nearest run that has not been merged into another. */
  function step(from: number, by: 1 | -1): number {
    let index = from + by;
    while (drawn[index] && !runs[index]) index += by;
    return index;
  }

  // The shortest first, so that a fraction within a fraction is already one run.
  for (const bar of [...bars].sort((a, b) => widthOf(a) - widthOf(b))) {
    const isWithin = (index: number, over: number, under: number) => {
      const run = runs[index];
      if (!run || run.left < bar.left - 0.15 * run.size || run.right > bar.right + 0.15 * run.size)
        return false;
      return (
        run.baseline > bar.middle - over * run.size && run.baseline < bar.middle + under * run.size
      );
    };
    const band = Math.floor(bar.middle / BAND);
    const isJustUnder = (index: number) => isWithin(index, 0, 1.6);
    const seed = bands.get(band)?.find(isJustUnder) ?? bands.get(band + 1)?.find(isJustUnder);
    if (seed === undefined) continue;

    // What lies beyond a longer bar belongs to the fraction around this one.
    const outer = bars.filter(
      (other) => widthOf(other) > widthOf(bar) && overlapOf(other, bar) > 0,
    );
    const belongs = (index: number) =>
      isWithin(index, 3.5, 3.5) &&
      outer.every(
        ({ middle }) => (middle - bar.middle) * (middle - (runs[index] as Run).baseline) >= 0,
      );
    let [first, last] = [seed, seed];
    while (belongs(step(first, -1))) first = step(first, -1);
    while (belongs(step(last, 1))) last = step(last, 1);
    const inside = runs.slice(first, last + 1).filter((run) => !!run) as Barred['inside'];
    const barred = { inside, previous: runs[step(first, -1)], next: runs[step(last, 1)] };
    const hasNumerator = inside.some((run) => run.baseline < bar.middle);
    const merged = hasNumerator ? asFraction(bar, barred) : asOverlined(bar, barred);
    if (merged) runs.fill(undefined, first, last + 1)[seed] = merged;
  }
  return runs.filter((run) => !!run);
}
