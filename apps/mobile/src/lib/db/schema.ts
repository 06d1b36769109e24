// The tables as the latest migration leaves them.
import {
  GROUNDINGS,
  SUMMARY_LENGTHS,
  type QuizSize,
  type RouteName,
  type SummarySection,
  type TextRange,
} from '@gistling/shared';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const SOURCE_TYPES = ['scan', 'pdf', 'image', 'file', 'url'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

/** One pass through a quiz. Every index refers to the stored order of questions and options. */
export interface QuizRound {
  questionOrder: number[];
  optionOrders: number[][];
  answers: (number | null)[];
  /** The place in `questionOrder` that is on screen; past the end once the result shows. */
  step: number;
}

/** What FSRS knows of how well a card is remembered. */
export interface CardMemory {
  stability: number;
  difficulty: number;
  reps: number;
  lapses: number;
  state: number;
}

const instant = () => integer({ mode: 'timestamp_ms' });
const flag = () => integer({ mode: 'boolean' }).notNull();
const json = <Value>() => text({ mode: 'json' }).$type<Value>();

/** What a draft hands on to the document it becomes. */
const origin = () => ({
  id: text().primaryKey(),
  title: text().notNull(),
  sourceType: text({ enum: SOURCE_TYPES }).notNull(),
  sourceUrl: text(),
  originalFilePath: text(),
  picturePaths: json<string[]>().notNull(),
});

const ofDocument = () => ({ id: text().primaryKey(), documentId: text().notNull() });

export const documents = sqliteTable('documents', {
  ...origin(),
  /** The stretches whose source was Markdown: a .md file, or recognised pages. */
  markdownRanges: json<TextRange[]>().notNull(),
  /** The pages of the original that the text lacks. */
  unreadPages: json<number[]>().notNull(),
  wordCount: integer().notNull(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
  text: text().notNull(),
});

export const summaries = sqliteTable('summaries', {
  ...ofDocument(),
  length: text({ enum: SUMMARY_LENGTHS }).notNull(),
  content: text().notNull(),
  sections: json<SummarySection[]>().notNull(),
  coveredWords: integer().notNull(),
  createdAt: instant().notNull(),
});

export const quizzes = sqliteTable('quizzes', {
  ...ofDocument(),
  questionCount: integer().$type<QuizSize>().notNull(),
  coveredWords: integer().notNull(),
  round: json<QuizRound>().notNull(),
  createdAt: instant().notNull(),
  position: integer().notNull(),
});

export const quizQuestions = sqliteTable('quiz_questions', {
  id: text().primaryKey(),
  quizId: text().notNull(),
  position: integer().notNull(),
  prompt: text().notNull(),
  options: json<string[]>().notNull(),
  correctIndex: integer().notNull(),
  explanation: text().notNull(),
  source: json<TextRange>().notNull(),
});

export const quizAttempts = sqliteTable('quiz_attempts', {
  id: text().primaryKey(),
  quizId: text().notNull(),
  answers: json<number[]>().notNull(),
  score: integer().notNull(),
  finishedAt: instant().notNull(),
});

export const decks = sqliteTable('decks', {
  documentId: text().primaryKey(),
  coveredWords: integer().notNull(),
});

export const flashcards = sqliteTable('flashcards', {
  ...ofDocument(),
  position: integer().notNull(),
  front: text().notNull(),
  back: text().notNull(),
  source: json<TextRange>(),
  aiGenerated: flag(),
  status: text({ enum: ['new', 'known', 'unknown'] }).notNull(),
  lastReviewedAt: instant(),
  dueAt: instant(),
  memory: json<CardMemory>(),
});

export const chatMessages = sqliteTable('chat_messages', {
  ...ofDocument(),
  position: integer().notNull(),
  role: text({ enum: ['user', 'assistant'] }).notNull(),
  content: text().notNull(),
  state: text({ enum: ['sending', 'done', 'failed'] }).notNull(),
  grounding: text({ enum: GROUNDINGS }),
  sources: json<TextRange[]>().notNull(),
  createdAt: instant().notNull(),
});

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  noticeSeen: flag(),
  privacyAccepted: flag(),
  installId: text().notNull(),
  isPremium: flag(),
  aiUsageDate: text().notNull(),
  aiUsageCount: integer().notNull(),
  librarySort: text({ enum: ['newest', 'title'] }).notNull(),
});

export const sentRequests = sqliteTable('sent_requests', {
  id: integer().primaryKey(),
  sentAt: instant().notNull(),
  route: text().$type<RouteName>().notNull(),
  /** Pages for recognition, one for a web address, otherwise words. */
  amount: integer().notNull(),
  outcome: text({ enum: ['sending', 'answered', 'failed', 'cancelled'] }).notNull(),
});

export const drafts = sqliteTable('drafts', {
  ...origin(),
  /** Recognised text by page, held back until the last page has been read. */
  heldPages: json<Record<string, string>>().notNull(),
  /** Numbers of the pages on which recognition found nothing. */
  blankPages: json<number[]>().notNull(),
});

export const draftSections = sqliteTable('draft_sections', {
  id: text().primaryKey(),
  draftId: text().notNull(),
  position: integer().notNull(),
  /** Set where the section only keeps the place of a PDF page that awaits recognition. */
  unreadPage: integer(),
  isMarkdown: flag(),
  wordCount: integer().notNull(),
  /** The white space between this section and the next. */
  gap: text().notNull(),
  text: text().notNull(),
});
