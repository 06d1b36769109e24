// Reads a PDF's embedded text on the device, and names the pages that need recognition.
import { MAX_FILE_BYTES, MAX_PAGES } from '@gistling/shared';
import { loadPdfEngine } from './engine/pdfJs';
import type { PdfPart, PdfReading, PdfReadOptions } from './pdfTypes';

export async function readPdf(
  bytes: Uint8Array,
  { signal, onProgress }: PdfReadOptions = {},
): Promise<PdfReading> {
  if (bytes.length > MAX_FILE_BYTES) return { refusal: 'too-large' };
  const task = (await loadPdfEngine()).open(bytes);
  try {
    const file = await task.promise.catch((error: Error) =>
      error.name === 'PasswordException' ? ('password' as const) : ('damaged' as const),
    );
    if (typeof file === 'string') return { refusal: file };
    if (file.numPages > MAX_PAGES) return { refusal: 'too-many-pages' };
    const parts: PdfPart[] = [];
    for (let page = 1; page <= file.numPages; page += 1) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      if (signal?.aborted) throw new Error('Reading the PDF was cancelled');
      const { items } = await (await file.getPage(page)).getTextContent();
      const text = items
        .map((item) => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
        .join('')
        .trim();
      const last = parts[parts.length - 1];
      if (!/\p{L}/u.test(text)) parts.push({ kind: 'unread', page });
      else if (last?.kind === 'text') last.text += `\n\n${text}`;
      else parts.push({ kind: 'text', text });
      onProgress?.({ done: page, total: file.numPages });
    }
    return { refusal: null, title: null, parts };
  } finally {
    await task.destroy();
  }
}
