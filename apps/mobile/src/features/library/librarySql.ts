import { and, count, desc, eq, lte, sql as raw, type SQL } from 'drizzle-orm';
import type { Sql } from '../../lib/db/database';
import { documents, flashcards, type SourceType } from '../../lib/db/schema';

export interface LibraryEntry {
  id: string;
  title: string;
  sourceType: SourceType;
  wordCount: number;
  createdAt: Date;
  cards: number;
  known: number;
  notKnown: number;
  due: number;
}

/** Every document, newest first, without its text. */
export function readLibrary(sql: Sql, dueBy: Date): Promise<LibraryEntry[]> {
  const { id, title, sourceType, wordCount, createdAt } = documents;
  const { documentId, status, dueAt } = flashcards;
  const cardsWhere = (...conditions: SQL[]): SQL<number> =>
    raw`${sql
      .select({ count: count() })
      .from(flashcards)
      .where(and(eq(documentId, id), ...conditions))}`;
  return sql
    .select({
      id,
      title,
      sourceType,
      wordCount,
      createdAt,
      cards: cardsWhere(),
      known: cardsWhere(eq(status, 'known')),
      notKnown: cardsWhere(eq(status, 'unknown')),
      due: cardsWhere(eq(status, 'known'), lte(dueAt, dueBy)),
    })
    .from(documents)
    .orderBy(desc(createdAt));
}
