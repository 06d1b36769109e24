// Makes a flashcard of a chat answer.
import { CHAT_HISTORY_MESSAGES } from '@gistling/shared';
import { markdownToPlain } from '../../lib/markdown';
import { keepAsCards } from '../cards/deck';
import type { Runtime } from '../runtime/runtime';
import { readMessages, type Message } from './chatSql';
import { readQuestion } from './passages/question';

/**
 * The front for a card made of an answer. "And why?" cannot stand alone, so it brings what it
 * follows.
 */
function cardFrontFor(messages: readonly Message[], answerIndex: number): string {
  const asked = messages
    .slice(Math.max(0, answerIndex - CHAT_HISTORY_MESSAGES), answerIndex)
    .filter(({ role, state }) => role === 'user' && state === 'done');
  const front: string[] = [];
  for (const { content } of asked.reverse()) {
    front.unshift(content);
    const { namesTopic, overview } = readQuestion(content);
    if (namesTopic || overview) break;
  }
  return front.join(' ');
}

export async function keepAnswerAsCard(
  runtime: Runtime,
  { id, documentId, content, sources }: Message,
): Promise<void> {
  const messages = await runtime.database.read((sql) => readMessages(sql, documentId));
  const answerIndex = messages.findIndex((message) => message.id === id);
  await keepAsCards(runtime, documentId, [
    {
      front: cardFrontFor(messages, answerIndex),
      back: markdownToPlain(content),
      source: sources[0] ?? null,
    },
  ]);
}
