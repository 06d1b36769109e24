// Imported text on its way into the draft, which keeps it in sections that a text input can hold.
import { countWords, sentencesOf, type TextRange } from '@gistling/shared';
import { cleanText } from './cleanText';

export interface TextPart {
  kind: 'text';
  text: string;
  isMarkdown?: boolean;
}
export type Part = TextPart | { kind: 'unread'; page: number };

export interface Section {
  text: string;
  /** The white space between this section and the next. */
  gap: string;
  wordCount: number;
  isMarkdown: boolean;
  unreadPage: number | null;
}

/** About 2,000 English words. */
export const SECTION_CHARS = 14_000;
export const NO_READABLE_TEXT = 'No readable text found';

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/**
 * The last paragraph end in the window's second half; failing that a line end, then a sentence end.
 */
function cutIn(window: string): number {
  const half = SECTION_CHARS / 2;
  const atBreak = ['\n\n', '\n'].map((mark) => window.lastIndexOf(mark)).find((at) => at > half);
  return atBreak ?? half + ([...sentencesOf(window.slice(half))].at(-2)?.end ?? half);
}

function splitText({ text, isMarkdown = false }: TextPart): Section[] {
  const sections: Section[] = [];
  const visible = /\S|$/g;
  let start = 0;
  do {
    const window = text.slice(start, start + SECTION_CHARS);
    const last = start + SECTION_CHARS >= text.length;
    const piece = last ? window : window.slice(0, cutIn(window)).trimEnd();
    const end = start + piece.length;
    visible.lastIndex = end;
    start = visible.exec(text)?.index ?? text.length;
    const gap = last ? '\n\n' : text.slice(end, start);
    sections.push({ text: piece, gap, wordCount: countWords(piece), isMarkdown, unreadPage: null });
  } while (start < text.length);
  return sections;
}

export function toSections(part: Part): Section[] {
  if (part.kind === 'text') return splitText({ ...part, text: cleanText(part.text) });
  return [{ text: '', gap: '', wordCount: 0, isMarkdown: false, unreadPage: part.page }];
}

/** The sections as one text, with the stretches of it that are Markdown. */
export function joinSections(sections: readonly Section[]): {
  text: string;
  markdownRanges: TextRange[];
} {
  const pieces: string[] = [];
  const markdownRanges: TextRange[] = [];
  let end = 0;
  let previous: Section | undefined;
  for (const section of sections) {
    const text = cleanText(section.text);
    if (!text) continue;
    const gap = previous?.gap ?? '';
    const start = end + gap.length;
    end = start + text.length;
    pieces.push(gap, text);
    const open = previous?.isMarkdown ? markdownRanges.at(-1) : undefined;
    if (section.isMarkdown && open) open.end = end;
    else if (section.isMarkdown) markdownRanges.push({ start, end });
    previous = section;
  }
  return { text: pieces.join(''), markdownRanges };
}

/** Puts recognised pages where their placeholders stand. Neighbouring pages become one text. */
export function withPagesRead<Kept extends Section>(
  sections: readonly Kept[],
  textOfPage: ReadonlyMap<number, string>,
): (Kept | Section)[] {
  const groups: (Kept | string[])[] = [];
  for (const section of sections) {
    const text = textOfPage.get(section.unreadPage ?? 0);
    const open = groups.at(-1);
    if (text === undefined) groups.push(section);
    else if (Array.isArray(open)) open.push(text);
    else groups.push([text]);
  }
  return groups.flatMap((group): (Kept | Section)[] => {
    if (!Array.isArray(group)) return [group];
    const text = group.filter(hasWords).join('\n\n');
    return text ? toSections({ kind: 'text', text, isMarkdown: true }) : [];
  });
}
