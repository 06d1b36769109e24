// Checks the sentences that the model names as an item's source.
import { overlapWith } from './overlap';
import { textOf, type Part } from './parts';

/** A source is short enough to read at a glance. */
const MOST_SENTENCES = 4;
const CLEAR_OVERLAP = 0.6;
const LEAST_OVERLAP = 0.2;
const CLEARLY_BETTER = 0.25;

/** What an item claims. */
export interface Fact {
  asked: string;
  answer: string;
}

/**
 * The passage that states the fact. Null if a named sentence was not sent, or if the fact plainly
 * does not come from those named. Of sentences that lie far apart, the best match is taken.
 */
export function sourceOf({ asked, answer }: Fact, named: number[], sent: Part): Part | null {
  const places = [...new Set(named)].map((number) => number - sent[0]!.number);
  if (places.length === 0 || places.some((place) => !sent[place])) return null;

  const factIn = overlapWith(`${asked} ${answer}`);
  const { passage, overlap } = places
    .map((first) => {
      const last = Math.max(...places.filter((place) => place < first + MOST_SENTENCES));
      const passage = sent.slice(first, last + 1);
      return { passage, overlap: factIn(textOf(passage)) };
    })
    .reduce((best, next) => (next.overlap > best.overlap ? next : best));
  if (overlap >= CLEAR_OVERLAP) return passage;

  const answerIn = overlapWith(answer);
  const answerOverlap = answerIn(textOf(passage));
  if (overlap < LEAST_OVERLAP && answerOverlap < CLEAR_OVERLAP) return null;
  const standsElsewhere = sent.some(
    ({ text }) => factIn(text) >= overlap + CLEARLY_BETTER && answerIn(text) >= answerOverlap,
  );
  return standsElsewhere ? null : passage;
}
