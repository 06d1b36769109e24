import { splitIntoChunks, wordsInChunks, type Chunk } from '@gistling/shared';

/**
 * Stopping at a sentence end leaves a few words of the limit unused; the learner is told the limit.
 */
const ROUNDING_WORDS = 150;

/** What is sent of a document for a summary, quiz or deck, and how many of its words that covers. */
export function studyText(
  { text, wordCount }: { text: string; wordCount: number },
  wordLimit: number,
): { chunks: Chunk[]; coveredWords: number } {
  const chunks = splitIntoChunks(text, wordLimit);
  const promised = Math.min(wordCount, wordLimit);
  const sent = wordsInChunks(chunks);
  return { chunks, coveredWords: promised - sent < ROUNDING_WORDS ? promised : sent };
}
