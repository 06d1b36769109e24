import { describe, expect, it } from 'vitest';
import { glyphFont, makeRawPdf, utf16 } from '../../../../../../test/support/makeRawPdf';
import { pdfText } from '../../../../../../test/support/pdfText';

/** Starts at (100, 500) in 10-point type, in which every glyph is 5 points wide. */
const read = (text: string, fonts?, shapes = '') =>
  pdfText(makeRawPdf(`${shapes} BT /F 10 Tf 100 500 Td ${text} ET`, fonts));

function readGlyphs(glyphs: string[], fontName?: string) {
  const { font, shown } = glyphFont(glyphs, fontName);
  return read(`${shown} Tj`, { F: font });
}

const shifted = (text: string, rise: number) => `/F 7 Tf ${rise} Ts (${text}) Tj /F 10 Tf 0 Ts`;
const at = (x: number, y: number, text: string) => `1 0 0 1 ${x} ${y} Tm ${text} Tj`;

describe('raised and lowered characters', () => {
  it.each([
    [`(4 x 10) Tj ${shifted('9', 4)} (/L) Tj`, '4 x 10⁹/L'],
    [`(H) Tj ${shifted('2', -2)} (O in tube B2) Tj`, 'H₂O in tube B2'],
    [`(SO) Tj ${shifted('4', -2)} ${shifted('2-', 4)} ( ions) Tj`, 'SO₄²⁻ ions'],
    [`${shifted('14', 4)} (C decays) Tj`, '¹⁴C decays'],
    [`(10) Tj ${shifted('0.5', 4)}`, '10^(0.5)'],
    [`(the 2) Tj ${shifted('nd', 4)} ( law) Tj`, 'the 2nd law'],
    ['(10) Tj 4 Ts (6) Tj', '10⁶'],
    [`(page ) Tj ${shifted('12', 0)} ( says) Tj`, 'page 12 says'],
  ])('%s', async (content, text) => {
    expect(await read(content)).toBe(text);
  });
});

describe('bars', () => {
  it('writes a stacked fraction on the line', async () => {
    const content = `(y =) Tj ${at(130, 507, '(1)')} ${at(120, 493, '(x + 2)')}`;
    expect(await read(content, undefined, '120 502.4 25 0.4 re f')).toBe('y = 1/(x + 2)');
  });

  it('keeps a whole number apart from its fraction', async () => {
    const content = `(take 2) Tj /F 7 Tf ${at(131, 504, '(1)')} ${at(131, 496.5, '(2)')}`;
    expect(await read(content, undefined, '131 502.4 3.5 0.4 re f')).toBe('take 2 1/2');
  });

  it('keeps an overline', async () => {
    expect(await read('(A is closed) Tj', undefined, '100 508 5 0.4 re f')).toBe(
      'A\u0305 is closed',
    );
  });

  it('takes no underlined heading for a fraction', async () => {
    expect(
      await read(`(Summary) Tj ${at(105, 488, '(Rocks)')}`, undefined, '100 498 35 0.4 re f'),
    ).not.toContain('/');
  });
});

describe('characters', () => {
  it('unfolds ligatures and nothing else', async () => {
    expect(await readGlyphs([...'eﬃcient ﬂow of 5 µg, ½ x²'])).toBe('efficient flow of 5 µg, ½ x²');
  });

  it('keeps a hyphen that the font reports as a soft one', async () => {
    expect(await readGlyphs([...'take 5\u00ad10 drops'])).toBe('take 5-10 drops');
  });

  it('marks a glyph that the file does not name', async () => {
    expect(await readGlyphs([...'the usual daily dose is 5 \ue123g'])).toBe(
      'the usual daily dose is 5 \ufffdg',
    );
  });

  it('reads symbol fonts by their own tables', async () => {
    expect(await readGlyphs(['\uf0b3', '\uf06d'], 'SymbolMT')).toBe('≥μ');
    expect(await readGlyphs(['\uf0e1'], 'Wingdings-Regular')).toBe('↑');
    const fonts = { F: {}, S: { name: 'CMSY10', widths: { 0x36: 0 } } };
    expect(await read('(a ) Tj /S 10 Tf (6) Tj /F 10 Tf (= b) Tj', fonts)).toBe('a ≠ b');
  });

  it('puts an accent on the letter that it is printed over', async () => {
    const { font } = glyphFont([...'f¨ur']);
    expect(await read('[(AB) 500 (CD)] TJ', { F: font })).toBe('für');
  });

  it('reads text once that is printed twice to look bold', async () => {
    expect(await read(`(Dose 10) Tj ${at(100.3, 500, '(Dose 10)')}`)).toBe('Dose 10');
  });

  it('tells spaces from kerning and letter spacing', async () => {
    expect(await read('[(W) 80 (ater) -250 (cycle )] TJ 2 Tc (NOTES) Tj')).toBe(
      'Water cycle NOTES',
    );
  });
});

describe('other scripts', () => {
  it.each([
    ['across', 'UniJIS-UCS2-H', '0 -15 Td'],
    ['downwards', 'UniJIS-UCS2-V', '-15 0 Td'],
  ])('reads Japanese %s through the bundled character maps', async (_, cmap, nextLine) => {
    const lines = ['すべての生物は細胞から', 'できていて、細胞は分裂', 'して増える。'];
    const content = lines.map((line) => `${utf16(line)} Tj ${nextLine}`).join(' ');
    expect(await read(content, { F: { cmap } })).toBe(lines.join(''));
  });

  it('reads characters stacked in columns from the right', async () => {
    const text = 'すべての生物は細胞からできていて細胞は分裂して増える';
    const content = [...text].map((char, i) =>
      at(300 - 14 * Math.floor(i / 10), 500 - 10 * (i % 10), utf16(char)),
    );
    expect(await read(content.join(' '), { F: { cmap: 'UniJIS-UCS2-H' } })).toBe(text);
  });

  it('gives Chinese characters for the radicals that stand in for them', async () => {
    expect(await readGlyphs([...'\u2f08体\u2ed3\u2f24。'])).toBe('人体长大。');
  });

  it('reads Arabic from the right, but not its ligatures, numbers or Latin words', async () => {
    const fromLeft = [...'1665 ماع (Cell) ل', 'لا', 'خ'];
    expect(await readGlyphs(fromLeft)).toBe('خلال (Cell) عام 1665');
  });

  it('gives plain letters for Arabic letter shapes', async () => {
    expect(await readGlyphs(['\ufee1', '\ufefc', '\ufeb3'])).toBe('سلام');
  });
});
