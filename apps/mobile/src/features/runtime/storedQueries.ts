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

/** Shows a change at once and then stores it. If storing fails, what is stored shows again. */
export async function showThenStore<Data>(
  { database, queryClient }: { database: Database; queryClient: QueryClient },
  query: StoredQuery<Data>,
  show: (data: Data) => Data,
  store: (sql: Sql) => Promise<void>,
): Promise<void> {
  // A read that is still under way would put the older state back.
  await queryClient.cancelQueries({ queryKey: query.key });
  queryClient.setQueryData<Data>(query.key, (data) => data && show(data));
  try {
    await database.write(store);
  } catch (error) {
    await queryClient.invalidateQueries({ queryKey: query.key });
    throw error;
  }
}
