// Characters that are drawn on top of each other: accents, struck-out signs and imitation bold.
import { widthOf, type Run } from '../geometry';
import { ARROW_TAIL, STROKE } from './characters';

const ACCENTS = '`´ˆ^˜~¯˘˙¨˚˝ˇ¸˛\u20d7\u0338';
const COMBINING =
  '\u0300\u0301\u0302\u0302\u0303\u0303\u0304\u0306\u0307\u0308\u030a\u030b\u030c\u0327\u0328\u20d7\u0338';
const RELATION = /[=<>∈∋∃≡∼≈≃≅≤≥⊂⊃⊆⊇|∣∥]/;

/** `base` with `mark` on it, if that is an accent or a stroke. */
function combine(base: string, mark: string): string | null {
  if (mark === ARROW_TAIL) return base === '→' ? '↦' : base;
  const isStroke = mark === '/' && RELATION.test(base);
  const accent = isStroke ? STROKE : COMBINING[ACCENTS.indexOf(mark)];
  return accent ? (base.replace('ı', 'i') + accent).normalize('NFC') : null;
}

/** Merges the last character of a run with the first of the next where they share one place. */
export function mergeOverprints(runs: Run[]): Run[] {
  const merged: Run[] = [];
  for (const run of runs) {
    const before = merged[merged.length - 1];
    if (before && sharePlace(before, run)) {
      const end = before.text.slice(-1);
      const [start = ''] = run.text;
      const isLevel = Math.abs(run.baseline - before.baseline) < 0.1 * run.size;
      if (isLevel && run.text === before.text && run.left - before.left < 0.1 * run.size) continue;

      const accentFirst = combine(start, end);
      const one =
        accentFirst ??
        combine(end, start) ??
        (isLevel && end === start && widthOf(before) > 0 ? end : null);
      if (one !== null) {
        before.text = before.text.slice(0, -1) + (accentFirst ? '' : one);
        run.text = (accentFirst ?? '') + run.text.slice(start.length);
        run.spaced = before.text === '' && before.spaced;
        if (before.text === '') merged.pop();
      }
    }
    if (run.text !== '') merged.push(run);
  }
  return merged;
}

function sharePlace(before: Run, run: Run): boolean {
  const isHairline = widthOf(before) < 0.01 * run.size;
  const slack = isHairline ? 0.3 : -0.15;
  return (
    run.left < before.right + slack * run.size &&
    (run.left > before.right - 1.1 * run.size ||
      Math.abs(run.left - before.left) < 0.1 * run.size) &&
    run.right > before.left + (isHairline ? -0.3 : 0.1) * run.size &&
    Math.abs(run.baseline - before.baseline) < 0.4 * run.size
  );
}
