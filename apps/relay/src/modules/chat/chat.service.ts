// Answers one question from the passages sent with it.
import { CHAT_ANSWER_CHARS, countWords, type ResultOf } from '@gistling/shared';
import { RelayError } from '../../RelayError';
import type { Service } from '../../services/job';
import { numberSentences } from '../../services/numberedText';
import { AnswerStream } from './AnswerStream';
import { chatMessages } from './chat.prompt';
import { separateCitations } from './citations';
import { findNotCovered } from './notCovered';
import { sourcesOf, type Sent } from './sources';

/** Room for the prompt's 500 words and their citations, also at three tokens a word. */
const MAX_TOKENS = 2_000;
const TEMPERATURE = 0.2;

function readAnswer(written: string, sent: Sent): ResultOf<'chat'> {
  const notCovered = findNotCovered(written);
  const { text, citations } = separateCitations(written.slice(0, notCovered?.at), sent.text);
  const sources = sourcesOf(citations, sent);
  if (sources.length > 0 && countWords(text) > 0) {
    // A marker after sourced statements concerns only the rest of the question.
    const answer = (text.replace(/\S$/, '$& ') + (notCovered?.sentence ?? '')).trim();
    return { answer, grounding: 'sourced', sources };
  }
  return notCovered
    ? { answer: notCovered.sentence, grounding: 'not-covered', sources: [] }
    : { answer: text.trim(), grounding: 'unsourced', sources: [] };
}

export const answerQuestion: Service<'chat'> = async ({ chunks, history, question }, job) => {
  const sentences = numberSentences(chunks);
  const sent = { chunks, sentences, text: chunks.map(({ text }) => text).join('\n') };
  const stream = new AnswerStream(sent.text, job.onDelta);
  const reply = await job.model.complete(
    {
      messages: chatMessages(sentences, history, question),
      maxTokens: MAX_TOKENS,
      temperature: TEMPERATURE,
      onDelta: (delta) => stream.push(delta),
    },
    job.signal,
  );

  const result = readAnswer(reply.text, sent);
  const { answer } = result;
  if (!reply.finished || countWords(answer) === 0 || answer.length > CHAT_ANSWER_CHARS) {
    throw new RelayError(502, 'incomplete-answer', 'The answer broke off. Please try again.');
  }
  stream.extendTo(answer);
  return result;
};
