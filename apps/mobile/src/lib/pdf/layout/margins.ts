// Finds the lines that may belong to the page rather than to the text: those that stand apart in a
// margin, and those that come back on other pages.
import { areLevel, type Line, type TextPage } from '../geometry';
import { groupBy, stretchesOf, type Filled } from '../lists';

const PAGE_WORD = '(?:page|seite|p[áa]gina|slide|folie|стр\\.?|صفحة|p\\.|第)';
const NUMBER = '(?:[\\d٠-٩۰-۹]{1,4}|(?=[ivx])x{0,3}(?:i[xv]|v?i{0,3}))';
export const PAGE_NUMBER = new RegExp(
  `^(?:[-–—] ?${NUMBER} ?[-–—]|${PAGE_WORD}? ?${NUMBER}(?: ?(?:/|of|von|de|sur|di) ?\\d{1,4})? ?[页頁]?)$`,
  'i',
);

export const NUMBERED_HEADING = new RegExp(`^(?!${PAGE_WORD})\\p{L}+ \\d+`, 'iu');

/** How far from the top or bottom edge a head can stand, as a share of the page's height. */
const MARGIN = 0.2;
const MOST_ROWS = 4;

interface Placed {
  line: Line;
  page: TextPage;
}

/** The rows at the head of the list that a wide gap sets apart from the rest. */
function outerRows(rows: Filled<Line>[], isInMargin: (line: Line) => boolean): Filled<Line>[] {
  const gapAfter = (index: number) =>
    Math.abs((rows[index + 1]?.[0].baseline ?? Infinity) - (rows[index]?.[0].baseline ?? 0));
  const hasCells = (index: number) => (rows[index]?.length ?? 0) > 1;
  let apart = 0;
  for (const [index, [line]] of rows.slice(0, MOST_ROWS).entries()) {
    if (!isInMargin(line)) break;
    const isTableRow =
      hasCells(index) &&
      hasCells(index + 1) &&
      gapAfter(index) < 1.25 * gapAfter(index + 1) &&
      gapAfter(index) < 3 * line.size &&
      hasCells(index + 2);
    if (isTableRow) break;
    if (gapAfter(index) > 1.6 * line.size) apart = index + 1;
  }
  const [first] = rows;
  const isLoneNumber =
    first?.length === 1 && isInMargin(first[0]) && PAGE_NUMBER.test(first[0].text);
  return rows.slice(0, Math.max(apart, Number(isLoneNumber)));
}

/** The top and the bottom margin's rows, each from the edge inwards. */
export function marginsOf({ lines, angle, height }: TextPage): Filled<Line>[][] {
  const level = lines.filter((line) => line.angle === angle);
  const rows = stretchesOf(
    level.sort((a, b) => a.baseline - b.baseline),
    areLevel,
  );
  return [
    outerRows(rows, (line) => line.baseline < MARGIN * height),
    outerRows([...rows].reverse(), (line) => line.baseline > (1 - MARGIN) * height),
  ];
}

const DIGITS = /[\d٠-٩۰-۹]+/g;

function numbersIn({ line }: Placed): number[] {
  // In each of the three sets of digits, the last four bits are the value.
  const valueOf = (digits: string) => [...digits].map((digit) => digit.charCodeAt(0) % 16).join('');
  return (line.text.match(DIGITS) ?? []).map((digits) => Number(valueOf(digits)));
}

/**
 * For each line, its like on other pages: at the same height, and the same but for the page number.
 */
export function findRepeats(candidates: Placed[]): Map<Line, Line[]> {
  const repeats = new Map<Line, Line[]>();
  const wordingOf = ({ line }: Placed) => line.text.replace(DIGITS, '#').replace(/ /g, '');
  for (const group of groupBy(candidates, wordingOf).values()) {
    const alike = group.slice(0, 400).map((placed) => ({ ...placed, numbers: numbersIn(placed) }));
    for (const { line, page, numbers } of alike) {
      const others = alike.filter(
        (other) =>
          other.page !== page &&
          Math.abs(other.line.baseline - line.baseline) < line.size &&
          other.numbers.every((number, index) =>
            [0, other.page.number - page.number].includes(number - (numbers[index] ?? 0)),
          ),
      );
      if (others.length > 0)
        repeats.set(
          line,
          others.map((other) => other.line),
        );
    }
  }
  return repeats;
}

/** Lines that stand unchanged in one place on most pages, wherever that is. */
export function findFixtures(pages: TextPage[]): Set<Line> {
  const lines = pages.flatMap((page) => page.lines);
  const isCommon = ({ length }: Line[]) => length >= Math.max(3, 0.7 * pages.length);
  const placeOf = (line: Line) => `${Math.round(line.left)} ${Math.round(line.baseline)}`;
  return new Set(
    [...groupBy(lines, (line) => line.text).values()]
      .filter(isCommon)
      .flatMap((same) => [...groupBy(same, placeOf).values()].filter(isCommon).flat()),
  );
}
