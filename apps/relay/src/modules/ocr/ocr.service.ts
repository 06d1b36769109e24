// Recognises a request's pages side by side, and leaves only their text.
import {
  countWords,
  plainFormulas,
  type OcrPage,
  type RequestOf,
  type ResultOf,
} from '@gistling/shared';
import { RelayError } from '../../RelayError';
import type { Job } from '../../services/job';

/** PDF readers look for the file's mark in its first 1,024 bytes. */
const HEAD_BASE64_CHARS = 1_376;
const JPEG_MARK = '\xff\xd8\xff';
const PDF_MARK = '%PDF-';

const IMAGE_PLACEHOLDER = /!\[[^[\]\n]{0,300}\]\([^()\s]{0,300}\) ?/g;

function isWhatItClaims({ mediaType, base64 }: OcrPage): boolean {
  if (/[^A-Za-z0-9+/=]|=(?!=?$)/.test(base64)) return false;
  const head = Buffer.from(base64.slice(0, HEAD_BASE64_CHARS), 'base64').toString('latin1');
  // A PDF dressed as a picture would escape the limit of one billed page.
  return head.includes(PDF_MARK)
    ? mediaType === 'application/pdf'
    : mediaType === 'image/jpeg' && head.startsWith(JPEG_MARK);
}

function cleanPage(markdown: string): string {
  const text = plainFormulas(markdown.replace(IMAGE_PLACEHOLDER, ''))
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
  return countWords(text) === 0 ? '' : text;
}

export async function recognisePages(
  request: RequestOf<'ocr'>,
  { model, signal, onProgress }: Job,
): Promise<ResultOf<'ocr'>> {
  if (!request.pages.every(isWhatItClaims)) {
    throw new RelayError(400, 'bad-page', 'One of the pages is not a photo or a PDF.');
  }
  const total = request.pages.length;
  let done = 0;
  const pages = await Promise.all(
    request.pages.map(async (page) => {
      const markdown = await model.recognise(page, signal);
      done += 1;
      onProgress({ done, total });
      return cleanPage(markdown);
    }),
  );
  return { text: pages.filter(Boolean).join('\n\n'), pages };
}
