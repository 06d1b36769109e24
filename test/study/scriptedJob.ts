// Runs a study service against a model that is a plain function.
import { studyReply } from '@gistling/dev/standInModel/studyReply';
import type { Job } from '@gistling/relay/src/services/job';
import type { ModelCall } from '@gistling/relay/src/services/model';
import { countWords, PLAN_WORDS, splitIntoChunks, type Progress } from '@gistling/shared';

export const chunksOf = (text: string) => splitIntoChunks(text, PLAN_WORDS.premium);

export const promptOf = (call: ModelCall) => call.messages.at(-1)!.content;

/** The stand-in's reply, after `change` has had its way with it. */
export function editedReply(call: ModelCall, change: (reply: any) => void) {
  const reply = JSON.parse(studyReply(call));
  change(reply);
  return JSON.stringify(reply);
}

/** The fifths of the text, from 0, in which the middles of the items' sources lie. */
export function fifthsReached(text: string, items: { source: { start: number; end: number } }[]) {
  const words = countWords(text);
  const fifths = items.map(({ source: { start, end } }) => {
    const before = countWords(text.slice(0, start)) + countWords(text.slice(start, end)) / 2;
    return Math.floor((5 * before) / words);
  });
  return [...new Set(fifths)].sort();
}

export function scriptedJob(
  reply: (call: ModelCall, index: number) => string | Promise<string> = studyReply,
) {
  const calls: ModelCall[] = [];
  const progress: Progress[] = [];
  const job: Job = {
    model: {
      async complete(call) {
        const text = await reply(call, calls.push(call) - 1);
        return { text, finished: text.endsWith(']}'), tokens: { input: 0, output: 0 } };
      },
      recognise: () => Promise.reject(new Error('No study service reads pages.')),
    },
    signal: new AbortController().signal,
    onProgress: (step) => progress.push(step),
    onDelta: () => undefined,
  };
  return { ...job, calls, progress };
}
