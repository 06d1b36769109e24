// Puts a page's lines in reading order by cutting it along its white space, again and again.
// Position decides the order of the pieces. The order of drawing only decides where to cut first:
// lines drawn one after the other belong together, as in a column or a table's row.
import {
  areLevel,
  bottomOf,
  isUnder,
  overlapOf,
  topOf,
  type Line,
  type TextPage,
} from '../geometry';
import { groupBy } from '../lists';
import { untangleColumns } from './columns';

/** A line, or pieces that stand side by side: columns, or the cells of a row. */
export type Piece = Line | Piece[][];

interface Cut {
  cost: number;
  parts: Line[][];
}

/** Real pages need about ten; the limit keeps a contrived one from taking quadratic time. */
const DEEPEST = 40;

/** The cost of parting a line from the one drawn after it. */
function bondBetween(line: Line, next: Line, afterNext?: Line): number {
  // A line that reaches over two cells stands above their table.
  if (
    afterNext &&
    areLevel(next, afterNext) &&
    isUnder(afterNext, line, 3.5) &&
    overlapOf(line, next) > 0
  )
    return 1;
  if (isUnder(next, line, 1.6)) return 9;
  return isUnder(next, line, 3.5) || (areLevel(line, next) && next.left > line.left) ? 3 : 1;
}

/** Cuts at those gaps along one axis that break the weakest bonds. */
function cheapestCut(
  lines: Line[],
  startOf: (line: Line) => number,
  endOf: (line: Line) => number,
): Cut | null {
  const bands = new Map<Line, number>();
  let gaps = -1;
  let reach = -Infinity;
  for (const line of [...lines].sort((a, b) => startOf(a) - startOf(b))) {
    if (startOf(line) > reach) gaps += 1;
    reach = Math.max(reach, endOf(line));
    bands.set(line, gaps);
  }
  if (gaps < 1) return null;

  const bandOf = (line: Line) => bands.get(line) ?? 0;
  const changes = new Array<number>(gaps + 1).fill(0);
  lines.forEach((line, index) => {
    const next = lines[index + 1] ?? line;
    const bond = bondBetween(line, next, lines[index + 2]) * Math.sign(bandOf(next) - bandOf(line));
    (changes[bandOf(line)] as number) += bond;
    (changes[bandOf(next)] as number) -= bond;
  });
  let running = 0;
  const costs = changes.slice(0, gaps).map((change) => (running += change));
  const cost = costs.reduce((least, each) => Math.min(least, each));

  const parts: Line[][] = [[]];
  const partOfBand = [
    0,
    ...costs.map((each) => (each === cost ? parts.push([]) : parts.length) - 1),
  ];
  for (const line of lines) parts[partOfBand[bandOf(line)] ?? 0]?.push(line);
  return { cost, parts };
}

function standSideBySide(parts: Line[][]): boolean {
  const startsAboveEndOf = (a: Line[], b: Line[]) => {
    const top = a.reduce((least, line) => Math.min(least, topOf(line)), Infinity);
    return b.some((line) => bottomOf(line) > top);
  };
  return parts.some((part, index) => {
    const next = parts[index + 1];
    return next && startsAboveEndOf(part, next) && startsAboveEndOf(next, part);
  });
}

function cutsColumnsFirst(down: Cut, across: Cut): boolean {
  // On a tie, a heading over the first cell of a row comes off before the row is cut into cells.
  const isHeading = across.parts.length === 2 && across.parts[0]?.length === 1;
  return (
    (down.cost < across.cost || (down.cost === across.cost && !isHeading)) &&
    standSideBySide(down.parts)
  );
}

function order(lines: Line[], depth: number): Piece[] {
  if (lines.length < 2 || depth > DEEPEST) return lines;
  const orderPart = (part: Line[]) => order(part, depth + 1);
  const across = cheapestCut(lines, topOf, bottomOf);
  const down = cheapestCut(
    lines,
    (line) => line.left,
    (line) => line.right + 0.3 * line.size,
  );

  if (down && (!across || cutsColumnsFirst(down, across))) {
    // The cells of one row may come apart in several cuts.
    const sides = down.parts.map(orderPart);
    return [
      sides.flatMap((side) => (side.length === 1 && Array.isArray(side[0]) ? side[0] : [side])),
    ];
  }
  return across ? across.parts.flatMap(orderPart) : lines;
}

/** Text at another angle than the page's, such as the label of an axis, comes last. */
export function inReadingOrder(page: TextPage): Piece[] {
  return [...groupBy(page.lines, (line) => line.angle)]
    .sort(([a], [b]) => Number(b === page.angle) - Number(a === page.angle))
    .flatMap(([, lines]) => order(untangleColumns(lines), 0));
}
