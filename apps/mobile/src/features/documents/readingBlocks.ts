// Cuts a text into the paragraphs that the Text tab lists.
import { rangesOverlap, sentencesOf, trimRange, type TextRange } from '@gistling/shared';

interface FormattedText {
  text: string;
  markdownRanges: readonly TextRange[];
}

/** A longer paragraph is listed in pieces, or one row could hold a whole book. */
const LONGEST_PROSE = 2_000;
/** Tables and code lose their form when cut, so they may be longer. */
const LONGEST_STRUCTURE = 12_000;

export function isMarkdownAt({ markdownRanges }: FormattedText, range: TextRange): boolean {
  return markdownRanges.some((markdown) => rangesOverlap(markdown, range));
}

function inPieces(text: string, block: TextRange): TextRange[] {
  const pieces: TextRange[] = [];
  for (const sentence of sentencesOf(text.slice(block.start, block.end))) {
    const [start, end] = [block.start + sentence.start, block.start + sentence.end];
    const open = pieces.at(-1);
    const room = text[start - 1] === '\n' ? LONGEST_PROSE / 8 : LONGEST_PROSE / 2;
    if (open && start - open.start < room) open.end = end;
    else pieces.push({ start, end });
  }
  return pieces;
}

export function readingBlocks(source: FormattedText): TextRange[] {
  const { text } = source;
  const blocks: TextRange[] = [];
  let start = 0;
  for (const { index: end } of text.matchAll(/\n[^\S\n]*\n|$/g)) {
    const block = trimRange(text, start, end);
    if (!block) {
      start = end;
      continue;
    }
    const length = block.end - block.start;
    const markdown =
      length < LONGEST_STRUCTURE && isMarkdownAt(source, block)
        ? text.slice(block.start, block.end)
        : '';
    const insideFence = (markdown.match(/^ *(?:```|~~~)/gm)?.length ?? 0) % 2 === 1;
    // Markdown counts a list's items itself, so "1.", "1." must stay together to read 1, 2.
    const insideList = /^\d+[.)] /.test(markdown) && /^\s+1[.)] /.test(text.slice(end, end + 16));
    if ((insideFence || insideList) && end < text.length && end - start < LONGEST_STRUCTURE)
      continue;
    if (length <= LONGEST_PROSE || /^(?:\||```|~~~|\d+[.)] )/m.test(markdown)) blocks.push(block);
    else for (const piece of inPieces(text, block)) blocks.push(piece);
    start = end;
  }
  return blocks;
}
