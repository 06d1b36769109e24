import { createFakePhone } from '@gistling/test/support/fakePhone';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { readLibrary } from '../../features/library/librarySql';
import { openDatabase } from './database';
import { migrate } from './migrate';
import * as schema from './schema';

const entry = (amount) => ({ amount, route: 'chat', outcome: 'answered', sentAt: new Date() });

async function open() {
  const phone = await createFakePhone();
  const connection = await phone.services.connect();
  const onChange = vi.fn(async () => {});
  return { ...phone, connection, onChange, database: await openDatabase(connection, onChange) };
}

it('has the tables and columns that the schema declares', async () => {
  const { database, query } = await open();
  expect(query("SELECT name FROM sqlite_schema WHERE type = 'table'")).toHaveLength(
    Object.keys(schema).length,
  );
  for (const table of Object.values(schema)) {
    expect(await database.read((sql) => sql.select().from(table))).toEqual([]);
    const columns = query(`SELECT name FROM pragma_table_info('${getTableName(table)}')`).flat();
    const declared = Object.keys(getTableColumns(table)).map((key) =>
      key.replace(/[A-Z]/g, '_$&').toLowerCase(),
    );
    expect(new Set(columns)).toEqual(new Set(declared));
  }
});

it('keeps overlapping writes apart, so that a failed one leaves nothing', async () => {
  const { database, query, onChange } = await open();
  const writeTwo = (amount, fail) =>
    database.write(async (sql) => {
      await sql.insert(schema.sentRequests).values(entry(amount));
      if (fail) throw new Error('halfway');
      await sql.insert(schema.sentRequests).values(entry(amount));
    });
  await Promise.allSettled([writeTwo(1, false), writeTwo(2, true), writeTwo(3, false)]);
  expect(query('SELECT amount FROM sent_requests').flat()).toEqual([1, 1, 3, 3]);
  expect(onChange.mock.calls).toEqual(Array(2).fill([new Set(['sent_requests'])]));
});

it('lists the library without loading any text', async () => {
  const { database, connection, query } = await open();
  const rows = vi.spyOn(connection, 'rows');
  await database.read((sql) => readLibrary(sql, new Date()));
  const [[statement, params]] = rows.mock.calls;
  expect(query(`EXPLAIN QUERY PLAN ${statement}`, params).join()).toContain(
    'SCAN documents USING COVERING INDEX library',
  );
});

it('runs each migration once, undoes one that fails, and refuses a newer database', async () => {
  const { services, query } = await createFakePhone();
  const connection = await services.connect();
  const first = 'CREATE TABLE a (x); INSERT INTO a VALUES (1);';
  await migrate(connection, [first]);
  await expect(migrate(connection, [first, 'DELETE FROM a; nonsense;'])).rejects.toThrow('syntax');
  await migrate(connection, [first, 'INSERT INTO a VALUES (2);']);
  await expect(migrate(connection, [first])).rejects.toThrow('newer Gistling');
  expect(query('SELECT x FROM a')).toEqual([[1], [2]]);
});
