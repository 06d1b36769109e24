// Symbol fonts often name no characters, and pdf.js then reports a glyph's code as if it were text:
// ≠ comes out as "6=", an arrow as "à". The font's name tells which table the codes follow.
import { ARROW_TAIL, STROKE, UNKNOWN } from '../lines/characters';

/** Each string lists the characters from that code on. A space leaves a code out. */
function table(rows: Record<number, string>): Map<number, string> {
  const entries = Object.entries(rows).flatMap(([first, chars]) =>
    [...chars].map((char, index) => [Number(first) + index, char] as const),
  );
  return new Map(entries.filter(([, char]) => char !== ' '));
}

const TEX_TABLES: [name: RegExp, Map<number, string>][] = [
  [
    /CMB?SY|MathSymbols|[tp]xb?sys?$/i,
    table({
      0x00: '−·×∗÷⋄±∓⊕⊖⊗⊘⊙◯∘•≍≡⊆⊇≤≥⪯⪰∼≈⊂⊃≪≫≺≻ →↑↓↔↗↘≃⇐⇒⇑⇓⇔↖↙∝',
      0x30: `′∞∈∋△▽${STROKE}${ARROW_TAIL}∀∃¬∅ℜℑ⊤⊥ℵ`,
      0x5b: '∪∩⊎∧∨⊢⊣⌊⌋⌈⌉{}⟨⟩|‖↕⇕\\≀√⨿∇∫⊔⊓⊑⊒',
    }),
  ],
  [
    /CMMI|MathItalic/i,
    table({
      0x00: 'ΓΔΘΛΞΠΣΥΦΨΩαβγδϵζηθικλμνξπρστυϕχ ωεϑϖϱςφ',
      0x3a: '.,</>⋆∂',
      0x60: 'ℓ',
      0x7e: '\u20d7',
    }),
  ],
  [
    /CMEX|MathExtension|[tp]xexs?$/i,
    table({
      0x00: '()[]⌊⌋⌈⌉{}⟨⟩∣∥/\\()()[]⌊⌋⌈⌉{}⟨⟩/\\()[]⌊⌋⌈⌉{}⟨⟩/\\/\\⎛⎞⎡⎤⎣⎦⎢⎥⎧⎫⎩⎭⎨⎬⎪⎪⎝⎠⎜⎟⟨⟩⨆⨆∮∮⨀⨀⨁⨁⨂⨂',
      0x50: '∑∏∫⋃⋂⨄⋀⋁∑∏∫⋃⋂⨄⋀⋁∐∐ˆˆˆ˜˜˜[]⌊⌋⌈⌉{}√√√√√⎪⎪⎪↑↓︷︷︸︸',
    }),
  ],
  [
    /MSAM/i,
    table({ 0x03: '□■', 0x26: '≳', 0x2c: '≜ ≲', 0x36: '⩽', 0x3e: '⩾', 0x49: '▶', 0x58: '✓' }),
  ],
  [/MSBM/i, table({ 0x28: '⊊⊋⊈⊉∦∤', 0x3f: '∅∄  ℂ    ℍ     ℕ ℙℚℝ       ℤ' })],
];

const WINGDINGS = table({ 0x4a: '☺ ☹', 0xdf: '←→↑↓↖↗↙↘←→↑↓↖↗↙↘⇐⇒⇑⇓⇔⇕', 0xfb: '✗✓☒☑' });
const SYMBOL = table({
  0x21: '!∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥',
  0x61: 'αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼',
  0xa2: '′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…',
  0xc4: '⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊⟨®©™∑⎛⎜⎝⎡⎢⎣⎧⎨⎩⎪ ⟩∫∫⎪⎪⎞⎟⎠⎤⎥⎦⎫⎬⎭',
});

/** Gives what a glyph shows, from its code in the font and the text that pdf.js reports for it. */
export type GlyphNamer = (code: number, reported: string) => string;

/** Office programs report the glyphs of a symbol font at U+F000 plus their code. */
function officeNamer(chars: Map<number, string>, isCode: RegExp): GlyphNamer {
  return (_, reported) => {
    if (!isCode.test(reported)) return reported;
    const code = reported.charCodeAt(0) % 256;
    return code === 0x20 ? ' ' : (chars.get(code) ?? UNKNOWN);
  };
}

/** Null for an ordinary font. */
export function namerFor(fontName: string): GlyphNamer | null {
  const tex = TEX_TABLES.find(([name]) => name.test(fontName))?.[1];
  if (tex)
    return (code, reported) => (reported.charCodeAt(0) === code && tex.get(code)) || reported;
  if (/symbol/i.test(fontName)) return officeNamer(SYMBOL, /^[\uf020-\uf0ff]$/);
  if (!/w(?:ing|eb)dings/i.test(fontName)) return null;
  const isFirstSet = /wingdings(?!\W?\d)/i.test(fontName);
  return officeNamer(isFirstSet ? WINGDINGS : new Map(), /^[ -\xff\uf020-\uf0ff]$/);
}
