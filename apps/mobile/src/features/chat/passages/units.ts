// Cuts a document into the small runs of whole sentences that are scored and sent.
import { countWords, MAX_CHARS_PER_WORD, sentencesOf, type TextRange } from '@gistling/shared';

const UNIT_WORDS = 30;
const UNIT_CHARS = UNIT_WORDS * MAX_CHARS_PER_WORD;
/** A shorter paragraph, such as a title or a line of dialogue, stays with what follows it. */
const STANDALONE_WORDS = 10;

const HEADING_MARK = /^#{1,6}(?= )/;
const BLANK_LINE = /\n[^\n]*\n/;

/** How strong a break is. Headings come before these, from 1 to 6 by their depth. */
export const PARAGRAPH = 7;
const SENTENCE = 8;

export interface Unit extends TextRange {
  words: number;
  /** The break before it: a heading's depth, PARAGRAPH, or more inside a paragraph. */
  opens: number;
  heading: string | null;
}

function hasRoom(unit: Unit, next: Unit): boolean {
  if (next.heading || next.end - unit.start > UNIT_CHARS) return false;
  if (unit.words < STANDALONE_WORDS) return true;
  return next.opens === SENTENCE && unit.words + next.words / 2 <= UNIT_WORDS;
}

/** Every unit holds a word; together they hold all of the text's words. */
export function unitsOf(text: string): Unit[] {
  const units: Unit[] = [];
  let open: Unit | undefined;
  for (const { start, end } of sentencesOf(text)) {
    const sentence = text.slice(start, end);
    const depth = HEADING_MARK.exec(sentence)?.[0].length;
    const opens = depth ?? (BLANK_LINE.test(text.slice(open?.end, start)) ? PARAGRAPH : SENTENCE);
    const next = {
      start,
      end,
      words: countWords(sentence),
      opens,
      heading: depth ? sentence : null,
    };
    if (open && hasRoom(open, next)) {
      open.end = end;
      open.words += next.words;
    } else {
      open = next;
      units.push(open);
    }
  }
  return units.filter((unit) => unit.words > 0);
}
