// From a page's runs to its lines of text.
import {
  areLevel,
  asOneLine,
  topOf,
  usualSize,
  type Artwork,
  type Line,
  type Run,
  type Span,
} from '../geometry';
import { shareOf, stretchesOf } from '../lists';
import { applyBars } from './bars';
import { gatherRuns } from './gatherRuns';
import { withoutReadings } from './japanese';
import { addDrawnBullets, unifyBullets } from './listMarkers';
import { mergeOverprints } from './overprint';
import { attachMarks, RIGHT_TO_LEFT, spellBothWays } from './rightToLeft';
import { spell } from './spell';
import { lowerTallSigns } from './tallSigns';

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
    .filter((line) => line.text !== '' && line.text !== '…');
}

/** Rejoins a justified line whose spaces are as wide as the gaps of a table: all alike, all words. */
function joinStretchedLines(lines: Line[]): Line[] {
  const rows = stretchesOf(
    lines,
    (line, before) => areLevel(line, before) && line.left > before.right,
  );
  return rows.flatMap((row) => {
    if (row.length < 3) return row;
    const gaps = row.slice(1).map((line, index) => line.left - (row[index] as Line).right);
    const least = gaps.reduce((a, b) => Math.min(a, b));
    const isStretched =
      shareOf(gaps, (gap) => gap < 1.05 * least) > 0.5 &&
      shareOf(row, ({ text }) => /^\p{Ll}{2}\S*$/u.test(text)) > 0.3;
    return isStretched ? asOneLine(row) : row;
  });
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

/** A scan's text layer may fit each word to its box, and the sizes then mean nothing. */
function evenOutSizes(runs: Run[]): void {
  if (new Set(runs.map((run) => Math.round(run.size * 100))).size < 40) return;
  const usual = usualSize(runs);
  if (shareOf(runs, (run) => Math.abs(run.size - usual) < 0.005 * usual) > 0.2) return;
  for (const run of runs) if (run.size < 1.5 * usual || run.text.length < 2) run.size = usual;
}

export function buildLines(drawn: Run[], { rules, dots }: Artwork): Line[] {
  const runs = withoutReadings(mergeOverprints(drawn));
  evenOutSizes(runs);
  unifyBullets(runs);
  const lines = linesOf(lowerTallSigns(applyBars(runs, rules)), spell);
  return joinInitials(addDrawnBullets(joinStretchedLines(lines), dots));
}

const mirrored = <T extends Span>(span: T): T => ({
  ...span,
  left: -span.right,
  right: -span.left,
});

/** A page that is read from the right comes back mirrored, so that one layout serves both. */
export function buildLinesBothWays(glyphs: Run[], { dots }: Artwork): Line[] {
  const letters = glyphs.filter(({ text }) => /\p{L}/u.test(text));
  const isBackwards = ({ text }: Run) => RIGHT_TO_LEFT.test(text);
  const isRightToLeft = shareOf(letters, isBackwards) > 0.4;
  const lines = linesOf(attachMarks(glyphs), (runs) =>
    runs.some(isBackwards) ? spellBothWays(runs, isRightToLeft) : spell(mergeOverprints(runs)),
  );
  return isRightToLeft
    ? addDrawnBullets(lines.map(mirrored), dots.map(mirrored))
    : addDrawnBullets(lines, dots);
}
