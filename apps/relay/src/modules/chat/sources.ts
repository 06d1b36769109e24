// Turns the sentence numbers of an answer into the few passages that the learner can open.
import { liesInOneChunk, type Chunk, type TextRange } from '@gistling/shared';
import type { NumberedSentence } from '../../services/numberedText';

const MOST_SOURCES = 6;

/** What the model was shown of the document. */
export interface Sent {
  chunks: readonly Chunk[];
  sentences: readonly NumberedSentence[];
  text: string;
}

/** In the order in which the answer cites them. Numbers that were not sent are ignored. */
export function sourcesOf(
  citations: readonly number[][],
  { chunks, sentences }: Sent,
): TextRange[] {
  const cited = new Set(citations.flat());
  const passageOf = new Map<number, TextRange>();
  for (const { number, start, end } of sentences.filter((sentence) => cited.has(sentence.number))) {
    const previous = passageOf.get(number - 1);
    // Consecutive numbers may lie pages apart, with unsent text between them.
    const adjoins = previous && liesInOneChunk({ start: previous.start, end }, chunks);
    passageOf.set(number, adjoins ? Object.assign(previous, { end }) : { start, end });
  }

  const byStatement = citations.map((numbers) =>
    numbers.flatMap((number) => passageOf.get(number) ?? []),
  );
  const all = [...new Set(byStatement.flat())];
  // Each statement gets one source before any gets a second.
  const ranked = new Set([...byStatement.flatMap((passages) => passages.slice(0, 1)), ...all]);
  const kept = [...ranked].slice(0, MOST_SOURCES);
  return all.filter((passage) => kept.includes(passage));
}
