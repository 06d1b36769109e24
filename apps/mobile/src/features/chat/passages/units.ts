// Cuts a document into the small runs of whole sentences that are scored and sent.
import { countWords, MAX_CHARS_PER_WORD, sentencesOf, type TextRange } from '@gistling/shared';

const UNIT_WORDS = 30;
const UNIT_CHARS = UNIT_WORDS * MAX_CHARS_PER_WORD;

export interface Unit extends TextRange {
  words: number;
}

/** Every unit holds a word; together they hold all of the text's words. */
export function unitsOf(text: string): Unit[] {
  const units: Unit[] = [];
  let open: Unit | undefined;
  for (const { start, end } of sentencesOf(text)) {
    const words = countWords(text.slice(start, end));
    if (open && open.words + words / 2 <= UNIT_WORDS && end - open.start <= UNIT_CHARS) {
      open.end = end;
      open.words += words;
    } else {
      open = { start, end, words };
      units.push(open);
    }
  }
  return units.filter((unit) => unit.words > 0);
}
