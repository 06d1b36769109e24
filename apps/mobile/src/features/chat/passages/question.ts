// Reads what a question asks about: a topic, the whole text, or nothing of its own.
import { QUESTION_WORDS } from './questionWords';
import { fold, termsOf } from './terms';

export interface Asked {
  /** The distinct terms that name a topic; none in "and why?". */
  terms: string[];
  wholeText: boolean;
}

const wordSet = (list: string): Set<string> => new Set(fold(list).split(/\s+/));
const LANGUAGES = Object.values(QUESTION_WORDS).map(({ filler, overview }) => ({
  filler: wordSet(filler),
  overview: wordSet(overview),
}));

export function readQuestion(question: string): Asked {
  const all = termsOf(question);
  const readings = LANGUAGES.map(({ filler, overview }) => {
    const terms = [...new Set(all)].filter((term) => !filler.has(term));
    const wholeText = terms.length > 0 && terms.every((term) => overview.has(term));
    return { terms: wholeText ? [] : terms, wholeText };
  });
  return readings.reduce((best, next) => (next.terms.length < best.terms.length ? next : best));
}
