// When a card is due, and the order in which a session takes the cards.
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { createEmptyCard, fsrs, Rating } from 'ts-fsrs';
import type { flashcards } from '../../lib/db/schema';

export type CardProgress = Pick<
  typeof flashcards.$inferSelect,
  'status' | 'lastReviewedAt' | 'dueAt' | 'memory'
>;

/** In the order of a session. `known` cards are those that are not due yet. */
export const PILES = ['unknown', 'due', 'new', 'known'] as const;
export type Pile = (typeof PILES)[number];

export const UNSEEN: CardProgress = {
  status: 'new',
  lastReviewedAt: null,
  dueAt: null,
  memory: null,
};

// "Review not-known again" is the short-term loop, so FSRS plans in whole days only.
const scheduler = fsrs({ enable_short_term: false });

export function afterReview(before: CardProgress, known: boolean, now: Date): CardProgress {
  // FSRS refuses a review that is dated before the last one, as after the clock was put back.
  const last = before.lastReviewedAt && before.lastReviewedAt < now ? before.lastReviewedAt : now;
  const remembered = { ...createEmptyCard(now), ...before.memory, last_review: last };
  const { card } = scheduler.next(remembered, now, known ? Rating.Good : Rating.Again);
  const { due, stability, difficulty, reps, lapses, state } = card;
  return {
    status: known ? 'known' : 'unknown',
    lastReviewedAt: now,
    dueAt: due,
    memory: { stability, difficulty, reps, lapses, state },
  };
}

/** A card is due for the whole of its day, not from the minute. */
export function dueCutoff(today: string): Date {
  return endOfDay(parseISO(today));
}

export function pileOf({ status, dueAt }: CardProgress, cutoff: Date): Pile {
  return status === 'known' && dueAt && dueAt <= cutoff ? 'due' : status;
}

/** The cards of the given piles, pile by pile. */
export function cardsIn<Card extends CardProgress>(
  cards: readonly Card[],
  piles: readonly Pile[],
  cutoff: Date,
): Card[] {
  return piles.flatMap((pile) => cards.filter((card) => pileOf(card, cutoff) === pile));
}

export const WAITING_PILES = PILES.filter((pile) => pile !== 'known');
