// Shorthand for tests of the PDF reader.
import { readPdf } from '../../apps/mobile/src/lib/pdf/readPdf';
import type { Placed } from './makePdf';

/** What the app reads from the file, with "[page N]" for a page that needs recognition. */
export async function pdfText(file: Uint8Array | Promise<Uint8Array>) {
  const reading = await readPdf(await file);
  if (reading.refusal !== null) throw new Error(`Refused: ${reading.refusal}`);
  return reading.parts
    .map((part) => (part.kind === 'text' ? part.text : `[page ${part.page}]`))
    .join('\n\n');
}

/** pdf.js reads ahead and leaves a damaged object's failure unhandled. Only Node stops at that. */
export function tolerateReadAhead() {
  process.on('unhandledRejection', (error: Error) => {
    if (!/Exception$|^FormatError$/.test(error?.name)) throw error;
  });
}

/** Lines set one under another. */
export function stacked(
  lines: string[],
  { x = 72, y = 200, size = 11, pitch = 1.3 } = {},
): Placed[] {
  return lines.map((text, index) => ({ text, x, y: y + index * pitch * size, size }));
}
