// Removes running heads, footers, page numbers and watermarks. When in doubt a line stays, since a
// stray head misleads less than a lost line.
import { overlapOf, spanOf, usualSize, type Line, type TextPage } from '../geometry';
import { STARTS_WITH_BULLET } from '../lines/listMarkers';
import { shareOf, type Filled } from '../lists';
import { findFixtures, findRepeats, marginsOf, NUMBERED_HEADING, PAGE_NUMBER } from './margins';

/** This close to the edge, as a share of the page's height, a lone number is the page's. */
const EDGE = 0.12;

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
  const isModest = (line: Line) => line.size < (fixtures.has(line) ? 1.3 : 1.12) * bodySize;
  const met = new Set<Line>();

  function isRepeatedHead(line: Line): boolean {
    if (!isModest(line) || STARTS_WITH_BULLET.test(line.text)) return false;
    const others = repeats.get(line);
    if (line.artifact || !others) return line.artifact;
    // What a title page tags as content may serve as the head of the other pages.
    if (shareOf(others, (other) => other.artifact) > 0.5) return false;
    // "Question 2" on the second page counts along with the pages only by chance.
    const label = NUMBERED_HEADING.exec(line.text)?.[0];
    if (label && line.size >= bodySize && !others[0]?.text.startsWith(label)) return false;
    // What only a few pages repeat may be a note or a source, so it stays once.
    met.add(line);
    return others.length + 1 >= 0.3 * pages.length || others.some((other) => met.has(other));
  }

  function headsIn(row: Filled<Line>, page: TextPage): Line[] {
    const isAtEdge = Math.abs(row[0].baseline / page.height - 0.5) > 0.5 - EDGE;
    const [number, another] = row.filter((line) => PAGE_NUMBER.test(line.text));
    const countsPages = number && repeats.get(number)?.some(({ text }) => text !== number.text);
    if (
      number &&
      !another &&
      (countsPages || (isAtEdge && (row.length === 1 || pages.length < 3)))
    ) {
      // The head beside a page number may name a section that has only this page.
      const isBeside = (line: Line) =>
        row.length <= 3 && isModest(line) && line.artifact === number.artifact;
      return row.filter((line) => line === number || isBeside(line) || isRepeatedHead(line));
    }
    // One cell of a table's row can repeat by chance.
    const repeatsWhole = row.every((line) => repeats.has(line) || line.artifact);
    return row.filter(
      (line) =>
        (repeatsWhole || line.size < bodySize || line.text.length > 15) && isRepeatedHead(line),
    );
  }

  return margins.map(({ page, edges }) => {
    const dropped = new Set<Line>();
    for (const rows of edges) {
      for (const row of rows) {
        const heads = headsIn(row, page);
        for (const head of heads) dropped.add(head);
        const isText = (line: Line) => line.size >= bodySize && line.text.length > 1;
        if (heads.length === 0 && row.every(isText)) break;
      }
    }
    const isAside = (line: Line) =>
      line.angle !== page.angle || (line.size < 0.8 * bodySize && overlapOf(line, bodySpan) < 0);
    const isKept = (line: Line) => !dropped.has(line) && !(fixtures.has(line) && isAside(line));
    return { ...page, lines: page.lines.filter(isKept) };
  });
}
