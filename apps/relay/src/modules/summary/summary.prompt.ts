// What the model is told for one section of a summary.
import { z } from 'zod';
import type { ModelCall } from '../../services/model';
import { textOf, wordsIn, type Part } from '../../services/study/parts';
import { sentenceSpan, studyCall } from '../../services/study/studyCall';
import type { SectionPlan } from './summary.plan';

const RULES = `You summarise a study text for a learner who will be tested on it.

# The summary
Keep the main ideas, definitions, causes and results; leave out examples and asides. State the facts themselves: never write "the text", "this section" or "the author".
- "heading", if asked for: two to five words that name the particular topic, without numbering.
- "passage1" and so on: each condenses all the sentences named for it, from first to last. The passages are printed one after another, so they must read as one flowing text and repeat nothing. Write whole sentences with closing punctuation, and no lists. If the sentences are only references or exercises, say so briefly.
- "keyTerms": up to four technical terms, spelt exactly as in your passages.
Keep to the lengths given: what is too long gets cut.`;

/** Models overshoot, and a sentence that is cut costs more than a few unused words. */
export const AIMED_SHARE = 0.88;
const HEADING_WORDS = 3;
const SENTENCE_LENGTH = { words: 20, characters: 35 };
/** Generous, since some scripts take several times the tokens of English. */
const TOKENS_PER_WORD = 8;
const FRAME_TOKENS = 200;

export const passageField = (index: number): string => `passage${index + 1}`;

/** Sections are written at the same time, so each is told where it will stand. */
export function placeNotes({ headed }: SectionPlan, index: number, count: number): string[] {
  if (!headed || count === 1) return [];
  const opening =
    index === 0
      ? 'Open with the subject.'
      : 'The subject has been introduced: open with the first new point, not with its name.';
  return [`This is section ${index + 1} of ${count} of one summary. ${opening} Add no conclusion.`];
}

export function sectionCall(
  { stretches, words, headed }: SectionPlan,
  document: Part,
  notes: string[],
  aimedShare = AIMED_SHARE,
): ModelCall {
  const sent = stretches.flat();
  // The word limit counts each Chinese or Japanese character.
  const unspaced = textOf(sent).match(/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu)?.length ?? 0;
  const unit = unspaced > wordsIn(sent) / 2 ? 'characters' : 'words';
  const each = Math.round(((words - (headed ? HEADING_WORDS : 0)) * aimedShare) / stretches.length);
  const sentences = Math.max(1, Math.round(each / SENTENCE_LENGTH[unit]));
  const size = `about ${each} ${unit} (${sentences === 1 ? 'one sentence' : `${sentences} sentences`})`;
  const fields = [...(headed ? ['heading'] : []), ...stretches.map((_, at) => passageField(at))];
  return studyCall({
    rules: RULES,
    document,
    sent,
    task: [
      `Write "language", ${fields.map((field) => `"${field}"`).join(', ')} and "keyTerms".`,
      ...stretches.map((part, at) => `"${passageField(at)}": ${sentenceSpan(part)} in ${size}.`),
      ...notes,
    ],
    format: {
      name: 'summary',
      fields: {
        ...Object.fromEntries(fields.map((field) => [field, z.string()])),
        keyTerms: z.array(z.string()),
      },
    },
    maxTokens: words * TOKENS_PER_WORD + FRAME_TOKENS,
    temperature: 0.3,
  });
}
