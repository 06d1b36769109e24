// From a page's runs to its lines of text.
import { topOf, usualSize, type Line, type Run } from '../geometry';
import { shareOf } from '../lists';
import { flattenFractions } from './fractions';
import { gatherRuns, lowerTallSigns } from './gatherRuns';
import { unifyBullets } from './listMarkers';
import { mergeOverprints } from './overprint';
import { attachMarks, RIGHT_TO_LEFT, spellBothWays } from './rightToLeft';
import { spell } from './spell';

/** The dots that lead to a page number in a table of contents. */
const LEADER = / ?(?:\. ?){6,}/g;

function linesOf(pageRuns: Run[], write: (runs: Run[]) => string): Line[] {
  return gatherRuns(pageRuns)
    .map(({ runs, left, right, baseline, size }) => ({
      text: write(runs).replace(LEADER, ' … ').replace(/\s\s+/g, ' ').trim(),
      left,
      right,
      baseline,
      size:
        runs.length > 1
          ? usualSize(runs.filter((run) => Math.abs(run.baseline - baseline) < 0.1 * size))
          : size,
      angle: runs[0].angle,
      artifact: runs.every((run) => run.artifact),
    }))
    .filter((line) => line.text !== '');
}

/** Gives a large initial, which stands beside several lines, to the first of them. */
function joinInitials(lines: Line[]): Line[] {
  const smallest = 1.8 * usualSize(lines);
  return lines.filter((initial) => {
    if (initial.size < smallest || !/^[“"‘«]?\p{Lu}$/u.test(initial.text)) return true;
    const [first, second] = lines
      .filter(
        (line) =>
          line.size < initial.size / 1.8 &&
          Math.abs(line.left - initial.right) < 1.5 * line.size &&
          line.baseline > topOf(initial) &&
          line.baseline < initial.baseline + line.size / 2,
      )
      .sort((a, b) => a.baseline - b.baseline);
    if (!first || !second) return true;
    first.text = initial.text + first.text;
    first.left = second.left = initial.left;
    return false;
  });
}

export function buildLines(runs: Run[]): Line[] {
  const merged = mergeOverprints(runs);
  unifyBullets(merged);
  lowerTallSigns(merged);
  return joinInitials(linesOf(flattenFractions(merged), spell));
}

/** A page that is read from the right comes back mirrored, so that one layout serves both. */
export function buildLinesBothWays(glyphs: Run[]): Line[] {
  const letters = glyphs.filter(({ text }) => /\p{L}/u.test(text));
  const isBackwards = ({ text }: Run) => RIGHT_TO_LEFT.test(text);
  const isRightToLeft = shareOf(letters, isBackwards) > 0.4;
  const lines = linesOf(attachMarks(glyphs), (runs) =>
    runs.some(isBackwards) ? spellBothWays(runs, isRightToLeft) : spell(mergeOverprints(runs)),
  );
  if (!isRightToLeft) return lines;
  return lines.map((line) => ({ ...line, left: -line.right, right: -line.left }));
}
