// What the reader needs to know of each font on a page.
import type { PDFPageProxy } from 'pdfjs-dist';
import { namerFor, type GlyphNamer } from './symbolFonts';

export interface Font {
  id: string;
  /** pdf.js could not load it, and draws nothing with it. */
  isBroken: boolean;
  isVertical: boolean;
  /** Its glyphs are drawings of any scale, so its stated size may mean nothing. */
  isType3: boolean;
  /** A glyph's width times this is its advance at size 1. */
  unit: number;
  nameGlyph: GlyphNamer | null;
}

interface LoadedFont {
  name?: string;
  vertical?: boolean;
  isType3Font?: boolean;
  fontMatrix?: number[];
}

export async function loadFont(page: PDFPageProxy, id: string): Promise<Font> {
  const loaded = await new Promise<LoadedFont | string>((resolve) =>
    page.commonObjs.get(id, resolve),
  );
  const font = typeof loaded === 'string' ? {} : loaded;
  return {
    id,
    isBroken: font !== loaded,
    isVertical: !!font.vertical,
    isType3: !!font.isType3Font,
    unit: font.fontMatrix?.[0] ?? 0.001,
    nameGlyph: namerFor(font.name ?? ''),
  };
}
