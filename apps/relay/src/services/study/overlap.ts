// How much of one text's wording is found in another. It compares runs of letters, not words, so
// that endings, prefixes and unspaced scripts need no knowledge of the language.
import { plainFormulas } from '@gistling/shared';

const SYLLABIC = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]+/gu;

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

/** Whether the model slipped into Latin letters for a text that is written in others. */
export function leftTheScript(written: string, original: string): boolean {
  const other = /[^\P{L}\p{sc=Latin}]/gu;
  if (written.search(other) >= 0 || !/[a-z]{4}/.test(written)) return false;
  return original.replace(other, '').length < original.length / 2;
}
