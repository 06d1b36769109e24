// The stand-in's side of summaries, quizzes and cards: it answers from the text in the prompt.
import type { ModelCall } from '@gistling/relay/src/services/model';
import { cardsReply, questionsReply } from './studyGaps';
import { summaryReply } from './studySummary';
import { readLines } from './studyText';

const REPLIES = new Map([
  ['summary', summaryReply],
  ['questions', questionsReply],
  ['cards', cardsReply],
]);

export function studyReply({ messages, format }: ModelCall): string {
  const reply = REPLIES.get(format?.name ?? '');
  if (!reply) throw new Error(`The stand-in cannot write "${format?.name}".`);
  const [document = '', task = ''] = (messages.at(-1)?.content ?? '').split('</document>');
  return JSON.stringify({ language: 'Unknown', ...reply(task, readLines(document)) });
}
