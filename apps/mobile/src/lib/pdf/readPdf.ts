// Reads a PDF's embedded text on the device, and names the pages that need recognition.
import { MAX_FILE_BYTES } from '@gistling/shared';
import type { PdfReading, PdfReadOptions } from './pdfTypes';

/** Leaves `bytes` usable, and rejects when the signal aborts. */
export async function readPdf(
  bytes: Uint8Array,
  options: PdfReadOptions = {},
): Promise<PdfReading> {
  if (bytes.length > MAX_FILE_BYTES) return { refusal: 'too-large' };
  const { readDocument } = await import('./readDocument');
  return readDocument(bytes, options);
}
