// What the model is told for a deck.
import { z } from 'zod';

export const CARD_RULES = `You write flashcards with which a learner revises a study text.

# Cards
Choose the facts most worth remembering (definitions, causes, steps, formulas, key figures) from the beginning, middle and end of the sentences you are given, a different one for each card, the best first. If they hold too few, write fewer, or none: never pad.
- "source": the numbers of the one to three adjacent sentences that state the fact.
- "front": one question with one right answer, not yes or no. It is read weeks later without the document, so name its subject in full: no "it", "this", "the text" or "the author". It must not contain the answer.
- "back": that one fact, in a few words or one short sentence.
The form: {"language":"English","cards":[{"source":[12],"front":"What does the length of a honeybee's dance signal?","back":"How far away the food is"}]}`;

export const CARD_REMINDER = 'One fact a card, with a front that is clear on its own.';

export const writtenCard = z.object({
  source: z.array(z.number()),
  front: z.string(),
  back: z.string(),
});
export type WrittenCard = z.infer<typeof writtenCard>;
