// Cuts a document into the chunks that travel to the relay.
import { CHUNK_WORDS, MAX_CHARS_PER_WORD } from '../limits';
import type { TextRange } from './ranges';
import { sentencesOf } from './sentences';
import { countWords } from './words';

/** A piece of a document, with the offset at which it stands there. */
export interface Chunk {
  start: number;
  text: string;
}

export function chunkAt(text: string, { start, end }: TextRange): Chunk {
  return { start, text: text.slice(start, end) };
}

export function wordsInChunks(chunks: readonly Chunk[]): number {
  return chunks.reduce((sum, chunk) => sum + countWords(chunk.text), 0);
}

/** The text's first whole sentences, up to `wordLimit` words, in chunks of at most 3,000. */
export function splitIntoChunks(text: string, wordLimit: number): Chunk[] {
  const spans: (TextRange & { words: number })[] = [];
  let total = 0;
  for (const sentence of sentencesOf(text)) {
    const words = countWords(text.slice(sentence.start, sentence.end));
    total += words;
    const chars = sentence.end - (spans[0] ?? sentence).start;
    if (total > wordLimit || chars > wordLimit * MAX_CHARS_PER_WORD) break;
    const open = spans.at(-1);
    if (open && open.words + words <= CHUNK_WORDS) {
      open.end = sentence.end;
      open.words += words;
    } else {
      spans.push({ ...sentence, words });
    }
  }
  return spans.map((span) => chunkAt(text, span));
}

/** Whether a range begins and ends inside the chunks that were sent. */
export function wasSent(range: TextRange, chunks: readonly Chunk[]): boolean {
  const holds = (offset: number): boolean =>
    chunks.some(({ start, text }) => offset >= start && offset < start + text.length);
  return range.start < range.end && holds(range.start) && holds(range.end - 1);
}

/** Stricter, for chunks that lie apart: what stands between two of them was not sent. */
export function liesInOneChunk(range: TextRange, chunks: readonly Chunk[]): boolean {
  return chunks.some((chunk) => wasSent(range, [chunk]));
}
