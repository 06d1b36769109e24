import Fuse from 'fuse.js';
import { useMemo } from 'react';
import { documents, flashcards } from '../../lib/db/schema';
import { dueCutoff } from '../cards/revision';
import { useStored } from '../runtime/hooks';
import { useSettings } from '../settings/useSettings';
import { useToday } from '../settings/useToday';
import { readLibrary, type LibraryEntry } from './librarySql';

const byTitle = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
const SEARCH = {
  keys: ['title'],
  threshold: 0.3,
  ignoreLocation: true,
  ignoreDiacritics: true,
  ignoreFieldNorm: true,
};

/** The documents in the chosen order; with a search, the matches, closest first. */
export function useLibrary(
  search: string,
  live: boolean,
): { total: number; shown: LibraryEntry[] } | undefined {
  const today = useToday();
  const { librarySort } = useSettings();
  const newestFirst = useStored(
    {
      key: ['library', today],
      tables: [documents, flashcards],
      read: (sql) => readLibrary(sql, dueCutoff(today)),
    },
    live,
  );
  const sorted = useMemo(
    () =>
      newestFirst && librarySort === 'title'
        ? [...newestFirst].sort((a, b) => byTitle.compare(a.title, b.title))
        : newestFirst,
    [newestFirst, librarySort],
  );
  const query = search.trim();
  const searching = query !== '';
  const fuse = useMemo(
    () => (sorted && searching ? new Fuse(sorted, SEARCH) : null),
    [sorted, searching],
  );
  return useMemo(
    () =>
      sorted && {
        total: sorted.length,
        shown: fuse?.search(query).map(({ item }) => item) ?? sorted,
      },
    [sorted, fuse, query],
  );
}
