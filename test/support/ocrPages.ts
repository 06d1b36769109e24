// Pages that carry their text behind a real file's first bytes, for a mock to "recognise".
import type { OcrPage } from '@gistling/shared';

const MARKS = { 'image/jpeg': '\xff\xd8\xff', 'application/pdf': '%PDF-1.7\n' };

function pageSaying(mediaType: OcrPage['mediaType'], text: string): OcrPage {
  const bytes = Buffer.concat([Buffer.from(MARKS[mediaType], 'latin1'), Buffer.from(text)]);
  return { mediaType, base64: bytes.toString('base64') };
}

export const jpegSaying = (text: string) => pageSaying('image/jpeg', text);
export const pdfSaying = (text: string) => pageSaying('application/pdf', text);

export const textOfPage = ({ mediaType, base64 }: OcrPage) =>
  Buffer.from(base64, 'base64').toString('utf8', MARKS[mediaType].length);
