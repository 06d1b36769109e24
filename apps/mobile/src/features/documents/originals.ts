// Original PDFs and pictures, in a folder named after their draft. The document that a draft
// becomes keeps its id, so saving moves no file.
import type { Runtime } from '../runtime/runtime';
import { readFileOwners } from './documentsSql';

export const ORIGINALS = 'originals';

export interface Original {
  path: string;
  bytes: Uint8Array;
}

export function folderOf(id: string): string {
  return `${ORIGINALS}/${id}`;
}

/** Removes what an interrupted import or deletion left behind. */
export function removeOrphanedFiles({ database, files, changeOriginals }: Runtime): Promise<void> {
  return changeOriginals(async () => {
    const owners = await database.read(readFileOwners);
    for (const id of await files.list(ORIGINALS))
      if (!owners.has(id)) await files.remove(folderOf(id));
    await files.clearTemporary();
  });
}
