// The on-device database: one connection, one piece of work at a time, each write a transaction.
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createQueue } from '../createQueue';
import { inTransaction, type SqlConnection } from './connection';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';

export type Sql = SqliteRemoteDatabase;
type Work<Result> = (sql: Sql) => PromiseLike<Result>;

export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** All of the work is stored or none of it. Resolves once `onChange` has been through. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Hands the space of deleted rows back to the phone. */
  shrink(): Promise<void>;
}

// secure_delete overwrites deleted text, and a rollback journal, unlike a WAL, keeps no copy of it.
const PRAGMAS = `
  PRAGMA page_size = 16384;
  PRAGMA auto_vacuum = INCREMENTAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;`;

const CHANGED_TABLE = /^(?:insert into|update|delete from) "(\w+)"/;

/** The driver cuts a string at its first NUL. */
const withoutNul = (value: unknown): unknown =>
  typeof value === 'string' ? value.replaceAll('\0', '') : value;

export async function openDatabase(
  connection: SqlConnection,
  onChange: (tables: ReadonlySet<string>) => Promise<void>,
): Promise<Database> {
  await connection.exec(PRAGMAS);
  await migrate(connection, MIGRATIONS);

  let changed = new Set<string>();
  const sql = drizzle(
    async (statement, params) => {
      const table = CHANGED_TABLE.exec(statement)?.[1];
      if (table) changed.add(table);
      return { rows: await connection.rows(statement, params.map(withoutNul)) };
    },
    // Drizzle reads `casing` only from the third argument.
    undefined,
    { casing: 'snake_case' },
  );

  const enqueue = createQueue();

  return {
    read: (work) => enqueue(() => work(sql)),
    async write(work) {
      const tables = new Set<string>();
      const result = await enqueue(() => {
        changed = tables;
        return inTransaction(connection, async () => work(sql));
      });
      await onChange(tables);
      return result;
    },
    shrink: () => enqueue(() => connection.exec('PRAGMA incremental_vacuum')),
  };
}
