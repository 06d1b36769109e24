// Writes consecutive pages as one text, mending the paragraphs that a column or page cut in two.
import { areSameSize, type Line } from '../geometry';
import type { Table } from '../layout/tables';
import { STARTS_LIST_ITEM } from '../lines/listMarkers';
import { lastOf, stretchesOf } from '../lists';
import type { LineJoiner } from './lineJoiner';
import { paragraphsOf, startsInLowerCase, type LinePitch, type Paragraph } from './paragraphs';

type Block = Paragraph | Table;

const CAPTION =
  /^(?:Fig(?:ure|ura|\.)|Tab(?:le|leau|elle|la|\.)|Abb(?:ildung|\.)|[图図表]) ?[\dA-Z][\d.]*/i;

export function blocksOf(page: (Line | Table)[], pitchOf: LinePitch): Block[] {
  return stretchesOf(page, (a, b) => !Array.isArray(a) && !Array.isArray(b)).flatMap<Block>(
    (stretch) =>
      Array.isArray(stretch[0]) ? [stretch[0]] : paragraphsOf(stretch as Line[], pitchOf),
  );
}

function resumes(paragraph: Paragraph, cutOff: Paragraph, isAfterTable: boolean): boolean {
  const [first] = paragraph.lines;
  if (!areSameSize(lastOf(cutOff.lines), first) || STARTS_LIST_ITEM.test(first.text)) return false;
  if (startsInLowerCase(first)) return true;
  if (isAfterTable) return false;
  // A heading, or the last point on a slide, has no full stop either.
  const isRunningText = cutOff.lines.length > 1 && !STARTS_LIST_ITEM.test(cutOff.lines[0].text);
  return (
    paragraph.startsColumn &&
    isRunningText &&
    (paragraph.lines.length > 1 || /[.。]$/.test(first.text))
  );
}

/** Footnotes, captions and tables that stood between the two halves come after the whole. */
function mendParagraphs(pages: Block[][], largest: number): Block[] {
  const blocks: Block[] = [];
  let open: { paragraph: Paragraph; page: number } | null = null;
  for (const [page, ofPage] of pages.entries()) {
    if (open && open.page < page - 1) open = null;
    for (const block of ofPage) {
      if (Array.isArray(block)) {
        blocks.push(block);
        continue;
      }
      const [first] = block.lines;
      const end = open && lastOf(open.paragraph.lines);
      if (
        end &&
        (first.size < 0.93 * end.size || first.angle !== end.angle || CAPTION.test(first.text))
      ) {
        blocks.push(block);
        continue;
      }
      let paragraph = block;
      if (open && resumes(block, open.paragraph, Array.isArray(blocks[blocks.length - 1]))) {
        paragraph = open.paragraph;
        for (const line of block.lines) paragraph.lines.push(line);
      } else {
        blocks.push(block);
      }
      open = block.isCutOff && first.size <= largest ? { paragraph, page } : null;
    }
  }
  return blocks;
}

export function writeText(pages: Block[][], join: LineJoiner, bodySize: number): string {
  const isItem = (block: Block) =>
    !Array.isArray(block) && STARTS_LIST_ITEM.test(block.lines[0].text);
  const write = (block: Block) =>
    Array.isArray(block)
      ? block.map((row) => row.map(join).join(' | ').replace(/ {2}/g, ' ').trim()).join('\n')
      : join(block.lines);
  return stretchesOf(mendParagraphs(pages, 1.12 * bodySize), (a, b) => isItem(a) && isItem(b))
    .map((list) => list.map(write).join('\n'))
    .join('\n\n');
}
