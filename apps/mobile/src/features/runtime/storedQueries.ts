// Stored data is read through react-query, and read again when a write touches its tables.
import { QueryClient, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import type { Database, Sql } from '../../lib/db/database';

export interface StoredQuery<Data> {
  key: QueryKey;
  tables: Table[];
  read: (sql: Sql) => PromiseLike<Data>;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The database is on the phone, so being offline must not pause anything.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

export function storedQueryOptions<Data>(
  database: Database,
  { key, tables, read }: StoredQuery<Data>,
): UseQueryOptions<Data> {
  return {
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { tables: tables.map(getTableName) },
    throwOnError: true,
  };
}

export function refreshReadersOf(client: QueryClient, changed: ReadonlySet<string>): Promise<void> {
  return client.invalidateQueries({
    predicate: ({ meta }) =>
      (meta?.tables as string[] | undefined)?.some((t) => changed.has(t)) ?? false,
  });
}
