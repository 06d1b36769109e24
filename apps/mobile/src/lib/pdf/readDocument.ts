// Opens a PDF, or refuses it, and reads it page by page.
import { MAX_PAGES } from '@gistling/shared';
import { composeReading } from './composeReading';
import { loadPdfEngine } from './engine/pdfJs';
import type { TextPage } from './geometry';
import type { PdfReading, PdfReadOptions, PdfRefusal } from './pdfTypes';
import { readPage } from './readPage';

const SLICE_MS = 30;

/** pdf.js shares the screen's thread. A timer can cost a frame, so quick pages share one. */
function createPause(signal?: AbortSignal): () => Promise<void> {
  let resumed = Date.now();
  return async () => {
    if (Math.abs(Date.now() - resumed) >= SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      resumed = Date.now();
    }
    if (signal?.aborted)
      throw Object.assign(new Error('Reading the PDF was cancelled'), { name: 'AbortError' });
  };
}

const refusalFor = (error: Error): PdfRefusal =>
  error.name === 'PasswordException' ? 'password' : 'damaged';

const isFromPdfJs = (error: unknown) => /Exception$/.test((error as Error).name);

const isCutShort = (bytes: Uint8Array) =>
  !String.fromCharCode(...bytes.subarray(-2048)).includes('%%EOF');

export async function readDocument(
  bytes: Uint8Array,
  { signal, onProgress }: PdfReadOptions,
): Promise<PdfReading> {
  const pause = createPause(signal);
  const engine = await loadPdfEngine();
  await pause();
  const task = engine.open(bytes);
  try {
    const file = await task.promise.catch(refusalFor);
    if (typeof file === 'string') return { refusal: file };
    const total = file.numPages;
    if (total > MAX_PAGES) return { refusal: 'too-many-pages' };

    const pages: (TextPage | null)[] = [];
    let broken = 0;
    for (let done = 1; done <= total; done += 1) {
      try {
        const page = await file.getPage(done);
        pages.push(await readPage(page).finally(() => page.cleanup()));
      } catch (error) {
        if (!isFromPdfJs(error)) throw error;
        // Recognition may still read it, and if not, the learner is told which page is missing.
        pages.push(null);
        broken += 1;
      }
      onProgress?.({ done, total });
      await pause();
    }
    // The lost pages of an unfinished download look blank.
    const hasLostPages = pages.some((page) => page?.lines.length === 0) && isCutShort(bytes);
    if (broken === total || hasLostPages) return { refusal: 'damaged' };

    const metadata = await file.getMetadata().catch(() => null);
    return await composeReading(pages, (metadata?.info as { Title?: unknown })?.Title, pause);
  } finally {
    await task.destroy();
  }
}
