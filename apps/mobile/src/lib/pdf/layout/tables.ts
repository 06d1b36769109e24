// Finds the tables among the pieces that stand side by side, and writes them row by row.
import {
  areLevel,
  asOneLine,
  centreOf,
  overlapOf,
  spanOf,
  type Line,
  type Span,
} from '../geometry';
import { lastOf, shareOf, stretchesOf, type Filled } from '../lists';
import { isProse, rowsAcross } from './columns';
import type { Piece } from './readingOrder';

type Cell = Line[];
/** Rows of cells. An empty cell holds no lines. */
export type Table = Cell[][];

const MOST_CELL_LINES = 14;

function linesOf(pieces: Piece[], lines: Line[] = []): Line[] {
  for (const piece of pieces) {
    if (Array.isArray(piece)) for (const side of piece) linesOf(side, lines);
    else lines.push(piece);
  }
  return lines;
}

/** A cell that spans several rows is repeated in each. Null for a line, and for columns of text. */
function rowsOf(piece: Piece): Filled<Cell[]> | null {
  if (!Array.isArray(piece)) return null;
  const cells = piece.map((side) => linesOf(side));
  const spanning = cells.slice(0, -1);
  const spanned = (piece[piece.length - 1] ?? []).map(rowsOf);
  if (spanned.length > 1 && !spanned.includes(null) && spanning.flat().length <= 3)
    return spanned.flatMap((rows) => rows ?? []).map((row) => [...spanning, ...row]) as Filled<
      Cell[]
    >;
  return cells.some((cell) => cell.length > MOST_CELL_LINES) ? null : [cells];
}

/** The gap before each cell but the first, and that cell. */
function guttersOf(row: Cell[]): (Span & { cell: Span })[] {
  const cells = row.map(spanOf);
  return cells
    .slice(1)
    .map((cell, index) => ({ left: cells[index]?.right ?? 0, right: cell.left, cell }));
}

/**
 * Wide spaces in justified lines fall under each other too, but the words beside them do not align.
 */
function shareGutter(row: Cell[], above: Cell[]): boolean {
  const em = row[0]?.[0]?.size ?? 0;
  const others = guttersOf(above);
  return guttersOf(row).some((gutter) =>
    others.some((other) => {
      const offsets = [
        gutter.left - other.left,
        gutter.right - other.right,
        centreOf(gutter.cell) - centreOf(other.cell),
      ];
      const isAligned = offsets.some((offset) => Math.abs(offset) < 0.08 * em);
      return overlapOf(gutter, other) > (isAligned ? 0 : em);
    }),
  );
}

/** Gives a short row its empty cells, so that no value slips under the wrong heading. */
function withEmptyCells(rows: Table): Table {
  const most = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const full = rows.filter((row) => row.length === most);
  const columns = Array.from({ length: most }, (_, index) =>
    spanOf(full.flatMap((row) => row[index] ?? [])),
  );
  return rows.map((row) => {
    if (row.length === most) return row;
    const filled: Cell[] = [];
    row.forEach((cell, index) => {
      const span = spanOf(cell);
      const overlaps = columns.map((column) => overlapOf(column, span));
      const column = Math.min(overlaps.indexOf(Math.max(...overlaps)), most - row.length + index);
      while (filled.length < column) filled.push([]);
      filled.push(cell);
    });
    return filled;
  });
}

function isTable(rows: Table): boolean {
  // Aligned equations are no table, and a bar between their parts would change their meaning.
  const isFormula = (row: Cell[]) => row.flat().some(({ text }) => /[=⇒⇔→↦∈⊆|]/.test(text));
  return rows.length > 1 && shareOf(rows, isFormula) < 0.7 && !rows.flat().every(isProse);
}

/** What is not a row of a table is a whole table, columns of text, or one line with wide gaps. */
function unfold(piece: Piece): (Line | Table)[] {
  if (!Array.isArray(piece)) return [piece];
  const rows = rowsAcross(piece.map((side) => linesOf(side)));
  if (isTable(rows)) return [rows];
  const lines = linesOf([piece]) as Filled<Line>;
  return lines.every((line) => areLevel(line, lines[0]))
    ? [asOneLine(lines)]
    : piece.flatMap(findTables);
}

export function findTables(pieces: Piece[]): (Line | Table)[] {
  const candidates = pieces.map((piece) => ({ piece, rows: rowsOf(piece) }));
  return stretchesOf(
    candidates,
    ({ rows }, above) => !!rows && !!above.rows && shareGutter(rows[0], lastOf(above.rows)),
  ).flatMap((stretch) => {
    const rows = stretch.flatMap((candidate) => candidate.rows ?? []);
    return isTable(rows) ? [withEmptyCells(rows)] : stretch.flatMap(({ piece }) => unfold(piece));
  });
}
