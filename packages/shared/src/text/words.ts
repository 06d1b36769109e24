// The one word counter of the product.
import { CHARACTER, kindOf } from './characters';

const { space, ideograph, unspaced, letter } = CHARACTER;

/** About the average Thai word; the related scripts borrow that figure. */
const UNSPACED_WORD_CHARS = 6;
const MARK = /\p{M}/u;

/** Counts up to `most` words, and says where the last of them ends. */
function scanWords(text: string, most: number): { words: number; end: number } {
  let words = 0;
  let end = 0;
  let wordKind: number = space;
  let wordStart = 0;
  for (let at = 0, next = 0; at < text.length; at = next) {
    const codePoint = text.codePointAt(at) ?? 0;
    const kind = kindOf(codePoint);
    next = at + (codePoint > 0xffff ? 2 : 1);
    const continues =
      kind === unspaced
        ? wordKind === unspaced &&
          (at - wordStart < UNSPACED_WORD_CHARS || MARK.test(text.charAt(at)))
        : wordKind === letter && kind !== space && kind !== ideograph;
    if (!continues) {
      wordKind = kind;
      wordStart = at;
      if (kind !== letter && kind !== ideograph && kind !== unspaced) continue;
      if (words >= most) break;
      words += 1;
    }
    end = next;
  }
  return { words, end: words < most ? text.length : end };
}

/**
 * A run between spaces that holds a letter or digit is a word, and so is each Chinese or Japanese
 * character. Other unspaced scripts are estimated by length.
 */
export function countWords(text: string): number {
  return scanWords(text, Infinity).words;
}

/** Where the first `words` words end; the text's length if it has fewer. */
export function offsetAfterWords(text: string, words: number): number {
  return scanWords(text, words).end;
}
