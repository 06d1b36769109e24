// The one word counter of the product.

const CHINESE_JAPANESE = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー';
const OTHER_UNSPACED = '\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{sc=Tibetan}';

// A Thai word averages about six characters; the related scripts borrow that figure.
const WORD = new RegExp(
  `[${CHINESE_JAPANESE}]|[${OTHER_UNSPACED}]{1,6}\\p{M}*|` +
    `[\\p{L}\\p{N}][^\\s${CHINESE_JAPANESE}${OTHER_UNSPACED}]*`,
  'gu',
);

function scanWords(text: string, most: number): { words: number; end: number } {
  let words = 0;
  WORD.lastIndex = 0;
  while (words < most && WORD.test(text)) words += 1;
  return { words, end: words < most ? text.length : WORD.lastIndex };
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
