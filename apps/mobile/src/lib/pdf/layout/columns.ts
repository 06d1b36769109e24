// Tells columns of prose from the columns of a table where the order of drawing misleads.
import { areLevel, spanOf, widthOf, type Line, type Span } from '../geometry';
import { STARTS_LIST_ITEM } from '../lines/listMarkers';
import { groupBy, shareOf, stretchesOf } from '../lists';

/** Prose fills its column, and its sentences run on from line to line. */
export function isProse(lines: Line[]): boolean {
  const width = widthOf(spanOf(lines));
  return (
    lines.length >= 3 &&
    shareOf(lines, (line) => widthOf(line) > Math.max(0.7 * width, 8 * line.size)) > 0.55 &&
    shareOf(lines, (line) => /^[\p{Ll}\p{Lo}]/u.test(line.text)) > 0.35 &&
    shareOf(lines, (line) => /[.!?。]$/.test(line.text)) < 0.6 &&
    shareOf(lines, (line) => /\p{L}(?:[.,،](?: |$)|[。，、])/u.test(line.text)) > 0.15
  );
}

const isList = (lines: Line[]) => shareOf(lines, ({ text }) => STARTS_LIST_ITEM.test(text)) > 0.3;

/** How far from `start` the lines keep clear of the gutter, which narrows to fit them. */
function followGutter(lines: Line[], start: number, gutter: Span): number {
  for (let end = start; ; end += 1) {
    const line = lines[end];
    if (!line) return end;
    const least = 0.7 * line.size;
    if (line.right < gutter.right - least) gutter.left = Math.max(gutter.left, line.right);
    else if (line.left > gutter.left + least) gutter.right = Math.min(gutter.right, line.left);
    else return end;
  }
}

/** Reorders columns of prose that were drawn row by row across the page. */
export function untangleColumns(drawn: Line[]): Line[] {
  const lines = [...drawn];
  for (let start = 0; start + 1 < lines.length; start += 1) {
    const line = lines[start] as Line;
    const next = lines[start + 1] as Line;
    if (next.left < line.right || widthOf(line) < 1.5 * line.size) continue;
    if (Math.abs(next.baseline - line.baseline) > 1.5 * line.size) continue;

    const gutter = { left: line.right, right: next.left };
    const stretch = lines.slice(start, followGutter(lines, start, gutter));
    const isLeft = (each: Line) => each.left < gutter.left;
    const turns = stretchesOf(stretch, (a, b) => isLeft(a) === isLeft(b));
    const left = stretch.filter(isLeft);
    const beside = turns.map(([first]) => first).filter((first) => !isLeft(first));
    const isRowByRow = shareOf(turns, (turn) => isLeft(turn[0]) && turn.length === 1) > 0.35;
    // A slide may draw the headings of two lists first, and then the lists.
    const isTwoLists = turns.length === 4 && turns.slice(2).every(isList);
    if (isTwoLists || (isRowByRow && isProse(left) && isProse(beside))) {
      const sorted = [...left, ...stretch.filter((each) => !isLeft(each))];
      sorted.forEach((each, offset) => (lines[start + offset] = each));
      start += left.length - 1;
    } else {
      start += Math.max(0, stretch.length - 1);
    }
  }
  return lines;
}

/** The rows of a table that was drawn column by column; none if these columns are no table. */
export function rowsAcross(columns: Line[][]): Line[][][] {
  const [labels = [], ...others] = columns;
  const values = others.flat();
  if (labels.length < 3 || labels.length * values.length > 100_000) return [];
  if (shareOf(labels, (line) => widthOf(line) < 13 * line.size) < 0.8 || isProse(labels)) return [];
  if (isList(labels)) return [];

  const starts = labels.filter((label) => values.some((value) => areLevel(label, value)));
  if (starts.length < 0.9 * labels.length) return [];
  const rowOf = (line: Line) =>
    Math.max(1, starts.filter((start) => start.baseline < line.baseline + line.size / 2).length) -
    1;
  const cells = columns.map((column) => groupBy(column, rowOf));
  return starts
    .map((_, row) => cells.map((ofColumn) => ofColumn.get(row) ?? []))
    .filter((row) => row.some((cell) => cell.length > 0));
}
