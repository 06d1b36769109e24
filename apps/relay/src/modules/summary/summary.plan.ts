// Lays a summary out before it is written. Each section is made of passages, and each passage
// stands for one stretch of the text, so that no stretch can be passed over unnoticed.
import { summaryWordLimit, type SummaryLength, type TextRange } from '@gistling/shared';
import { RelayError } from '../../RelayError';
import { numberSentences } from '../../services/numberedText';
import { FIFTHS, rangeOf, splitEvenly, wordsIn, type Part } from '../../services/study/parts';

const FEWEST_WORDS = 8;
const FEWEST_HEADED_WORDS = 20;
const PASSAGE_WORDS = 25;
const SECTION_WORDS = 150;
const NOTE_WORDS = 50;
/** How far a cut may move towards a heading or a paragraph, as a share of a part's length. */
const SLACK = { section: 0.4, passage: 0.2 };

export interface SectionPlan {
  stretches: Part[];
  /** Its share of the word limit, heading included. */
  words: number;
  headed: boolean;
  source: TextRange;
}

export function wordLimitFor(length: SummaryLength, textWords: number): number {
  const limit = summaryWordLimit(length, textWords);
  if (limit >= FEWEST_WORDS) return limit;
  const message =
    summaryWordLimit('long', textWords) >= FEWEST_WORDS
      ? 'This text is too short for a summary of that length. Choose Long.'
      : 'This text is too short to summarise.';
  throw new RelayError(422, 'text-too-short', message);
}

export function planSections(document: Part, length: SummaryLength, limit: number): SectionPlan[] {
  const count = length === 'short' ? 1 : Math.min(FIFTHS, Math.ceil(limit / SECTION_WORDS));
  const mostPassages = Math.max(2, Math.ceil(FIFTHS / count));
  const headed = length !== 'short' && limit >= FEWEST_HEADED_WORDS;
  const textWords = wordsIn(document);
  return splitEvenly(document, count, SLACK.section).map((part) => {
    const words = Math.floor((limit * wordsIn(part)) / textWords);
    const passages = Math.min(mostPassages, Math.max(1, Math.floor(words / PASSAGE_WORDS)));
    const stretches = splitEvenly(part, passages, SLACK.passage);
    return { stretches, words, headed, source: rangeOf(part) };
  });
}

/** Notes on each of a section's stretches, from which the section is then written. */
export function planNotes({ stretches }: SectionPlan): SectionPlan[] {
  return stretches.map((stretch) => ({
    stretches: [stretch],
    words: NOTE_WORDS,
    headed: false,
    source: rangeOf(stretch),
  }));
}

/** The same section, to be condensed from what was already written about each stretch. */
export function planFromPassages(plan: SectionPlan, passages: string[][]): SectionPlan {
  let numbered = 0;
  const stretches = passages.map((sentences) =>
    numberSentences([{ start: 0, text: sentences.join(' ') }]).map((sentence) => ({
      ...sentence,
      number: (numbered += 1),
    })),
  );
  return { ...plan, stretches };
}
