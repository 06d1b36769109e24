import { Problem } from '../Problem';
import { inTransaction, type SqlConnection } from './connection';

/** Brings the database up to date, one transaction for each migration. */
export async function migrate(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const version = Number((await connection.rows('PRAGMA user_version', []))[0]?.[0]);
  if (version > migrations.length) {
    throw new Problem('Your library was saved by a newer Gistling. Update the app to open it.');
  }
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await inTransaction(connection, () =>
      connection.exec(`${script}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
