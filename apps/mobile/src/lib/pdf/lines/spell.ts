// Writes out the runs of one line, with its spaces, superscripts and subscripts.
import type { Run } from '../geometry';
import { scriptOf, writeScript } from './scripts';

/** Scripts that put no space between words, and their punctuation. */
export const UNSPACED =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3000-\u30ff\u3400-\u9fff\uff00-\uff9f]/;

/** Whether a space belongs before `run`, when the line so far reaches to `edge`. */
export function isSpaced(run: Run, edge: number, size: number): boolean {
  const gap = (run.left - edge) / size;
  // An italic letter leans into a little room of its own before a bracket or a comma.
  if (gap < 0.19 && '(),.;]'.includes(run.text.charAt(0))) return false;
  return gap > 0.15 || (run.spaced && gap > 0.03);
}

/** `runs` are in writing order. */
export function spell(runs: Run[]): string {
  const first = runs[0];
  if (!first) return '';
  // A line may begin with a superscript, as a footnote or ¹⁴C does.
  const firstLarge = runs.slice(1, 4).find((run) => run.size > 1.1 * first.size);
  const startsRaised =
    firstLarge && first.text.length < 5 && scriptOf(first, firstLarge) === 'raised';
  let base = startsRaised ? firstLarge : first;
  let text = '';
  let previous = '';
  let edge = Infinity;

  for (let index = 0; index < runs.length;) {
    const run = runs[index] as Run;
    const gap = (run.left - edge) / base.size;
    let script = scriptOf(run, base);
    // The words of a scan's text layer differ in size and height without being scripts.
    if (script && gap > 0.2 && /^\p{L}{2}/u.test(run.text)) script = null;

    // The numerator of a slanted fraction is raised, but no exponent.
    if (script && gap > 0.2 && /^[/⁄]$/.test(runs[index + 1]?.text ?? '')) script = null;

    let end = index + 1;
    let right = run.right;
    for (let next = runs[end]; script && next; next = runs[(end += 1)]) {
      if (scriptOf(next, base) !== script || next.left - right > 0.4 * base.size) break;
      right = Math.max(right, next.right);
    }

    const piece = script ? writeScript(spell(runs.slice(index, end)), script) : run.text;
    if (script ? gap > 0.2 : isSpaced(run, edge, Math.max(base.size, run.size))) {
      const isTracking =
        gap < 0.5 && UNSPACED.test(previous.slice(-1)) && UNSPACED.test(piece.charAt(0));
      if (!isTracking) text += ' ';
    } else if (
      !script &&
      index > 0 &&
      gap < -0.3 &&
      run.baseline - base.baseline > 0.5 * run.size
    ) {
      // Stacked numbers must not fuse into one.
      text += ' ';
    }
    text += previous = piece;
    edge = index === 0 ? right : Math.max(edge, right);
    if (!script) base = run;
    index = end;
  }
  return text;
}
