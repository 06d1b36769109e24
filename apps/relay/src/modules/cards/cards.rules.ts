// What makes a card worth revising: one fact, behind a front that stands alone.
import { sentencesOf } from '@gistling/shared';
import { spellsOut } from '../../services/study/overlap';
import { addsPhrase, anyPhrase, namesSentence } from '../../services/study/references';
import type { Fact } from '../../services/study/sources';

const LONGEST_SIDE_CHARS = 300;
const MOST_BACK_SENTENCES = 2;

const TWO_QUESTIONS = /[?？؟] ?[¿\p{L}].*[?？؟]/u;
const NAMES_THE_DOCUMENT = anyPhrase([
  '(?:the|this) (?:text|passage|document|excerpt|chapter|paragraph|author)(?! of)',
  'this (?:section|article|example|figure|table)|(?:mentioned|described|shown) (?:above|below|here)',
  '(?:im|laut|dem|der|diese[mr]) (?:text|dokument)',
  '(?:le|ce|du) (?:texte|document)|(?:el|del|este|o|no) (?:texto|documento)|(?:il|nel) testo',
  'в тексте|согласно тексту|(?:في|حسب) النص|للنص|本文|上文|根据(?:文本|文档|文章)',
]);
const BARE_PRONOUN =
  /^(?:what|why|how|when|where|who) (?:is|are|was|were|do|does|did|can) (?:it|they|he|she|this|these|its|their)(?: \p{L}+){0,2}\?$/iu;

export function isSoundCard({ asked: front, answer: back }: Fact, sourceText: string): boolean {
  const isShowable = (side: string): boolean =>
    side.length > 0 && side.length <= LONGEST_SIDE_CHARS && !namesSentence(side, sourceText);
  return (
    [front, back].every(isShowable) &&
    [...sentencesOf(back)].length <= MOST_BACK_SENTENCES &&
    !TWO_QUESTIONS.test(front) &&
    !BARE_PRONOUN.test(front) &&
    !addsPhrase(NAMES_THE_DOCUMENT, front, sourceText) &&
    !spellsOut(front, back)
  );
}
