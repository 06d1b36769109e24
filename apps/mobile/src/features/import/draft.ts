// The one draft: it survives leaving and restarting until it is saved or discarded.
import { countWords } from '@gistling/shared';
import type { Sql } from '../../lib/db/database';
import { drafts, draftSections } from '../../lib/db/schema';
import { insertDocument } from '../documents/documentsSql';
import { folderOf, type Original } from '../documents/originals';
import { tidyTitle } from '../documents/title';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import {
  deleteDraftRow,
  insertDraft,
  readDraft,
  readSections,
  readSectionText,
  replaceSections,
  updateDraft,
  updateSection,
  type Draft,
  type DraftOrigin,
} from './draftSql';
import { joinSections, toSections, type Part, type Section } from './parts';

export interface DraftEdits {
  title?: string;
  sections: Record<string, Pick<Section, 'text' | 'wordCount'>>;
}

export function useDraft(): Draft | null | undefined {
  return useStored({ key: ['draft'], tables: [drafts, draftSections], read: readDraft });
}

export function useSectionText(id: string): string | undefined {
  return useStored({
    key: ['draft', id],
    tables: [draftSections],
    read: (sql) => readSectionText(sql, id),
  });
}

/** Pictures gather in the tray until their text has been recognised. */
export function isInTray({ sourceType, sections }: Draft): boolean {
  return (sourceType === 'scan' || sourceType === 'image') && sections.length === 0;
}

/** Ends the present draft, with its files and any recognition under way, in one write with `next`. */
async function replaceDraft(
  { database, files, gate }: Runtime,
  next?: (sql: Sql) => Promise<void>,
): Promise<void> {
  const old = await database.read(readDraft);
  if (old) await gate.cancel(`${old.id}/`);
  const removedId = await database.write(async (sql) => {
    const id = await deleteDraftRow(sql);
    await next?.(sql);
    return id;
  });
  if (removedId) await files.remove(folderOf(removedId));
}

export function discardDraft(runtime: Runtime): Promise<void> {
  return runtime.changeOriginals(() => replaceDraft(runtime));
}

/** Starts a draft in place of the present one. If that fails, the present one is untouched. */
export function beginDraft(
  runtime: Runtime,
  origin: DraftOrigin,
  parts: readonly Part[],
  original?: Original,
): Promise<void> {
  return runtime.changeOriginals(async () => {
    try {
      if (original) await runtime.files.write(original.path, original.bytes);
      await replaceDraft(runtime, (sql) => insertDraft(sql, origin, parts.flatMap(toSections)));
    } catch (error) {
      const begun = (await runtime.database.read(readDraft))?.id === origin.id;
      if (!begun) await runtime.files.remove(folderOf(origin.id));
      throw error;
    }
  });
}

async function applyEdits(
  sql: Sql,
  draftId: string,
  { title, sections }: DraftEdits,
): Promise<void> {
  if (title !== undefined) await updateDraft(sql, draftId, () => ({ title }));
  for (const [id, changes] of Object.entries(sections)) await updateSection(sql, id, changes);
}

export function storeEdits(
  { database }: Runtime,
  draftId: string,
  edits: DraftEdits,
): Promise<void> {
  return database.write((sql) => applyEdits(sql, draftId, edits));
}

/** Gives a section a text that is too long for one, as after pasting a chapter. */
export function spreadSection(
  { database }: Runtime,
  draftId: string,
  id: string,
  text: string,
): Promise<void> {
  return database.write(async (sql) => {
    const sections = (await readSections(sql)).flatMap((section) =>
      section.id === id
        ? toSections({ kind: 'text', text, isMarkdown: section.isMarkdown })
        : section,
    );
    await replaceSections(sql, draftId, sections);
  });
}

/** Turns the draft into a document with the same id. */
export function saveDraft({ database }: Runtime, id: string, edits: DraftEdits): Promise<void> {
  return database.write(async (sql) => {
    await applyEdits(sql, id, edits);
    const draft = await readDraft(sql);
    if (draft?.id !== id) return;
    const { sections, heldPages, blankPages, ...origin } = draft;
    const { text, markdownRanges } = joinSections(await readSections(sql));
    const now = new Date();
    await deleteDraftRow(sql);
    await insertDocument(sql, {
      ...origin,
      title: tidyTitle(origin.title),
      text,
      markdownRanges,
      wordCount: countWords(text),
      createdAt: now,
      updatedAt: now,
    });
  });
}
