// How much of one text's wording is found in another. It compares runs of letters, not words, so
// that endings, prefixes and unspaced scripts need no knowledge of the language.
import { plainFormulas } from '@gistling/shared';

const SYLLABIC = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]+/gu;
const NOT_LATIN = /[^\P{L}\p{sc=Latin}]/gu;
const WORD_OR_YEAR = /\p{L}{3}|\p{Lo}[\p{Lo}\p{M}]|\d{4}/u;

function normalised(text: string): string {
  const letters = plainFormulas(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Mn}/gu, '');
  return ` ${letters.replace(SYLLABIC, ' $& ')} `.replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ');
}

function runsOf(word: string): string[] {
  const isSyllabic = word.search(SYLLABIC) === 0;
  const length = Math.min(word.length, isSyllabic ? 2 : 4);
  if (!isSyllabic && (length < 4 || /\d/.test(word))) return [` ${word} `];
  return Array.from({ length: word.length - length + 1 }, (_, at) => word.slice(at, at + length));
}

/** Measures, from 0 to 1, how much of `claim` a text holds. */
export function overlapWith(claim: string): (text: string) => number {
  const runs = normalised(claim).split(' ').filter(Boolean).flatMap(runsOf);
  return (text) => {
    const searched = normalised(text);
    return runs.filter((run) => searched.includes(run)).length / Math.max(1, runs.length);
  };
}

/** Whether a question holds the words of an answer. A formula may well reuse its symbols. */
export function spellsOut(question: string, answer: string): boolean {
  const words = answer.replace(/^(?:the|an?|der|die|das|l[ae]s?|el|los) /i, '');
  return (
    WORD_OR_YEAR.test(words) && !/\p{Sm}|[/·]/u.test(words) && overlapWith(words)(question) >= 0.9
  );
}

export function isLatinProse(text: string): boolean {
  return text.search(NOT_LATIN) < 0 && /[a-z]{4}/.test(text);
}

/** Whether the model slipped into Latin letters for a text that is written in others. */
export function leftTheScript(written: string, original: string): boolean {
  return isLatinProse(written) && original.replace(NOT_LATIN, '').length < original.length / 2;
}
