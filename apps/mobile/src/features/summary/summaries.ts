import type { SummaryLength } from '@gistling/shared';
import { randomUUID } from 'expo-crypto';
import { summaries } from '../../lib/db/schema';
import type { ActionOutcome, ActionSlot } from '../actions/action';
import type { StudyDocument } from '../documents/documentsSql';
import { studyText } from '../documents/studyText';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import { putSummary, readSummaries, type Summary } from './summarySql';

export function useSummaries(documentId: string): Summary[] | undefined {
  return useStored({
    key: [documentId, 'summaries'],
    tables: [summaries],
    read: (sql) => readSummaries(sql, documentId),
  });
}

export function summarySlot(documentId: string, length: SummaryLength): ActionSlot {
  return `${documentId}/summary-${length}`;
}

export function generateSummary(
  { gate }: Runtime,
  document: StudyDocument,
  length: SummaryLength,
): Promise<ActionOutcome> {
  return gate.run<Summary>(summarySlot(document.id, length), {
    async work({ send, wordLimit, onProgress }) {
      const { chunks, coveredWords } = studyText(document, wordLimit);
      const { sections } = await send('summary', { chunks, length }, { onProgress });
      return {
        id: randomUUID(),
        documentId: document.id,
        length,
        content: sections
          .map(({ heading, body }) => (heading ? `${heading}\n${body}` : body))
          .join('\n\n'),
        sections,
        coveredWords,
        createdAt: new Date(),
      };
    },
    save: putSummary,
  });
}
