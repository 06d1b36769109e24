// Decides which parts of a document travel with a question.
import type { ChatTurn, TextRange } from '@gistling/shared';
import type { PassageIndex } from './passageIndex';
import { readQuestion } from './question';
import { scoreUnits } from './relevance';
import { Selection } from './selection';

const HISTORY_WEIGHT = 0.4;

const highest = (scores: Float64Array): number => scores.reduce((a, b) => Math.max(a, b), 0);

/** Ranges in document order that fit one chat request; none only if the text has no words. */
export function choosePassages(
  index: PassageIndex,
  question: string,
  history: readonly ChatTurn[],
): TextRange[] {
  const selection = new Selection(index.units);
  const { terms, wholeText } = readQuestion(question);
  if (!wholeText) {
    const own = scoreUnits(index, terms);
    const earlier = scoreUnits(
      index,
      readQuestion(history.map((turn) => turn.content).join(' ')).terms,
    );
    const weight = (HISTORY_WEIGHT * (highest(own) || 1)) / (highest(earlier) || 1);
    const scores = own.map((score, unit) => score + weight * earlier[unit]!);
    const matching = [...scores.keys()].filter((unit) => scores[unit]! > 0);
    for (const unit of matching.sort((a, b) => scores[b]! - scores[a]!)) selection.take(unit);
  }
  const size = index.units.length;
  for (let parts = 1; parts < 2 * size; parts *= 2) {
    for (let part = 0; part < parts; part += 1) selection.take(Math.floor((part * size) / parts));
  }
  return selection.ranges();
}
