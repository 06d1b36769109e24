// Decides which parts of a document travel with a question.
import { CHAT_WORDS, type ChatTurn, type TextRange } from '@gistling/shared';
import { sectionNamed } from './outline';
import type { PassageIndex } from './passageIndex';
import { stemPattern } from './patterns';
import { readQuestion, type Asked } from './question';
import { rankUnits } from './relevance';
import { Selection } from './Selection';
import { spreadOver } from './spread';

/** How many words go to the best matches; the rest are spread across the text. */
function wordsForMatches({ concordance }: PassageIndex, asked: Asked): number {
  const { wording, terms, overview } = asked;
  // "Summarise that" may mean the last answer, so the conversation keeps a little room.
  if (terms.length === 0 && wording.length > 0) return overview ? CHAT_WORDS / 10 : CHAT_WORDS;
  const isFound = terms.some((term) => concordance.vocabulary.includes(stemPattern(term)));
  return isFound && !overview ? CHAT_WORDS : CHAT_WORDS / 2;
}

/** Ranges in document order that fit one chat request; none only if the text has no words. */
export function choosePassages(
  index: PassageIndex,
  question: string,
  history: readonly ChatTurn[],
): TextRange[] {
  const { whole, units, outline } = index;
  if (whole) return [whole];
  const asked = readQuestion(question);
  const selection = new Selection(units);

  const section = asked.overview && asked.namesTopic && sectionNamed(outline, asked.terms);
  if (section) spreadOver(selection, units, section);

  const wordLimit = section ? CHAT_WORDS : wordsForMatches(index, asked);
  for (const unit of rankUnits(index, asked, history)) {
    if (!selection.take(unit, wordLimit)) break;
  }
  spreadOver(selection, units, { from: 0, to: units.length });
  return selection.ranges();
}
