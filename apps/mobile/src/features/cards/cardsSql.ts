import { isSameWording, wordingOf } from '@gistling/shared';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import type { Sql } from '../../lib/db/database';
import { nextPosition } from '../../lib/db/nextPosition';
import { decks, flashcards } from '../../lib/db/schema';
import { UNSEEN } from './revision';

export type Card = typeof flashcards.$inferSelect;
export type CardSides = Pick<Card, 'front' | 'back'>;
export type NewCard = CardSides & Pick<Card, 'source' | 'aiGenerated'>;

export interface Deck {
  cards: Card[];
  /** How far into the document its generated cards reach; null if none were generated. */
  coveredWords: number | null;
}

export async function readDeck(sql: Sql, documentId: string): Promise<Deck> {
  const [deck] = await sql.select().from(decks).where(eq(decks.documentId, documentId));
  const cards = await sql
    .select()
    .from(flashcards)
    .where(eq(flashcards.documentId, documentId))
    .orderBy(flashcards.position);
  return { cards, coveredWords: deck?.coveredWords ?? null };
}

export async function insertCards(sql: Sql, documentId: string, cards: NewCard[]): Promise<void> {
  if (cards.length === 0) return;
  const first = await nextPosition(sql, flashcards, documentId);
  await sql.insert(flashcards).values(
    cards.map((card, index) => ({
      ...card,
      ...UNSEEN,
      id: randomUUID(),
      documentId,
      position: first + index,
    })),
  );
}

/** Adds the cards that the deck does not have yet, and says how many those were. */
export async function insertFreshCards(
  sql: Sql,
  documentId: string,
  offered: NewCard[],
): Promise<number> {
  const { cards } = await readDeck(sql, documentId);
  const fronts = cards.map(({ front }) => wordingOf(front));
  const fresh: NewCard[] = [];
  for (const card of offered) {
    const wording = wordingOf(card.front);
    if (fronts.some((front) => isSameWording(front, wording))) continue;
    fronts.push(wording);
    fresh.push(card);
  }
  await insertCards(sql, documentId, fresh);
  return fresh.length;
}

export async function recordCoverage(
  sql: Sql,
  documentId: string,
  coveredWords: number,
): Promise<void> {
  await sql
    .insert(decks)
    .values({ documentId, coveredWords })
    .onConflictDoUpdate({ target: decks.documentId, set: { coveredWords } });
}

export async function updateCard(sql: Sql, id: string, changes: Partial<Card>): Promise<void> {
  await sql.update(flashcards).set(changes).where(eq(flashcards.id, id));
}

export async function deleteCardRow(sql: Sql, id: string): Promise<void> {
  await sql.delete(flashcards).where(eq(flashcards.id, id));
}

export async function resetProgress(sql: Sql, documentId: string): Promise<void> {
  await sql.update(flashcards).set(UNSEEN).where(eq(flashcards.documentId, documentId));
}
