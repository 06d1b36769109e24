// The model that answers when there is no Mistral key. It works from the text that it is given.
import type { Model } from '@gistling/relay/src/services/model';
import { setTimeout as pause } from 'node:timers/promises';
import { chatReply } from './chatReply';
import { readPage } from './readPage';
import { studyReply } from './studyReply';

export const standInModel: Model = {
  async complete(call, signal) {
    const text = call.format ? studyReply(call) : chatReply(call);
    for (const piece of call.onDelta ? (text.match(/[^]{1,24}/gu) ?? []) : []) {
      call.onDelta?.(piece);
      // Slow enough that a chat answer is seen to stream.
      if (!call.format) await pause(15, undefined, { signal });
    }
    return { text, finished: true, tokens: { input: 0, output: 0 } };
  },
  recognise: readPage,
};
