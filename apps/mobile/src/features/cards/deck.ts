// Making, changing and exporting a document's cards.
import { MAX_COVERED_RANGES, wasSent } from '@gistling/shared';
import { decks, flashcards } from '../../lib/db/schema';
import { Problem } from '../../lib/Problem';
import { counted } from '../../lib/wording';
import type { ActionOutcome, ActionSlot } from '../actions/action';
import type { StudyDocument } from '../documents/documentsSql';
import { studyText } from '../documents/studyText';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import type { StoredQuery } from '../runtime/storedQueries';
import { toastShown } from '../toast/toastSlice';
import { ankiFile } from './ankiFile';
import {
  deleteCardRow,
  insertCards,
  insertFreshCards,
  readDeck,
  recordCoverage,
  updateCard,
  type CardSides,
  type Deck,
  type NewCard,
} from './cardsSql';

export function deckQuery(documentId: string): StoredQuery<Deck> {
  return {
    key: [documentId, 'deck'],
    tables: [flashcards, decks],
    read: (sql) => readDeck(sql, documentId),
  };
}

export function useDeck(documentId: string): Deck | undefined {
  return useStored(deckQuery(documentId));
}

export function deckSlot(documentId: string): ActionSlot {
  return `${documentId}/cards`;
}

export function generateCards(
  { gate, database }: Runtime,
  document: StudyDocument,
): Promise<ActionOutcome> {
  return gate.run(deckSlot(document.id), {
    async work({ send, wordLimit, onProgress }) {
      const { chunks, coveredWords } = studyText(document, wordLimit);
      const deck = await database.read((sql) => readDeck(sql, document.id));
      const covered = deck.cards.flatMap(({ source }) => source ?? []).slice(-MAX_COVERED_RANGES);
      const { cards } = await send('cards', { chunks, covered }, { onProgress });
      return {
        cards: cards
          .filter(({ source }) => wasSent(source, chunks))
          .map((card) => ({ ...card, aiGenerated: true })),
        coveredWords: Math.max(coveredWords, deck.coveredWords ?? 0),
      };
    },
    async save(sql, { cards, coveredWords }) {
      if ((await insertFreshCards(sql, document.id, cards)) === 0) {
        throw new Problem('No new facts were found to make cards from.');
      }
      await recordCoverage(sql, document.id, coveredWords);
    },
  });
}

/** Turns missed questions or a chat answer into cards. It costs no action. */
export async function keepAsCards(
  { database, store }: Runtime,
  documentId: string,
  cards: Omit<NewCard, 'aiGenerated'>[],
): Promise<void> {
  const offered = cards.map((card) => ({ ...card, aiGenerated: true }));
  const added = await database.write((sql) => insertFreshCards(sql, documentId, offered));
  const message = added > 0 ? `${counted(added, 'card')} added` : 'Already in your cards';
  store.dispatch(toastShown({ kind: 'done', message }));
}

export function addOwnCard(
  { database }: Runtime,
  documentId: string,
  sides: CardSides,
): Promise<void> {
  return database.write((sql) =>
    insertCards(sql, documentId, [{ ...sides, source: null, aiGenerated: false }]),
  );
}

export function editCard({ database }: Runtime, id: string, sides: CardSides): Promise<void> {
  return database.write((sql) => updateCard(sql, id, sides));
}

export function deleteCard({ database }: Runtime, id: string): Promise<void> {
  return database.write((sql) => deleteCardRow(sql, id));
}

export function exportDeck(runtime: Runtime, title: string, cards: CardSides[]): Promise<void> {
  const { name, content } = ankiFile(title, cards);
  return runtime.shareTextFile(name, content);
}
