import { randomUUID } from 'expo-crypto';
import type { Sql } from '../../lib/db/database';
import { settings } from '../../lib/db/schema';
import { actionsUsed, dayOf } from './usage';

export type Settings = typeof settings.$inferSelect;

/** Writes the row of a first run, unless there is a row already. */
export async function ensureSettings(sql: Sql): Promise<void> {
  await sql
    .insert(settings)
    .values({
      id: 1,
      noticeSeen: false,
      privacyAccepted: false,
      installId: randomUUID(),
      isPremium: false,
      aiUsageDate: dayOf(new Date()),
      aiUsageCount: 0,
      librarySort: 'newest',
    })
    .onConflictDoNothing();
}

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.select().from(settings);
  if (!row) throw new Error('The settings row is missing.');
  return row;
}

export async function updateSettings(sql: Sql, changes: Partial<Settings>): Promise<void> {
  await sql.update(settings).set(changes);
}

export async function chargeOneAction(sql: Sql): Promise<void> {
  const today = dayOf(new Date());
  const used = actionsUsed(await readSettings(sql), today);
  await updateSettings(sql, { aiUsageDate: today, aiUsageCount: used + 1 });
}
