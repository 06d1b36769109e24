// Makes a deck, or more cards for one, from the passages that have none yet.
import { deckSize, wordsInChunks } from '@gistling/shared';
import type { Service } from '../../services/job';
import { gatherItems } from '../../services/study/gatherItems';
import type { ItemKind } from '../../services/study/itemKind';
import type { Fact } from '../../services/study/sources';
import { CARD_REMINDER, CARD_RULES, writtenCard, type WrittenCard } from './cards.prompt';
import { isSoundCard } from './cards.rules';

export const CARDS: ItemKind<Fact, WrittenCard> = {
  name: 'cards',
  rules: CARD_RULES,
  reminder: CARD_REMINDER,
  written: writtenCard,
  tokensPerItem: 180,
  withSpares: 1.15,
  noneMeansNoFacts: true,
  read: ({ front, back }, plain) => ({ asked: plain(front), answer: plain(back) }),
  isSound: isSoundCard,
};

export const makeCards: Service<'cards'> = async ({ chunks, covered }, job) => {
  const count = deckSize(wordsInChunks(chunks));
  const facts = await gatherItems(CARDS, { chunks, count, covered }, job);
  return {
    cards: facts.map(({ asked, answer, source }) => ({ front: asked, back: answer, source })),
  };
};
