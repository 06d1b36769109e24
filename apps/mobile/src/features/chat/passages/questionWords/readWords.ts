// Gives each word of a question its role, by the word lists of the language that fits it best.
import { stemOf } from '../patterns';
import { fold, isUnspaced, termsOf } from '../terms';
import { LATIN_SCRIPT } from './latinScript';
import { OTHER_SCRIPTS } from './otherScripts';
import type { QuestionWords } from './QuestionWords';

export type Role = keyof QuestionWords | 'topic';

export interface Word {
  term: string;
  role: Role;
}

interface Reading {
  language: string;
  words: Word[];
}

interface Lexicon {
  language: string;
  roles: Map<string, Role>;
  stemRoles: Map<string, Role>;
  /** Finds the listed words in a script without spaces. */
  splitter: RegExp | null;
}

function lexiconOf([language, lists]: [string, QuestionWords]): Lexicon {
  const roles = new Map<string, Role>();
  const stemRoles = new Map<string, Role>();
  for (const role of Object.keys(lists) as (keyof QuestionWords)[]) {
    for (const word of fold(lists[role]).split(/\s+/)) {
      roles.set(word, role);
      if (role !== 'filler') stemRoles.set(stemOf(word), role);
    }
  }
  const unspaced = Object.values(lists).join(' ').split(/\s+/).filter(isUnspaced);
  const longestFirst = unspaced.sort((a, b) => b.length - a.length).join('|');
  const splitter = longestFirst ? new RegExp(`(${longestFirst})`) : null;
  return { language, roles, stemRoles, splitter };
}

/** Built at the first question, not when the app starts. */
let lexicons: Lexicon[] | undefined;

/** How much of the question a language's lists account for, in characters. */
function fit({ language, words }: Reading): number {
  const listed = words.filter(({ role }) => role !== 'topic');
  const letters = listed.map(({ term }) => term).join('');
  // One small word proves nothing: "Man United" is not German.
  const isChance = listed.length === 1 && words.length > 1 && /^[a-z]{1,4}$/.test(letters);
  return isChance && language !== 'en' ? 0 : letters.length;
}

/** `wording` is the question's terms. */
export function readWords(question: string, wording: readonly string[]): Reading {
  lexicons ??= Object.entries({ ...LATIN_SCRIPT, ...OTHER_SCRIPTS }).map(lexiconOf);
  const stems = wording.map(stemOf);
  const wordsBy = ({ roles, stemRoles, splitter }: Lexicon): Word[] => {
    if (!splitter?.test(question)) {
      return wording.map((term, at) => ({
        term,
        role: roles.get(term) ?? stemRoles.get(stems[at]!) ?? 'topic',
      }));
    }
    return question.split(splitter).flatMap((piece, at): Word[] => {
      if (at % 2 === 1) return [{ term: fold(piece), role: roles.get(fold(piece))! }];
      return termsOf(piece).map((term) => ({ term, role: 'topic' }));
    });
  };
  return lexicons
    .map((lexicon) => ({ language: lexicon.language, words: wordsBy(lexicon) }))
    .reduce((best, next) => (fit(next) > fit(best) ? next : best));
}
