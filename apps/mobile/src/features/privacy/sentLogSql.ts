// "Sent from this phone": the latest requests, without their content.
import { desc, eq, lte } from 'drizzle-orm';
import type { Sql } from '../../lib/db/database';
import { sentRequests } from '../../lib/db/schema';

export type SentRequest = typeof sentRequests.$inferSelect;

const KEPT = 50;

export async function logSending(
  sql: Sql,
  entry: Pick<SentRequest, 'route' | 'amount'>,
): Promise<number> {
  const [row] = await sql
    .insert(sentRequests)
    .values({ ...entry, sentAt: new Date(), outcome: 'sending' })
    .returning({ id: sentRequests.id });
  if (!row) throw new Error('The request was not logged.');
  await sql.delete(sentRequests).where(lte(sentRequests.id, row.id - KEPT));
  return row.id;
}

export async function logOutcome(
  sql: Sql,
  id: number,
  outcome: SentRequest['outcome'],
): Promise<void> {
  await sql.update(sentRequests).set({ outcome }).where(eq(sentRequests.id, id));
}

/** Requests that were under way when the app closed. */
export async function failInterruptedRequests(sql: Sql): Promise<void> {
  await sql
    .update(sentRequests)
    .set({ outcome: 'failed' })
    .where(eq(sentRequests.outcome, 'sending'));
}

export function readSentLog(sql: Sql): Promise<SentRequest[]> {
  return sql.select().from(sentRequests).orderBy(desc(sentRequests.id));
}
