// Opening, renaming and deleting a document.
import { createContext, use } from 'react';
import { documents } from '../../lib/db/schema';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import { deleteDocumentRow, readDocument, updateTitle, type StudyDocument } from './documentsSql';
import { folderOf } from './originals';
import { tidyTitle } from './title';

/** Null if there is no such document. */
export function useStoredDocument(id: string): StudyDocument | null | undefined {
  return useStored({
    key: [id, 'document'],
    tables: [documents],
    read: (sql) => readDocument(sql, id),
  });
}

export const OpenDocumentContext = createContext<StudyDocument | null>(null);

export function useOpenDocument(): StudyDocument {
  const document = use(OpenDocumentContext);
  if (!document) throw new Error('No document is open.');
  return document;
}

export function renameDocument({ database }: Runtime, id: string, title: string): Promise<void> {
  return database.write((sql) => updateTitle(sql, id, tidyTitle(title)));
}

export async function deleteDocument(
  { database, files, gate, queryClient }: Runtime,
  id: string,
): Promise<void> {
  await gate.cancel(`${id}/`);
  await database.write((sql) => deleteDocumentRow(sql, id));
  queryClient.removeQueries({ queryKey: [id] });
  await files.remove(folderOf(id));
  await files.clearTemporary();
  await database.shrink();
}
