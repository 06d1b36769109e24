import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '../../lib/db/database';
import { drafts, draftSections } from '../../lib/db/schema';
import type { Section } from './parts';

type DraftRow = typeof drafts.$inferSelect;
export type StoredSection = typeof draftSections.$inferSelect;
export type DraftOrigin = Pick<DraftRow, 'id' | 'sourceType'> & Partial<DraftRow>;

/** The draft without its text, which is read a section at a time. */
export interface Draft extends DraftRow {
  sections: Pick<StoredSection, 'id' | 'wordCount'>[];
  /** PDF pages that await recognition. */
  unreadPages: number[];
}

export async function readDraft(sql: Sql): Promise<Draft | null> {
  const [draft] = await sql.select().from(drafts);
  if (!draft) return null;
  const { id, wordCount, unreadPage, position } = draftSections;
  const outline = await sql
    .select({ id, wordCount, unreadPage })
    .from(draftSections)
    .orderBy(position);
  return {
    ...draft,
    sections: outline.filter((section) => section.unreadPage === null),
    unreadPages: outline.flatMap((section) => section.unreadPage ?? []),
  };
}

export function readSections(sql: Sql): Promise<StoredSection[]> {
  return sql.select().from(draftSections).orderBy(draftSections.position);
}

export async function readSectionText(sql: Sql, id: string): Promise<string> {
  const [section] = await sql
    .select({ text: draftSections.text })
    .from(draftSections)
    .where(eq(draftSections.id, id));
  return section?.text ?? '';
}

/** Sections that have an id keep it, so that an editor open on one is not disturbed. */
export async function replaceSections(
  sql: Sql,
  draftId: string,
  sections: readonly Section[],
): Promise<void> {
  await sql.delete(draftSections);
  const rows = sections.map((section, position) => ({
    id: randomUUID(),
    ...section,
    draftId,
    position,
  }));
  for (let from = 0; from < rows.length; from += 50) {
    await sql.insert(draftSections).values(rows.slice(from, from + 50));
  }
}

/** Deletes the draft, if there is one, and gives its id. */
export async function deleteDraftRow(sql: Sql): Promise<string | undefined> {
  return (await sql.delete(drafts).returning({ id: drafts.id }))[0]?.id;
}

export async function insertDraft(
  sql: Sql,
  origin: DraftOrigin,
  sections: readonly Section[],
): Promise<void> {
  await sql
    .insert(drafts)
    .values({ title: '', picturePaths: [], heldPages: {}, blankPages: [], ...origin });
  await replaceSections(sql, origin.id, sections);
}

export async function updateDraft(
  sql: Sql,
  id: string,
  change: (draft: DraftRow) => Partial<DraftRow>,
): Promise<void> {
  const [draft] = await sql.select().from(drafts).where(eq(drafts.id, id));
  if (draft) await sql.update(drafts).set(change(draft));
}

export async function updateSection(
  sql: Sql,
  id: string,
  changes: Pick<Section, 'text' | 'wordCount'>,
): Promise<void> {
  await sql.update(draftSections).set(changes).where(eq(draftSections.id, id));
}
