import { eq } from 'drizzle-orm';
import type { Sql } from '../../lib/db/database';
import { documents, drafts } from '../../lib/db/schema';

export type StudyDocument = typeof documents.$inferSelect;

export async function readDocument(sql: Sql, id: string): Promise<StudyDocument | null> {
  const [row] = await sql.select().from(documents).where(eq(documents.id, id));
  return row ?? null;
}

export async function insertDocument(sql: Sql, document: StudyDocument): Promise<void> {
  await sql.insert(documents).values(document);
}

export async function updateTitle(sql: Sql, id: string, title: string): Promise<void> {
  await sql.update(documents).set({ title, updatedAt: new Date() }).where(eq(documents.id, id));
}

/** Everything made from the document goes with it. */
export async function deleteDocumentRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(documents).where(eq(documents.id, id));
}

/** The ids of everything that may keep files: the documents and the draft. */
export async function readFileOwners(sql: Sql): Promise<Set<string>> {
  const rows = await sql
    .select({ id: documents.id })
    .from(documents)
    .unionAll(sql.select({ id: drafts.id }).from(drafts));
  return new Set(rows.map(({ id }) => id));
}
