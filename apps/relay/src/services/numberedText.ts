// The document as the model sees it: numbered sentences, which it names instead of quoting.
import {
  countWords,
  plainFormulas,
  sentencesOf,
  type Chunk,
  type TextRange,
} from '@gistling/shared';

/** `start` and `end` are offsets in the learner's document. */
export interface NumberedSentence extends TextRange {
  number: number;
  text: string;
  words: number;
  opensLine: boolean;
}

export function numberSentences(chunks: readonly Chunk[]): NumberedSentence[] {
  const sentences: NumberedSentence[] = [];
  for (const chunk of chunks) {
    let reached = 0;
    for (const { start, end } of sentencesOf(chunk.text)) {
      const text = chunk.text.slice(start, end);
      const words = countWords(text);
      // Lines of bare signs escape the word limit, so a run of them could swell a prompt freely.
      if (words === 0 && sentences.at(-1)?.words === 0) continue;
      sentences.push({
        number: sentences.length + 1,
        text,
        words,
        opensLine: reached === 0 || chunk.text.slice(reached, start).includes('\n'),
        start: chunk.start + start,
        end: chunk.start + end,
      });
      reached = end;
    }
  }
  return sentences;
}

/**
 * Keeps the text from closing the document's tag or passing a footnote off as a sentence number.
 * Its formulas are made plain because a model writes them the way it reads them.
 */
function asData(text: string): string {
  return plainFormulas(text)
    .replace(/[\n\r\v\f\u0085\u2028\u2029]+/g, ' ')
    .replace(/<(?=[\s/]{0,8}document)/gi, '‹')
    .replace(/\[(\d[\d,\s–-]{0,40})\]/g, '⟦$1⟧');
}

/** One sentence a line, each behind its number, inside a tag that prompts declare to be data. */
export function documentBlock(sentences: readonly NumberedSentence[]): string {
  const lines = sentences.map(({ number, text }) => `[${number}] ${asData(text)}`);
  return `<document>\n${lines.join('\n')}\n</document>`;
}

/** Other lines that stem from the document, in a tag that they cannot close either. */
export function asideBlock(name: string, lines: readonly string[]): string {
  const items = lines.map((line) => `- ${asData(line)}\n`);
  return `<document-${name}>\n${items.join('')}</document-${name}>`;
}
