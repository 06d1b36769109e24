// Turns the characters that fonts report into the ones that the author typed.

/** Stands for a glyph that the file does not name. Dropping it could turn "5 µg" into "5 g". */
export const UNKNOWN = '\ufffd';
/** TeX prints this over a sign to negate it. */
export const STROKE = '\u0338';
/** TeX prints this over → to make ↦. */
export const ARROW_TAIL = '\u20d2';

/** Control codes and private-use characters. */
const UNNAMED = '\\x00-\\x1f\\x7f-\\x9f\\ue000-\\uf8ff\\ufffe\\uffff';
// Latin, Hebrew and Arabic ligatures and letter shapes, vertical punctuation, and the radicals that
// fonts report in place of the identical Chinese characters. NFKC on the rest would flatten x².
const SHAPES = '\\u2f00-\\u2fd5\\ufb00-\\ufdf9\\ufe10-\\ufe19\\ufe30-\\ufe48\\ufe70-\\ufefc';
/** Includes the pieces of braces under a formula, and all but the top piece of a tall bracket. */
const INVISIBLE =
  '\\u200b\\u200e\\u200f\\u202a-\\u202e\\ufeff\\u0640\\u239b-\\u23ad\\uf8e5-\\uf8fe\\ufe37\\ufe38';

const IRREGULAR = new RegExp(
  `[${UNNAMED}${SHAPES}${INVISIBLE}\\u00ad\\u2010\\u2011\\u2e80-\\u2ef3ƟƩƞƫ]`,
  'g',
);
const IS_SHAPE = new RegExp(`[${SHAPES}]`);
const IS_INVISIBLE = new RegExp(`[${INVISIBLE}]`);
const IS_UNNAMED = new RegExp(`[${UNNAMED}]`);

function pairs(from: string, to: string): [string, string][] {
  return [...from].map((char, index) => [char, to.charAt(index)]);
}

const KNOWN = new Map([
  // A "soft" hyphen that has been drawn is a hyphen like any other.
  ...pairs('\u00ad\u2010\u2011', '---'),
  ...pairs(
    '\uf8eb\uf8ee\uf8f1\uf8f6\uf8f9\uf8fc⎛⎡⎧⎞⎤⎫︐︓︔︕︖︙︵︶',
    '([{)]}([{)]}，：；！？…（）',
  ),
  // Radicals for which Unicode names no equivalent.
  ...pairs(
    '⺟⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻫⻬⻭⻮⻯⻰⻲⻳',
    '母民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟卤麦黄斉齐歯齿竜龙亀龟',
  ),
]);

/** Ligatures as TeX's fonts and Calibri report them. They count as such only within a word. */
const LIGATURES: Record<string, string> = {
  '\x0b': 'ff',
  '\x0c': 'fi',
  '\x0d': 'fl',
  '\x0e': 'ffi',
  '\x0f': 'ffl',
  '\x1b': 'ff',
  '\x1c': 'fi',
  '\x1d': 'fl',
  '\x1e': 'ffi',
  '\x1f': 'ffl',
  Ɵ: 'ti',
  Ʃ: 'tt',
  ƞ: 'tf',
  ƫ: 'tti',
};
const LIGATURE_IN_WORD = new RegExp(
  `[${Object.keys(LIGATURES).join('')}](?:(?=[a-z]{2})|(?<=[a-z][^])(?=[a-z])|(?<=[a-z][\\x0b\\x1b]))`,
  'g',
);

export function plainCharacters(text: string): string {
  if (text.search(IRREGULAR) < 0) return text;
  return text
    .replace(LIGATURE_IN_WORD, (code) => LIGATURES[code] ?? code)
    .replace(/-\u00ad\u2010/g, '-')
    .replace(IRREGULAR, plainCharacter);
}

function plainCharacter(char: string): string {
  const known = KNOWN.get(char);
  if (known) return known;
  if (IS_INVISIBLE.test(char)) return '';
  if (IS_SHAPE.test(char)) return char.normalize('NFKC').replace(/^[ \u0640]/, '');
  // Adobe keeps old-style digits and small capitals at U+F700 plus their ASCII code.
  if (/[\uf730-\uf739\uf761-\uf77a]/.test(char))
    return String.fromCharCode(char.charCodeAt(0) - 0xf700);
  if (char === '\r' || char === '\n') return ' ';
  return IS_UNNAMED.test(char) ? UNKNOWN : char;
}
