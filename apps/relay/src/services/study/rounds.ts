// Runs the model calls of one request side by side, reports progress, and allows one further round.
import { REQUEST_TIMEOUT_MS } from '@gistling/shared';
import { RelayError } from '../../RelayError';
import type { Job } from '../job';
import type { ModelCall, ModelReply } from '../model';

/** The further round is given up in time to answer with what the first one brought. */
const FURTHER_ROUND_ENDS_MS = REQUEST_TIMEOUT_MS - 10_000;

export type Reply = Pick<ModelReply, 'text' | 'finished'>;
const NO_REPLY: Reply = { text: '', finished: false };

/** Each gives the replies in the order of the calls, with an empty one for a call that failed. */
export interface Rounds {
  planned(calls: ModelCall[]): Promise<Reply[]>;
  /** Makes calls only the first time that it is given any. */
  further(calls: ModelCall[]): Promise<Reply[]>;
}

export function partFailed(): RelayError {
  const message = 'The AI could not work through all of this text. Please try again.';
  return new RelayError(502, 'part-failed', message);
}

export function startRounds({ model, signal, onProgress }: Job, plannedCalls: number): Rounds {
  const giveUpAt = Date.now() + FURTHER_ROUND_ENDS_MS;
  let total = plannedCalls;
  let done = 0;
  onProgress({ done, total });

  async function ask(call: ModelCall): Promise<Reply | RelayError> {
    const outcome = await model.complete(call, signal).catch((error: unknown) => {
      if (signal.aborted || !(error instanceof RelayError)) throw error;
      return error;
    });
    done += 1;
    onProgress({ done, total });
    return outcome;
  }

  return {
    async planned(calls) {
      let failures = 0;
      return Promise.all(
        calls.map(async (call) => {
          const outcome = await ask(call);
          if (!(outcome instanceof RelayError)) return outcome;
          failures += 1;
          // Asking again helps neither against a limit nor when the model is down altogether.
          if (outcome.status !== 502 || failures === calls.length) throw outcome;
          return NO_REPLY;
        }),
      );
    },

    async further(calls) {
      if (total > plannedCalls || Date.now() >= giveUpAt) return calls.map(() => NO_REPLY);
      if (calls.length === 0) return [];
      signal.throwIfAborted();
      total += calls.length;
      onProgress({ done, total });
      let timer: NodeJS.Timeout | undefined;
      const late = new Promise<Reply>((resolve) => {
        timer = setTimeout(resolve, giveUpAt - Date.now(), NO_REPLY);
      });
      const outcomes = await Promise.all(
        calls.map((call) => Promise.race([ask(call), late])),
      ).finally(() => clearTimeout(timer));
      return outcomes.map((outcome) => (outcome instanceof RelayError ? NO_REPLY : outcome));
    },
  };
}
