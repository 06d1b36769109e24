// Turns text in any script into the terms that a question and a passage are compared by.

const IDEOGRAPHIC = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}ー';
const UNSPACED_ALPHABETS = '\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}\\p{sc=Tibetan}';
const IS_IDEOGRAPHIC = new RegExp(`[${IDEOGRAPHIC}]`, 'u');
const IS_UNSPACED = new RegExp(`[${IDEOGRAPHIC}${UNSPACED_ALPHABETS}]`, 'u');
const IS_WORD_CHARACTER = /[\p{L}\p{N}\p{M}\u00ad]/u;

// The kinds of character. An unspaced kind's value is also the length of its n-grams.
const SPACED = 1;
const PAIRED = 2;
const TRIPLED = 3;
const SEPARATOR = 4;

/** Filled as characters are met: a look-up is far quicker than a Unicode property test. */
const knownKinds = new Uint8Array(0x20000);

function kindOf(codePoint: number): number {
  const known = knownKinds[codePoint];
  if (known) return known;
  const character = String.fromCodePoint(codePoint);
  let kind = SPACED;
  if (!IS_WORD_CHARACTER.test(character)) kind = SEPARATOR;
  else if (IS_IDEOGRAPHIC.test(character)) kind = PAIRED;
  else if (IS_UNSPACED.test(character)) kind = TRIPLED;
  knownKinds[codePoint] = kind;
  return kind;
}

export const isUnspaced = (term: string): boolean => IS_UNSPACED.test(term);
export const isIdeographic = (term: string): boolean => IS_IDEOGRAPHIC.test(term);

function visitGrams(run: string, size: number, visit: (token: string) => void): void {
  for (let at = 0; at === 0 || at + size <= run.length; at += 1) visit(run.slice(at, at + size));
}

/** Visits each word as it is written; in a script without spaces, each overlapping n-gram. */
export function forEachToken(text: string, visit: (token: string) => void): void {
  let runStart = 0;
  let runKind = SEPARATOR;
  for (let at = 0; at <= text.length;) {
    const codePoint = at < text.length ? text.codePointAt(at)! : 0;
    const kind = kindOf(codePoint);
    if (kind !== runKind) {
      if (runKind === SPACED) visit(text.slice(runStart, at));
      else if (runKind !== SEPARATOR) visitGrams(text.slice(runStart, at), runKind, visit);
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

export function termsOf(text: string): string[] {
  const tokens: string[] = [];
  forEachToken(text, (token) => tokens.push(token));
  return fold(tokens.join('\n')).split('\n').filter(Boolean);
}
