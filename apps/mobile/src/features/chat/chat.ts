// Asking about the open document.
import { chunkAt, liesInOneChunk, type Chunk, type ResultOf } from '@gistling/shared';
import { randomUUID } from 'expo-crypto';
import { chatMessages } from '../../lib/db/schema';
import type { ActionOutcome, ActionSlot } from '../actions/action';
import type { StudyDocument } from '../documents/documentsSql';
import { useStored } from '../runtime/hooks';
import type { Runtime } from '../runtime/runtime';
import {
  deleteMessages,
  failUnanswered,
  insertAnswer,
  putQuestion,
  readHistory,
  readMessages,
  type Message,
} from './chatSql';
import { choosePassages, indexPassages, type PassageIndex } from './passages';

interface Asking {
  content: string;
  /** The id of the failed message that this asks again. */
  retryOf?: string;
  /** Called once the question is stored, so that the input can let go of it. */
  onAccepted?: () => void;
}

/** Built at the first question, and gone when the opened document is. */
const indexes = new WeakMap<StudyDocument, PassageIndex>();

function indexOf(document: StudyDocument): PassageIndex {
  const index = indexes.get(document) ?? indexPassages(document.text);
  indexes.set(document, index);
  return index;
}

function withSentSources(reply: ResultOf<'chat'>, chunks: Chunk[]): ResultOf<'chat'> {
  if (reply.grounding !== 'sourced') return { ...reply, sources: [] };
  const sources = reply.sources.filter((source) => liesInOneChunk(source, chunks));
  return { ...reply, sources, grounding: sources.length > 0 ? 'sourced' : 'unsourced' };
}

export function useMessages(documentId: string): Message[] | undefined {
  return useStored({
    key: [documentId, 'chat'],
    tables: [chatMessages],
    read: (sql) => readMessages(sql, documentId),
  });
}

export function chatSlot(documentId: string): ActionSlot {
  return `${documentId}/chat`;
}

export async function ask(
  { database, gate }: Runtime,
  document: StudyDocument,
  { content, retryOf, onAccepted }: Asking,
): Promise<ActionOutcome> {
  const question = {
    id: retryOf ?? randomUUID(),
    documentId: document.id,
    content: content.trim(),
  };
  const outcome = await gate.run(chatSlot(document.id), {
    async work({ send, onDelta }) {
      await database.write((sql) => putQuestion(sql, question));
      onAccepted?.();
      const history = await database.read((sql) => readHistory(sql, document.id));
      const passages = choosePassages(indexOf(document), question.content, history);
      const chunks = passages.map((range) => chunkAt(document.text, range));
      const reply = await send(
        'chat',
        { chunks, history, question: question.content },
        { onDelta },
      );
      return withSentSources(reply, chunks);
    },
    save: (sql, reply) => insertAnswer(sql, question, reply),
  });
  if (outcome === 'failed' || outcome === 'cancelled') {
    await database.write((sql) => failUnanswered(sql, question.id));
  }
  return outcome;
}

export async function clearChat({ database, gate }: Runtime, documentId: string): Promise<void> {
  await gate.cancel(chatSlot(documentId));
  await database.write((sql) => deleteMessages(sql, documentId));
}
