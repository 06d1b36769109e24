import type { Progress } from '@gistling/shared';

/** A PDF in reading order: stretches of embedded text, and pages that need recognition. */
export type PdfPart = { kind: 'text'; text: string } | { kind: 'unread'; page: number };

export type PdfRefusal = 'password' | 'damaged' | 'too-large' | 'too-many-pages';

export type PdfReading =
  { refusal: PdfRefusal } | { refusal: null; title: string | null; parts: PdfPart[] };

export interface PdfReadOptions {
  signal?: AbortSignal;
  onProgress?: (pages: Progress) => void;
}

/** Gives one page, counted from 1, as a PDF that holds nothing of the other pages. */
export type PageCutter = (page: number) => Promise<Uint8Array>;
