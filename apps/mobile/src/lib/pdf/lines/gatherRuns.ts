// Finds the runs that make up each line. A line ends at a gap as wide as one between table cells.
import { areLevel, overlapOf, widthOf, type Box, type Run } from '../geometry';
import { lastOf, stretchesOf, type Filled } from '../lists';
import { IS_LIST_MARKER } from './listMarkers';
import { isTallSign } from './tallSigns';

/** Its baseline and size are those of its main text. */
interface Gathering extends Box {
  runs: Filled<Run>;
  /** Its place in the order of drawing. */
  turn: number;
  /** Where the last run on its baseline ends. */
  levelEnd: number;
}

const CELL_GAP = 0.7;
const WIDEST_SPACE = 0.9;
const EQUATION_NUMBER = /^\([A-Z]?\.?\d{1,3}(?:\.\d{1,3})?[a-z]?\)$/;

function continuesLine(run: Run, line: Gathering): boolean {
  const last = lastOf(line.runs);
  if (run.angle !== last.angle) return false;
  const size = Math.max(line.size, run.size);
  const gap = (run.left - line.right) / size;
  const shift = Math.abs(run.baseline - line.baseline) / size;

  if (gap > (run.spaced ? WIDEST_SPACE : CELL_GAP)) {
    if (shift > 0.3) return false;
    if (EQUATION_NUMBER.test(run.text)) return true;
    if (gap > 4 || line.runs.length > 4) return false;
    return IS_LIST_MARKER.test(line.runs.map(({ text }) => text).join(''));
  }
  if (shift < 0.2) return run.left > line.levelEnd - size;
  if (size > 2.2 * Math.min(line.size, run.size)) return false;
  // Whatever a formula stacks up beyond the text so far stays with it, in the order of drawing.
  if (run.left > line.levelEnd - 0.3 * size) {
    // A stack is drawn from the top, so full-sized text that starts lower down is another line.
    const isStacked =
      run.baseline < line.baseline ||
      run.size < 0.8 * size ||
      Math.abs(last.baseline - line.baseline) > 0.5 * size;
    return shift < 0.6 || (isStacked && gap < 0.6 && shift < 3);
  }
  // A limit or a label may stick out to the left of its sign.
  const isLabel = run.size < 0.8 * size && (last.size < 0.8 * size || isTallSign(last));
  return isLabel && shift < 2.2 && run.left > line.levelEnd - 3.5 * size;
}

function gatherAsDrawn(runs: Run[]): Gathering[] {
  const lines: Gathering[] = [];
  let line: Gathering | undefined;
  for (const run of runs) {
    const { left, right, baseline, size } = run;
    if (!line || !continuesLine(run, line)) {
      lines.push(
        (line = { runs: [run], turn: lines.length, levelEnd: right, left, right, baseline, size }),
      );
      continue;
    }
    // Following the text keeps a leaning line of a scan together.
    if (
      size > 1.1 * line.size ||
      (size > 0.9 * line.size && areLevel(run, line) && run.left > line.right - 0.3 * size)
    ) {
      line.baseline = baseline;
      line.size = size;
      line.levelEnd = right;
    }
    line.runs.push(run);
    line.left = Math.min(line.left, left);
    line.right = Math.max(line.right, right);
  }
  return lines;
}

/** Whether `piece` follows `line` closely, or fills a hole in it. */
function fitsInto(piece: Gathering, line: Gathering): boolean {
  const size = Math.max(line.size, piece.size);
  const gap = (piece.left - line.right) / size;
  if (size > 2.2 * Math.min(line.size, piece.size)) return false;
  const isMarker = line.runs.length === 1 && IS_LIST_MARKER.test(line.runs[0].text);
  if (gap > -0.3) return gap < (isMarker && areLevel(line, piece) ? 3 : 0.6);
  return line.runs.every((run) => overlapOf(run, piece) < 0.3 * size);
}

function isRepeat(piece: Gathering, line: Gathering): boolean {
  const slack = 0.2 * line.size;
  return (
    Math.abs(piece.left - line.left) < slack &&
    Math.abs(widthOf(piece) - widthOf(line)) < slack &&
    piece.runs.every((run, index) => run.text === line.runs[index]?.text)
  );
}

/** In the order in which they are drawn. */
export function gatherRuns(runs: Run[]): Gathering[] {
  const pieces = gatherAsDrawn(runs);

  // Italics, formulas, bullets, shadows and right-to-left phrases may be drawn out of turn.
  const absorbed = new Set<Gathering>();
  const downwards = [...pieces].sort(
    (a, b) => a.runs[0].angle - b.runs[0].angle || a.baseline - b.baseline,
  );
  const rows = stretchesOf(
    downwards,
    (piece, above) =>
      piece.runs[0].angle === above.runs[0].angle &&
      piece.baseline - above.baseline < 0.5 * Math.max(piece.size, above.size),
  );
  for (const row of rows.filter(({ length }) => length > 1)) {
    const open: Gathering[] = [];
    for (const piece of row.sort((a, b) => a.left - b.left)) {
      const line = open
        .slice(-8)
        .find(
          (other) =>
            Math.abs(other.baseline - piece.baseline) < 0.5 * Math.max(other.size, piece.size) &&
            (isRepeat(piece, other) || fitsInto(piece, other)),
        );
      if (!line) {
        open.push(piece);
        continue;
      }
      absorbed.add(piece);
      if (isRepeat(piece, line)) continue;
      let at = line.runs.length;
      while (at > 1 && (line.runs[at - 1] as Run).left > piece.left) at -= 1;
      for (const run of [...piece.runs, ...line.runs.splice(at)]) line.runs.push(run);
      if (piece.size > line.size)
        Object.assign(line, { size: piece.size, baseline: piece.baseline });
      line.right = Math.max(line.right, piece.right);
      if (widthOf(piece) > widthOf(line) / 2) line.turn = piece.turn;
    }
  }
  return pieces.filter((piece) => !absorbed.has(piece)).sort((a, b) => a.turn - b.turn);
}
