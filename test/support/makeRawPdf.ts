// Builds a one-page PDF from drawing instructions, for tests of fonts and other scripts. The fonts
// hold no glyph shapes: reading text needs only their names, widths and Unicode maps.
import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';

interface FontSpec {
  name?: string;
  /** What the codes from "A" on are reported as. Without it, a code is reported as itself. */
  glyphs?: string[];
  /** By code, in thousandths of an em. The rest are 500. */
  widths?: Record<number, number>;
  /** Makes it a Japanese font that is read through this predefined CMap. */
  cmap?: string;
}

/** The text as a string of UTF-16 codes, for `Tj`. */
export const utf16 = (text: string) => `<${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;

/** A font with those glyphs, and the string that shows them in that order. */
export function glyphFont(glyphs: string[], name?: string) {
  const codes = Buffer.from(glyphs.map((_, index) => 65 + index));
  return { font: { name, glyphs }, shown: `<${codes.toString('hex')}>` };
}

/** `content` has the origin at the bottom left, and refers to the fonts by their keys. */
export async function makeRawPdf(content: string, fonts: Record<string, FontSpec> = { F: {} }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const stream = (text: string) => context.register(context.flateStream(text));

  function fontDict({ name = 'Plain', glyphs, widths = {}, cmap }: FontSpec) {
    const base = { Type: 'Font', BaseFont: name };
    const FontDescriptor = { Type: 'FontDescriptor', FontName: name, Flags: 32 };
    if (cmap) {
      const CIDSystemInfo = {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Japan1'),
        Supplement: 4,
      };
      const descendant = { ...base, Subtype: 'CIDFontType0', CIDSystemInfo, FontDescriptor };
      return { ...base, Subtype: 'Type0', Encoding: cmap, DescendantFonts: [descendant] };
    }
    const map = glyphs?.map((glyph, index) => `<${(65 + index).toString(16)}> ${utf16(glyph)}`);
    return {
      ...base,
      Subtype: 'TrueType',
      FontDescriptor,
      FirstChar: 0,
      LastChar: 255,
      Widths: Array.from({ length: 256 }, (_, code) => widths[code] ?? 500),
      ToUnicode: map && stream(`${map.length} beginbfchar ${map.join(' ')} endbfchar`),
    };
  }

  const Font = Object.fromEntries(
    Object.entries(fonts).map(([key, font]) => [
      key,
      context.register(context.obj(fontDict(font))),
    ]),
  );
  const { node } = pdf.addPage([595, 842]);
  node.set(PDFName.of('Resources'), context.obj({ Font }));
  node.set(PDFName.of('Contents'), stream(content));
  return pdf.save();
}
