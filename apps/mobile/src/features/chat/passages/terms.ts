// Turns text in any script into the terms that a question and a passage are compared by.
import { CHARACTER, kindOf } from '@gistling/shared';

const { space, ideograph, unspaced, letter, mark, other } = CHARACTER;

/** In a term, a mark is part of its word and punctuation parts words as a space does. */
function runKindOf(codePoint: number): number {
  const kind = kindOf(codePoint);
  if (kind === mark) return letter;
  return kind === other ? space : kind;
}

const kindOfTerm = (term: string): number => kindOf(term.codePointAt(0) ?? 0);
export const isIdeographic = (term: string): boolean => kindOfTerm(term) === ideograph;
export const isUnspaced = (term: string): boolean =>
  isIdeographic(term) || kindOfTerm(term) === unspaced;

/** The overlapping pieces of that size; a shorter run is its own piece. */
export function gramsOf(run: string, size: number): string[] {
  const grams = [run.slice(0, size)];
  for (let at = 1; at + size <= run.length; at += 1) grams.push(run.slice(at, at + size));
  return grams;
}

/**
 * Visits what an index stores, as it is written: each word, each run of Chinese or Japanese, and
 * each three letters of another unspaced script. Pairs of ideographs repeat so seldom that storing
 * them would take more room than the runs in which they can be found.
 */
export function forEachToken(text: string, visit: (token: string) => void): void {
  let runStart = 0;
  let runKind: number = space;
  for (let at = 0; at <= text.length;) {
    const codePoint = at < text.length ? text.codePointAt(at)! : 0;
    const kind = runKindOf(codePoint);
    if (kind !== runKind) {
      if (runKind === unspaced) gramsOf(text.slice(runStart, at), 3).forEach(visit);
      else if (runKind !== space) visit(text.slice(runStart, at));
      runStart = at;
      runKind = kind;
    }
    at += codePoint > 0xffff ? 2 : 1;
  }
}

/** Accents, Hebrew and Arabic vowel signs, the nukta and the soft hyphen: often not typed. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u093c\u0640\u00ad]/g;
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ı: 'i', ł: 'l', ς: 'σ', ة: 'ه', ى: 'ي' };
const VARIANT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** One spelling for what differs only in case, accents, width or the form of a letter. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(VARIANT_LETTER, (letter) => PLAIN_LETTERS[letter]!);
}

/** What is looked up: folded tokens, with Chinese and Japanese in pairs of characters. */
export function termsOf(text: string): string[] {
  const tokens: string[] = [];
  forEachToken(text, (token) => tokens.push(token));
  return fold(tokens.join('\n'))
    .split('\n')
    .filter(Boolean)
    .flatMap((token) => (isIdeographic(token) ? gramsOf(token, 2) : token));
}
