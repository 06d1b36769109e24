import { toBase64 } from '@exodus/bytes/base64.js';
import { OCR_PAGES_PER_REQUEST, OCR_REQUEST_CHARS, type OcrPage } from '@gistling/shared';

export interface PageToRead {
  /** Names the page among the draft's held pages, wherever it is moved to. */
  key: string;
  number: number;
  mediaType: OcrPage['mediaType'];
  load(): Promise<Uint8Array>;
}

export interface Batch {
  keys: string[];
  pages: OcrPage[];
}

/** Two such requests side by side upload in about half a minute at 0.5 Mbit/s. */
const COMFORTABLE_CHARS = 1_000_000;

/** Loads pages only as they are about to be sent. One that no request can hold is passed over. */
export async function* ocrBatches(pages: readonly PageToRead[]): AsyncGenerator<Batch> {
  let batch: Batch = { keys: [], pages: [] };
  let chars = 0;
  for (const { key, mediaType, load } of pages) {
    const base64 = toBase64(await load());
    if (base64.length > OCR_REQUEST_CHARS) continue;
    const full =
      batch.pages.length === OCR_PAGES_PER_REQUEST || chars + base64.length > COMFORTABLE_CHARS;
    if (full && chars > 0) {
      yield batch;
      batch = { keys: [], pages: [] };
      chars = 0;
    }
    batch.keys.push(key);
    batch.pages.push({ mediaType, base64 });
    chars += base64.length;
  }
  if (chars > 0) yield batch;
}
