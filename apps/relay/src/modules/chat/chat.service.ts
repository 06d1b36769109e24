// Answers one question from the passages sent with it.
import { CHAT_ANSWER_CHARS } from '@gistling/shared';
import { RelayError } from '../../RelayError';
import type { Service } from '../../services/job';
import { numberSentences } from '../../services/numberedText';
import { chatMessages } from './chat.prompt';

const MARKER = / ?\[(\d+|NONE:\w+)\]/g;

export const answerQuestion: Service<'chat'> = async ({ chunks, history, question }, job) => {
  const sentences = numberSentences(chunks);
  let pending = '';
  const onDelta = (delta: string): void => {
    pending += delta;
    const held = pending.search(/ ?(?:\[[^\]]*)?$/);
    const text = pending.slice(0, held).replace(MARKER, '');
    pending = pending.slice(held);
    if (text) job.onDelta(text);
  };
  const messages = chatMessages(sentences, history, question);
  const reply = await job.model.complete(
    { messages, maxTokens: 2_000, temperature: 0.2, onDelta },
    job.signal,
  );
  const answer = reply.text.replace(MARKER, '').trim();
  if (!reply.finished || !answer || answer.length > CHAT_ANSWER_CHARS) {
    throw new RelayError(502, 'incomplete-answer', 'The answer broke off. Please try again.');
  }
  if (reply.text.includes('[NONE')) return { answer, grounding: 'not-covered', sources: [] };
  const cited = new Set([...reply.text.matchAll(MARKER)].map((match) => Number(match[1])));
  const sources = sentences
    .filter(({ number }) => cited.has(number))
    .map(({ start, end }) => ({ start, end }));
  return { answer, grounding: sources.length > 0 ? 'sourced' : 'unsourced', sources };
};
