// Running through cards: starting, marking, undoing and resetting.
import { useStoreValue } from '../../store/store';
import type { StudyDocument } from '../documents/documentsSql';
import type { Runtime } from '../runtime/runtime';
import { showThenStore } from '../runtime/storedQueries';
import { dayOf } from '../settings/usage';
import { readDeck, resetProgress, updateCard, type Card } from './cardsSql';
import { deckQuery, generateCards } from './deck';
import {
  afterReview,
  cardsIn,
  dueCutoff,
  WAITING_PILES,
  type CardProgress,
  type Pile,
} from './revision';
import { sessionSlice, type Mark, type Session } from './sessionSlice';

const { started, marked, unmarked, closed } = sessionSlice.actions;

export function useSession(documentId: string): Session | undefined {
  return useStoreValue(({ cardSessions }) => cardSessions[documentId]);
}

export async function openSession(
  { database, store }: Runtime,
  documentId: string,
  piles: readonly Pile[],
): Promise<void> {
  const { cards } = await database.read((sql) => readDeck(sql, documentId));
  const cardIds = cardsIn(cards, piles, dueCutoff(dayOf(new Date()))).map(({ id }) => id);
  store.dispatch(started({ documentId, cardIds }));
}

export async function closeSession({ store }: Runtime, documentId: string): Promise<void> {
  store.dispatch(closed(documentId));
}

/** A first deck opens on its first card. */
export async function generateAndStart(runtime: Runtime, document: StudyDocument): Promise<void> {
  if ((await generateCards(runtime, document)) === 'done')
    await openSession(runtime, document.id, WAITING_PILES);
}

function marksOf({ store }: Runtime, documentId: string): Mark[] {
  return store.getState().cardSessions[documentId]?.marks ?? [];
}

function storeProgress(
  runtime: Runtime,
  documentId: string,
  cardId: string,
  progress: CardProgress,
): Promise<void> {
  return showThenStore(
    runtime,
    deckQuery(documentId),
    (deck) => ({
      ...deck,
      cards: deck.cards.map((card) => (card.id === cardId ? { ...card, ...progress } : card)),
    }),
    (sql) => updateCard(sql, cardId, progress),
  );
}

export async function markCard(runtime: Runtime, card: Card, known: boolean): Promise<void> {
  const { id: cardId, documentId, status, lastReviewedAt, dueAt, memory } = card;
  if (marksOf(runtime, documentId).some((mark) => mark.cardId === cardId)) return;
  const before = { status, lastReviewedAt, dueAt, memory };
  runtime.store.dispatch(marked({ documentId, mark: { cardId, known, before } }));
  try {
    await storeProgress(runtime, documentId, cardId, afterReview(before, known, new Date()));
  } catch (error) {
    runtime.store.dispatch(unmarked({ documentId, cardId }));
    throw error;
  }
}

export async function undoMark(runtime: Runtime, documentId: string): Promise<void> {
  const mark = marksOf(runtime, documentId).at(-1);
  if (!mark) return;
  await storeProgress(runtime, documentId, mark.cardId, mark.before);
  runtime.store.dispatch(unmarked({ documentId, cardId: mark.cardId }));
}

export async function resetAll(runtime: Runtime, documentId: string): Promise<void> {
  await runtime.database.write((sql) => resetProgress(sql, documentId));
  await closeSession(runtime, documentId);
}
