// The phone has no canvas to draw a page on, so a page goes to recognition as a PDF of its own.
import type { PageCutter } from './pdfTypes';

/** Rejects if the file's pages cannot be taken apart. */
export async function openPageCutter(bytes: Uint8Array): Promise<PageCutter> {
  const { openSource, cutPage } = await import('./cutting/cutPage');
  const source = await openSource(bytes);
  return (page) => cutPage(source, page);
}
