import { CHAT_HISTORY_MESSAGES, type ChatTurn, type ResultOf } from '@gistling/shared';
import { and, desc, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '../../lib/db/database';
import { nextPosition } from '../../lib/db/nextPosition';
import { chatMessages } from '../../lib/db/schema';

export type Message = typeof chatMessages.$inferSelect;
export type AskedQuestion = Pick<Message, 'id' | 'documentId' | 'content'>;

export function readMessages(sql: Sql, documentId: string): Promise<Message[]> {
  return sql
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.documentId, documentId))
    .orderBy(chatMessages.position);
}

/** The last messages that went through; failed and stopped ones are no part of the conversation. */
export async function readHistory(sql: Sql, documentId: string): Promise<ChatTurn[]> {
  const latestFirst = await sql
    .select({ role: chatMessages.role, content: chatMessages.content })
    .from(chatMessages)
    .where(and(eq(chatMessages.documentId, documentId), eq(chatMessages.state, 'done')))
    .orderBy(desc(chatMessages.position))
    .limit(CHAT_HISTORY_MESSAGES);
  return latestFirst.reverse();
}

/** Puts a question at the end of the chat. One that is retried moves there and does not double. */
export async function putQuestion(sql: Sql, question: AskedQuestion): Promise<void> {
  const position = await nextPosition(sql, chatMessages, question.documentId);
  const sending = { position, state: 'sending', createdAt: new Date() } as const;
  await sql
    .insert(chatMessages)
    .values({ ...question, ...sending, role: 'user', sources: [] })
    .onConflictDoUpdate({ target: chatMessages.id, set: sending });
}

export async function insertAnswer(
  sql: Sql,
  { id, documentId }: AskedQuestion,
  { answer, grounding, sources }: ResultOf<'chat'>,
): Promise<void> {
  await sql.update(chatMessages).set({ state: 'done' }).where(eq(chatMessages.id, id));
  await sql.insert(chatMessages).values({
    id: randomUUID(),
    documentId,
    position: await nextPosition(sql, chatMessages, documentId),
    role: 'assistant',
    content: answer,
    state: 'done',
    grounding,
    sources,
    createdAt: new Date(),
  });
}

/** Marks one unanswered question as failed or, without an id, all of them. */
export async function failUnanswered(sql: Sql, id?: string): Promise<void> {
  await sql
    .update(chatMessages)
    .set({ state: 'failed' })
    .where(and(eq(chatMessages.state, 'sending'), id ? eq(chatMessages.id, id) : undefined));
}

export async function deleteMessages(sql: Sql, documentId: string): Promise<void> {
  await sql.delete(chatMessages).where(eq(chatMessages.documentId, documentId));
}
