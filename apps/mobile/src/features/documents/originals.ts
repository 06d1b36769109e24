// Original PDFs and pictures, in a folder named after their draft. The document that a draft
// becomes keeps its id, so saving moves no file.
import type { Runtime } from '../runtime/runtime';
import { readFileOwners } from './documentsSql';

export const ORIGINALS = 'originals';

export function folderOf(id: string): string {
  return `${ORIGINALS}/${id}`;
}

/** Removes what an interrupted import or deletion left behind. */
export async function removeOrphanedFiles({ database, files }: Runtime): Promise<void> {
  const folders = await files.list(ORIGINALS);
  if (folders.length > 0) {
    const owners = await database.read(readFileOwners);
    for (const id of folders) if (!owners.has(id)) await files.remove(folderOf(id));
  }
  await files.clearTemporary();
}
