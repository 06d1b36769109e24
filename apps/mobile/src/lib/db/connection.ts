/** The little that the app needs from a SQLite driver. */
export interface SqlConnection {
  /** Runs statements that take no parameters and return nothing. */
  exec(script: string): Promise<void>;
  /** Runs one statement; each row is a list of its column values. */
  rows(statement: string, params: unknown[]): Promise<unknown[][]>;
}

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and a second rollback would hide the cause.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
