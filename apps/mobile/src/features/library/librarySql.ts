import { count, desc, eq, sql as raw } from 'drizzle-orm';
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
  const { status, dueAt } = flashcards;
  return sql
    .select({
      id,
      title,
      sourceType,
      wordCount,
      createdAt,
      cards: count(status),
      known: raw<number>`count(*) filter (where ${status} = 'known')`,
      notKnown: raw<number>`count(*) filter (where ${status} = 'unknown')`,
      due: raw<number>`count(*) filter (where ${status} = 'known' and ${dueAt} <= ${dueBy.getTime()})`,
    })
    .from(documents)
    .leftJoin(flashcards, eq(flashcards.documentId, id))
    .groupBy(id)
    .orderBy(desc(createdAt));
}
