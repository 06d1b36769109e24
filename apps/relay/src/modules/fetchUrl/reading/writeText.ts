// Writes elements as plain text: a blank line between blocks, one line for a list item or table row.
import { isBlock, isElement, isText } from './dom';
import { isDataTable, tableLines } from './tables';

const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u00ad\u200b\u2060-\u2064\ufeff]/g;
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

/** The item's number as the page shows it, since the text may speak of "option b". */
function numeral(number: number, type: string): string {
  if (!/^[ai]$/i.test(type) || number < 1 || number > 26) return String(number);
  const lower = /a/i.test(type)
    ? (number + 9).toString(36)
    : 'x'.repeat(number / 10) + ROMAN_UNITS[number % 10];
  return /[AI]/.test(type) ? lower.toUpperCase() : lower;
}

function integerAttribute(element: Element, name: string, fallback: number): number {
  const value = Number.parseInt(element.getAttribute(name) ?? '', 10);
  return Number.isNaN(value) ? fallback : value;
}

function listLines(list: Element): string[] {
  const step = list.hasAttribute('reversed') ? -1 : 1;
  let number = integerAttribute(list, 'start', step > 0 ? 1 : list.children.length) - step;
  return [...list.childNodes].flatMap((item) => {
    const text = blocksOf([item])
      .join('\n')
      .replace(/\n(?=.)/g, '\n  ');
    if (!isElement(item) || item.localName !== 'li') return text ? `  ${text}` : [];
    number = integerAttribute(item, 'value', number + step);
    const type = list.getAttribute('type') ?? '';
    return text ? `${list.localName === 'ol' ? `${numeral(number, type)}.` : '•'} ${text}` : [];
  });
}

/** Text with its white space as it is. Highlighters end a line with a break, a block or a newline. */
export function codeOf(node: Node): string {
  if (isText(node)) return node.data.replace(INVISIBLE, '');
  const code = [...node.childNodes].map(codeOf).join('');
  return (node.nodeName === 'BR' || isBlock(node)) && !code.endsWith('\n') ? `${code}\n` : code;
}

/** The lines of an element that is laid out as a whole, or null for any other. */
function linesOf(element: Element): string[] | null {
  switch (element.localName) {
    case 'pre':
      return [
        codeOf(element)
          .replace(/^\s*\n/, '')
          .trimEnd(),
      ];
    case 'ul':
    case 'ol':
      return listLines(element);
    case 'table':
      return isDataTable(element) ? tableLines(element, (cell) => blocksOf([cell])) : null;
    default:
      return null;
  }
}

function blocksOf(nodes: Node[]): string[] {
  const blocks: string[] = [];
  let run = '';
  const endRun = (): void => {
    const tidy = run.replace(/ {2,}/g, ' ').replace(/ ?\n ?/g, '\n');
    for (const block of tidy.trim().split(/\n{2,}/)) blocks.push(block);
    run = '';
  };
  const visit = (node: Node): void => {
    if (isText(node)) run += node.data.replace(INVISIBLE, '').replace(/\s+/g, ' ');
    if (!isElement(node)) return;
    if (node.localName === 'br') run += '\n';
    if (node.localName === 'q') run += '“';
    if (run && isBlock(node)) endRun();
    const lines = linesOf(node);
    if (lines) blocks.push(lines.join('\n'));
    else node.childNodes.forEach(visit);
    if (node.localName === 'q') run += '”';
    if (run && isBlock(node)) endRun();
  };
  nodes.forEach(visit);
  endRun();
  return blocks.filter(Boolean);
}

export function paragraphsOf(element: Element): string[] {
  return blocksOf([element]);
}
