// Tables row by row, with every value still under its own column.
import { HEADINGS, textOf } from './dom';

const LONGEST_DATA_CELL = 600;
const LONGEST_REPEATED_CELL = 120;
const WIDEST_SPAN = 30;

function rowsOf(table: Element): Element[] {
  return [...table.children]
    .flatMap((child) => (child.localName === 'tr' ? child : [...child.children]))
    .filter((row) => row.localName === 'tr');
}

/** Older pages use tables to place whole columns of text, which read as ordinary blocks. */
export function isDataTable(table: Element): boolean {
  if (table.getAttribute('role') === 'presentation') return false;
  const rows = rowsOf(table).map((row) => [...row.children]);
  if (rows.every((cells) => cells.length < 2)) return false;
  const cells = rows.flat();
  if (cells.some((cell) => cell.localName === 'th')) return true;
  if (table.querySelector(`table,pre,${HEADINGS}`)) return false;
  return cells.every((cell) => textOf(cell).length <= LONGEST_DATA_CELL);
}

function span(cell: Element, name: string): number {
  return Math.max(1, Number.parseInt(cell.getAttribute(name) ?? '', 10) || 1);
}

function cellText(cell: Element, blocks: string[]): string {
  // A tick or a cross is often a picture.
  const text = blocks.join('\n') || (cell.querySelector('img')?.getAttribute('alt') ?? '');
  // A mere space between two lines would run their numbers together.
  return text.replace(/(?<=\d)\n(?=\d)/g, '; ').replace(/\n\s*/g, ' ');
}

/** A cell that spans rows or columns is repeated in each, so that a row is true on its own. */
export function tableLines(table: Element, blocksIn: (cell: Element) => string[]): string[] {
  const captions = [...table.children].filter((child) => child.localName === 'caption');
  const lines = captions.flatMap(blocksIn);
  let above: ({ text: string; lastRow: number } | undefined)[] = [];
  rowsOf(table).forEach((row, index) => {
    const slots = above.map((slot) =>
      slot && slot.lastRow >= index
        ? { ...slot, text: slot.text.length > LONGEST_REPEATED_CELL ? '〃' : slot.text }
        : undefined,
    );
    let column = 0;
    for (const cell of row.children) {
      const slot = {
        text: cellText(cell, blocksIn(cell)),
        lastRow: index + span(cell, 'rowspan') - 1,
      };
      while (slots[column]) column += 1;
      const end = column + Math.min(span(cell, 'colspan'), WIDEST_SPAN);
      while (column < end) slots[column++] = slot;
    }
    above = [...slots];
    while (slots.length > 0 && !slots.at(-1)?.text) slots.pop();
    const distinct = new Set(slots);
    // With one or two cells there is no column to mistake.
    const shown = distinct.size <= 2 ? [...distinct] : slots;
    lines.push(
      shown
        .map((slot) => slot?.text ?? '')
        .join(' | ')
        .trim(),
    );
  });
  return lines.filter(Boolean);
}
