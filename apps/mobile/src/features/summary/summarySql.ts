import { eq } from 'drizzle-orm';
import type { Sql } from '../../lib/db/database';
import { summaries } from '../../lib/db/schema';

export type Summary = typeof summaries.$inferSelect;

export function readSummaries(sql: Sql, documentId: string): Promise<Summary[]> {
  return sql.select().from(summaries).where(eq(summaries.documentId, documentId));
}

/** Takes the place of the document's summary of that length, if it has one. */
export async function putSummary(sql: Sql, summary: Summary): Promise<void> {
  await sql
    .insert(summaries)
    .values(summary)
    .onConflictDoUpdate({ target: [summaries.documentId, summaries.length], set: summary });
}
