// Turns text in any script into the terms that a question and a passage are compared by.

const IDEOGRAPHIC = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー';
const UNSPACED_ALPHABETS = '\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{sc=Tibetan}';
const IS_IDEOGRAPHIC = new RegExp(`[${IDEOGRAPHIC}]`, 'u');
const IS_UNSPACED = new RegExp(`[${IDEOGRAPHIC}${UNSPACED_ALPHABETS}]`, 'u');
const IS_WORD_CHARACTER = /[\p{L}\p{N}\p{M}\u00ad]/u;

// The kinds of character.
const SPACED = 1;
const IDEOGRAPH = 2;
const UNSPACED_LETTER = 3;
const SEPARATOR = 4;

/** Filled as characters are met: a look-up is far quicker than a Unicode property test. */
const knownKinds = new Uint8Array(0x20000);

function kindOf(codePoint: number): number {
  const known = knownKinds[codePoint];
  if (known) return known;
  const character = String.fromCodePoint(codePoint);
  let kind = SPACED;
  if (!IS_WORD_CHARACTER.test(character)) kind = SEPARATOR;
  else if (IS_IDEOGRAPHIC.test(character)) kind = IDEOGRAPH;
  else if (IS_UNSPACED.test(character)) kind = UNSPACED_LETTER;
  knownKinds[codePoint] = kind;
  return kind;
}

export const isUnspaced = (term: string): boolean => IS_UNSPACED.test(term);
export const isIdeographic = (term: string): boolean => IS_IDEOGRAPHIC.test(term);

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
  let runKind = SEPARATOR;
  for (let at = 0; at <= text.length;) {
    const codePoint = at < text.length ? text.codePointAt(at)! : 0;
    const kind = kindOf(codePoint);
    if (kind !== runKind) {
      if (runKind === UNSPACED_LETTER) gramsOf(text.slice(runStart, at), 3).forEach(visit);
      else if (runKind !== SEPARATOR) visit(text.slice(runStart, at));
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
