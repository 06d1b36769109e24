import type { TextRange } from '@gistling/shared';
import { markdownToPlain, readableMarkdown } from '../../lib/markdown';
import type { StudyDocument } from './documentsSql';
import { isMarkdownAt } from './readingBlocks';

/**
 * A passage as one line of plain text, cut from the stored document and never from a model's reply.
 */
export function quotation(document: StudyDocument, source: TextRange): string {
  const passage = document.text.slice(source.start, source.end);
  const plain = isMarkdownAt(document, source)
    ? markdownToPlain(readableMarkdown(passage))
    : passage;
  return plain.replace(/\s+/g, ' ');
}
