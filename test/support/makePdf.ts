// Builds small PDFs for tests. Positions are in points from the top left corner of the page.
import { degrees, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

export interface Placed {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size?: number;
  bold?: boolean;
  /** Degrees anticlockwise. */
  turn?: number;
}

interface PageSpec {
  /** Set large at the top. */
  heading?: string;
  /** Wrapped to the page, with a blank line between paragraphs. About 550 words fit. */
  text?: string;
  placed?: Placed[];
  /** Fills the page: a PNG or JPEG, or `true` for a grey one. */
  picture?: Uint8Array | true;
  size?: [width: number, height: number];
}

interface PdfSpec {
  title?: string;
  /** Needed to open the file. */
  userPassword?: string;
  /** Alone, it only locks the file against copying. */
  ownerPassword?: string;
}

const A4: [number, number] = [595, 842];
const MARGIN = 72;
const GREY_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==',
  'base64',
);

/** A string stands for a page of that text. Text is limited to Western European letters. */
export async function makePdf(pages: (string | PageSpec)[], spec: PdfSpec = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regular = await pdf.embedFont(StandardFonts.Helvetica);
  const heavy = await pdf.embedFont(StandardFonts.HelveticaBold);

  for (const each of pages) {
    const content: PageSpec = typeof each === 'string' ? { text: each } : each;
    const { heading, text, placed = [], picture, size: [width, height] = A4 } = content;
    const page = pdf.addPage([width, height]);
    const draw = ({ text, x, y, size = 11, bold, turn = 0 }: Placed, maxWidth?: number) =>
      page.drawText(text, {
        x,
        y: height - y,
        size,
        font: bold ? heavy : regular,
        lineHeight: size * 1.3,
        rotate: degrees(turn),
        maxWidth,
      });

    if (picture) {
      const bytes = new Uint8Array(picture === true ? GREY_PNG : picture);
      const image = await (bytes[0] === 0xff ? pdf.embedJpg(bytes) : pdf.embedPng(bytes));
      page.drawImage(image, { x: 0, y: 0, width, height });
    }
    if (heading) draw({ text: heading, x: MARGIN, y: 100, size: 20, bold: true });
    if (text) draw({ text, x: MARGIN, y: 130 }, width - 2 * MARGIN);
    for (const piece of placed) draw(piece);
  }

  const { title, userPassword, ownerPassword = userPassword } = spec;
  if (title) pdf.setTitle(title);
  if (ownerPassword) pdf.encrypt({ userPassword, ownerPassword });
  return pdf.save();
}

/** Page N says "Fact N is written on this page." */
export function makeLongPdf(pages: number) {
  return makePdf(Array.from({ length: pages }, (_, i) => `Fact ${i + 1} is written on this page.`));
}

/** One page that holds nothing but a picture. */
export function makeScannedPdf(picture: Uint8Array | true = true) {
  return makePdf([{ picture }]);
}

export function makePasswordPdf() {
  return makePdf(['This text is locked away.'], { userPassword: 'secret' });
}
