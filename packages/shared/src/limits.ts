// The numbers that the app and the relay must agree on.

export const REQUEST_TIMEOUT_MS = 60_000;
export const FREE_ACTIONS_PER_DAY = 10;

/** How many of a document's words a summary, quiz or deck draws on. */
export const PLAN_WORDS = { free: 15_000, premium: 60_000 } as const;
export const CHUNK_WORDS = 3_000;
/**
 * Bounds a request in characters too, since a "word" can be any length. No language averages this.
 */
export const MAX_CHARS_PER_WORD = 16;

export const SUMMARY_LENGTHS = ['short', 'medium', 'long'] as const;
export type SummaryLength = (typeof SUMMARY_LENGTHS)[number];

const SUMMARY_SIZES: Record<SummaryLength, { share: number; cap: number }> = {
  short: { share: 0.1, cap: 150 },
  medium: { share: 0.2, cap: 400 },
  long: { share: 0.35, cap: 900 },
};

/** The most words a summary of that length may have. */
export function summaryWordLimit(length: SummaryLength, textWords: number): number {
  const { share, cap } = SUMMARY_SIZES[length];
  return Math.min(cap, Math.ceil(textWords * share));
}

export const QUIZ_SIZES = [5, 10, 15] as const;
export type QuizSize = (typeof QUIZ_SIZES)[number];

/** Ten cards up to 1,500 words, then one more for every 150 words, up to thirty. */
export function deckSize(textWords: number): number {
  return Math.min(30, Math.max(10, Math.round(textWords / 150)));
}

export const CHAT_QUESTION_CHARS = 1_000;
export const CHAT_ANSWER_CHARS = 8_000;
export const CHAT_HISTORY_MESSAGES = 6;
export const CHAT_WORDS = 3_000;

export const MAX_TITLE_CHARS = 120;
export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_PAGES = 50;
export const MIN_WEB_PAGE_WORDS = 50;
export const MAX_URL_CHARS = 2_048;

export const OCR_PAGES_PER_REQUEST = 5;
/** All pages of one request together, as base64. */
export const OCR_REQUEST_CHARS = 10 * 1024 * 1024;

/** The longest that the relay keeps a counter for an install id or a network address. */
export const COUNTER_LIFETIME_HOURS = 24;
