// Removes what belongs to the page rather than to the text: running heads, footers, page numbers
// and watermarks. When in doubt a line stays, since a stray head misleads less than a lost line.
import { areLevel, overlapOf, spanOf, usualSize, type Line, type TextPage } from '../geometry';
import { groupBy, shareOf, stretchesOf, type Filled } from '../lists';

const PAGE_WORD = '(?:page|seite|p[áa]gina|slide|folie|стр\\.?|صفحة|p\\.|第)';
const NUMBER = '(?:[\\d٠-٩۰-۹]{1,4}|(?=[ivx])x{0,3}(?:i[xv]|v?i{0,3}))';
export const PAGE_NUMBER = new RegExp(
  `^(?:[-–—] ?${NUMBER} ?[-–—]|${PAGE_WORD}? ?${NUMBER}(?: ?(?:/|of|von|de|sur|di) ?\\d{1,4})? ?[页頁]?)$`,
  'i',
);

const NUMBERED_HEADING = new RegExp(`^(?!${PAGE_WORD})\\p{L}+ \\d`, 'iu');

/** How far from the top or bottom edge a head can stand, as a share of the page's height. */
const MARGIN = 0.2;
const NARROW_MARGIN = 0.12;
const MOST_ROWS = 4;

interface Placed {
  line: Line;
  page: TextPage;
}

/** The rows at the head of the list that a wide gap sets apart from the rest. */
function outerRows(rows: Filled<Line>[], isInMargin: (line: Line) => boolean): Filled<Line>[] {
  let apart = 0;
  for (const [index, [line]] of rows.slice(0, MOST_ROWS).entries()) {
    if (!isInMargin(line)) break;
    const next = rows[index + 1]?.[0];
    if (!next || Math.abs(next.baseline - line.baseline) > 1.6 * line.size) apart = index + 1;
  }
  const [first] = rows;
  const isLoneNumber =
    first?.length === 1 && isInMargin(first[0]) && PAGE_NUMBER.test(first[0].text);
  return rows.slice(0, Math.max(apart, Number(isLoneNumber)));
}

/** The top and the bottom margin's rows, each from the edge inwards. */
function marginsOf({ lines, angle, height }: TextPage): Filled<Line>[][] {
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

/** For each line, its like on other pages: at the same height, and the same but for the page number. */
function findRepeats(candidates: Placed[]): Map<Line, Line[]> {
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
function findFixtures(pages: TextPage[]): Set<Line> {
  const lines = pages.flatMap((page) => page.lines);
  const isCommon = ({ length }: Line[]) => length >= Math.max(3, 0.7 * pages.length);
  const placeOf = (line: Line) => `${Math.round(line.left)} ${Math.round(line.baseline)}`;
  return new Set(
    [...groupBy(lines, (line) => line.text).values()]
      .filter(isCommon)
      .flatMap((same) => [...groupBy(same, placeOf).values()].filter(isCommon).flat()),
  );
}

export function withoutRunningHeads(pages: TextPage[]): TextPage[] {
  const margins = pages.map((page) => ({ page, edges: marginsOf(page) }));
  const repeats = findRepeats(
    margins.flatMap(({ page, edges }) => edges.flat(2).map((line) => ({ line, page }))),
  );
  const fixtures = findFixtures(pages);
  const body = pages.flatMap(({ lines, angle }) =>
    lines.filter((line) => line.angle === angle && !repeats.has(line) && !fixtures.has(line)),
  );
  const bodySize = usualSize(body);
  const bodySpan = spanOf(body.filter((line) => line.size >= bodySize));
  // Headings repeat too, on slides above all, but they are larger than the text.
  const isModest = (line: Line) => line.size < 1.12 * bodySize;

  function isRepeatedHead(line: Line): boolean {
    const others = repeats.get(line) ?? [];
    // What a title page tags as content may serve as the head of the other pages.
    if (!line.artifact && shareOf(others, (other) => other.artifact) > 0.5) return false;
    // "Question 2" on the second page counts along with the pages only by chance.
    const isCounting = others.some((other) => other.text !== line.text);
    if (isCounting && line.size >= bodySize && NUMBERED_HEADING.test(line.text))
      return line.artifact;
    return isModest(line) && (line.artifact || others.length >= (pages.length > 5 ? 2 : 1));
  }

  function headsIn(row: Filled<Line>, page: TextPage): Line[] {
    const isAtEdge = Math.abs(row[0].baseline / page.height - 0.5) > 0.5 - NARROW_MARGIN;
    const [number, another] = row.filter((line) => PAGE_NUMBER.test(line.text));
    const countsPages = number && repeats.get(number)?.some(({ text }) => text !== number.text);
    const isNumbered =
      number && !another && (countsPages || (isAtEdge && (row.length === 1 || pages.length < 3)));
    // The head beside a page number may name a section that has only this page.
    const isHead = (line: Line) =>
      line === number || (row.length <= 3 && isModest(line) && line.artifact === number?.artifact);
    return row.filter((line) => isRepeatedHead(line) || (isNumbered && isHead(line)));
  }

  return margins.map(({ page, edges }) => {
    const dropped = new Set<Line>();
    for (const rows of edges) {
      for (const row of rows) {
        const heads = headsIn(row, page);
        for (const head of heads) dropped.add(head);
        if (
          heads.length === 0 &&
          !row.some((line) => repeats.has(line) || line.size < bodySize || line.text.length < 2)
        )
          break;
      }
    }
    const isAside = (line: Line) =>
      line.angle !== page.angle || (line.size < 0.8 * bodySize && overlapOf(line, bodySpan) < 0);
    const isKept = (line: Line) => !dropped.has(line) && !(fixtures.has(line) && isAside(line));
    return { ...page, lines: page.lines.filter(isKept) };
  });
}
