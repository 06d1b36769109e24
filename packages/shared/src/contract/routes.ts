// The relay's routes: what each accepts and answers. Both sides parse with these schemas.
import { z } from 'zod';
import {
  CHAT_ANSWER_CHARS,
  CHAT_HISTORY_MESSAGES,
  CHAT_QUESTION_CHARS,
  CHAT_WORDS,
  CHUNK_WORDS,
  MAX_CHARS_PER_WORD,
  MAX_URL_CHARS,
  OCR_PAGES_PER_REQUEST,
  OCR_REQUEST_CHARS,
  PLAN_WORDS,
  QUIZ_SIZES,
  SUMMARY_LENGTHS,
} from '../limits';
import type { Chunk } from '../text/chunks';
import { countWords } from '../text/words';
import {
  cardSchema,
  GROUNDINGS,
  offsetSchema,
  questionSchema,
  rangeSchema,
  summarySectionSchema,
  validItems,
} from './items';

export const MAX_CHUNKS = 300;
export const MAX_COVERED_RANGES = 1_000;

function faultOf(chunks: Chunk[], wordLimit: number): string | null {
  let words = 0;
  let chars = 0;
  let reached = 0;
  for (const { start, text } of chunks) {
    if (start < reached) return 'The parts of the text are out of order.';
    const chunkWords = countWords(text);
    words += chunkWords;
    chars += text.length;
    reached = start + text.length;
    if (chunkWords > CHUNK_WORDS || words > wordLimit || chars > wordLimit * MAX_CHARS_PER_WORD) {
      return 'This text is too long to send.';
    }
  }
  return words === 0 ? 'This text has no words to work from.' : null;
}

const chunksUpTo = (wordLimit: number): z.ZodType<Chunk[]> =>
  z
    .array(z.strictObject({ start: offsetSchema, text: z.string().min(1) }))
    .max(MAX_CHUNKS)
    .superRefine((chunks, context) => {
      const message = faultOf(chunks, wordLimit);
      if (message) context.addIssue({ code: 'custom', message });
    });

const wholeText = chunksUpTo(PLAN_WORDS.premium);

const chatTurnSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  content: z.string().trim().min(1).max(CHAT_ANSWER_CHARS),
});
export type ChatTurn = z.infer<typeof chatTurnSchema>;

const ocrPageSchema = z.strictObject({
  mediaType: z.enum(['image/jpeg', 'application/pdf']),
  base64: z.string().min(1),
});
export type OcrPage = z.infer<typeof ocrPageSchema>;

export const ROUTES = {
  summary: {
    path: '/ai/summary',
    request: z.strictObject({ chunks: wholeText, length: z.enum(SUMMARY_LENGTHS) }),
    result: z.object({ sections: z.array(summarySectionSchema).min(1) }),
  },
  quiz: {
    path: '/ai/quiz',
    request: z.strictObject({ chunks: wholeText, count: z.literal(QUIZ_SIZES) }),
    result: z.object({ questions: validItems(questionSchema) }),
  },
  cards: {
    path: '/ai/cards',
    request: z.strictObject({
      chunks: wholeText,
      /** Where the deck's present cards come from: positions only, never their wording. */
      covered: z.array(rangeSchema).max(MAX_COVERED_RANGES).default([]),
    }),
    result: z.object({ cards: validItems(cardSchema) }),
  },
  chat: {
    path: '/ai/chat',
    request: z.strictObject({
      chunks: chunksUpTo(CHAT_WORDS),
      history: z.array(chatTurnSchema).max(CHAT_HISTORY_MESSAGES).default([]),
      question: z.string().trim().min(1).max(CHAT_QUESTION_CHARS),
    }),
    result: z.object({
      /** Markdown. */
      answer: z.string().trim().min(1).max(CHAT_ANSWER_CHARS),
      grounding: z.enum(GROUNDINGS),
      sources: validItems(rangeSchema),
    }),
  },
  ocr: {
    path: '/ocr',
    request: z.strictObject({
      pages: z
        .array(ocrPageSchema)
        .min(1)
        .max(OCR_PAGES_PER_REQUEST)
        .refine(
          (pages) => pages.reduce((sum, page) => sum + page.base64.length, 0) <= OCR_REQUEST_CHARS,
          'These pages are too large to send.',
        ),
    }),
    /** Markdown for each page sent, in order; an empty string where nothing was readable. */
    result: z.object({ text: z.string(), pages: z.array(z.string()) }),
  },
  fetchUrl: {
    path: '/fetch-url',
    request: z.strictObject({ url: z.string().min(1).max(MAX_URL_CHARS) }),
    /** Plain text, with a blank line between paragraphs. */
    result: z.object({ title: z.string(), text: z.string() }),
  },
} as const;

export type RouteName = keyof typeof ROUTES;
export type RequestOf<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['request']>;
export type ResultOf<Name extends RouteName> = z.infer<(typeof ROUTES)[Name]['result']>;
