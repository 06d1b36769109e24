// Turns the characters that fonts report into the ones that the author typed.

/** Control codes and private-use characters: glyphs whose meaning the file does not give. */
const UNNAMED = '\\x00-\\x1f\\x7f-\\x9f\\ue000-\\uf8ff\\ufffd-\\uffff';

// Latin, Hebrew and Arabic ligatures and letter shapes, vertical punctuation, and the radicals that
// fonts report in place of the identical Chinese characters. NFKC on the rest would flatten x².
const SHAPES = '\\u2f00-\\u2fd5\\ufb00-\\ufdf9\\ufe10-\\ufe19\\ufe30-\\ufe48\\ufe70-\\ufefc';
/** Includes the middle and bottom pieces of the Symbol font's tall brackets. */
const INVISIBLE = '\\u00ad\\u200b\\u200e\\u200f\\u202a-\\u202e\\ufeff\\u0640\\uf8e5-\\uf8fe';

const IRREGULAR = new RegExp(`[${UNNAMED}${SHAPES}${INVISIBLE}\\u2e80-\\u2ef3]`, 'g');
const IS_SHAPE = new RegExp(`[${SHAPES}]`);
const IS_INVISIBLE = new RegExp(`[${INVISIBLE}]`);
const IS_UNNAMED = new RegExp(`[${UNNAMED}]`);

function pairs(from: string, to: string): [string, string][] {
  return [...from].map((char, index) => [char, to.charAt(index)]);
}

/** A space stands for a code that is left out. */
function countedFrom(code: number, chars: string): [string, string][] {
  const codes = [...chars].map((_, index) => code + index);
  return pairs(String.fromCharCode(...codes), chars).filter(([, char]) => char !== ' ');
}

const KNOWN = new Map([
  // Office programs report the Symbol font's characters at U+F000 plus their code in that font.
  ...countedFrom(0xf021, '!∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙ ΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥'),
  ...countedFrom(0xf061, 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼'),
  ...countedFrom(0xf0a2, '′≤⁄∞     ↔←↑→↓°±″≥×∝∂•÷≠≡≈…'),
  ...countedFrom(0xf0c4, '⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒ →⟨   ∑'),
  ...countedFrom(0xf0f1, '⟩∫'),
  ...pairs('\uf020\uf8eb\uf8ee\uf8f1\uf8f6\uf8f9\uf8fc', ' ([{)]}'),
  // Radicals for which Unicode names no equivalent.
  ...pairs(
    '⺟⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻫⻬⻭⻮⻯⻰⻲⻳',
    '母民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟卤麦黄斉齐歯齿竜龙亀龟',
  ),
]);

/** TeX's bitmap fonts name no characters, but their codes follow TeX's T1 encoding. */
const TEX_LIGATURE = /[\x1b-\x1f](?=[a-z]{2})|(?<=[a-z]{2})[\x1b-\x1f]/g;
const TEX_LIGATURES = ['ff', 'fi', 'fl', 'ffi', 'ffl'];

function plainCharacter(char: string): string {
  const known = KNOWN.get(char);
  if (known) return known;
  if (IS_SHAPE.test(char)) return char.normalize('NFKC').replace(/^[ \u0640]/, '');
  if (IS_INVISIBLE.test(char)) return '';
  return IS_UNNAMED.test(char) ? '\ufffd' : char;
}

/** An unnamed glyph becomes U+FFFD: dropping it could turn "5 µg" into "5 g" with nothing to see. */
export function plainCharacters(text: string): string {
  if (text.search(IRREGULAR) < 0) return text;
  return text
    .replace(TEX_LIGATURE, (code) => TEX_LIGATURES[code.charCodeAt(0) - 0x1b] ?? code)
    .replace(IRREGULAR, plainCharacter);
}
