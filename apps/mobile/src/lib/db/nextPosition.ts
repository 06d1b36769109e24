import { eq, max } from 'drizzle-orm';
import type { Sql } from './database';
import type { chatMessages, flashcards, quizzes } from './schema';

/** The position after a document's last row. Clocks can go back, so time does not order rows. */
export async function nextPosition(
  sql: Sql,
  table: typeof chatMessages | typeof flashcards | typeof quizzes,
  documentId: string,
): Promise<number> {
  const [row] = await sql
    .select({ last: max(table.position) })
    .from(table)
    .where(eq(table.documentId, documentId));
  return (row?.last ?? -1) + 1;
}
