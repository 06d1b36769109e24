// What happens when a call to Mistral fails. The SDK's errors hold the learner's text, so none of
// them gets past this file; its own retries are not used because their wait ignores an abort.
import { ConnectionError, MistralError } from '@mistralai/mistralai/models/errors';
import { setTimeout as sleep } from 'node:timers/promises';
import { RelayError } from '../../RelayError';
import { LATEST_START_MS } from '../job';

const FIRST_WAIT_MS = 400;
const LONGEST_WAIT_MS = 8_000;

/** Random within its upper half, so that the parts of an action do not return in step. */
function backOffMs(failures: number): number {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** Retry-After is a number of seconds or a date. */
function retryAfterMs(headers: Headers): number {
  const value = headers.get('Retry-After') ?? '0';
  const seconds = Number(value);
  return Math.max(0, Number.isNaN(seconds) ? Date.parse(value) - Date.now() || 0 : seconds * 1000);
}

export async function withRetries<Reply>(
  attempt: () => Promise<Reply>,
  signal: AbortSignal,
): Promise<Reply> {
  const latestStart = Date.now() + LATEST_START_MS;
  let outages = 0;
  for (let failures = 0; ; failures += 1) {
    try {
      return await attempt();
    } catch (error) {
      signal.throwIfAborted();
      const answer = error instanceof MistralError ? error : undefined;
      const modelStatus = answer?.statusCode;
      let waitMs = backOffMs(failures);
      if (answer?.statusCode === 429) {
        waitMs += retryAfterMs(answer.headers);
        if (Date.now() + waitMs > latestStart) {
          const message = 'The AI is very busy right now. Please try again in a minute.';
          throw new RelayError(503, 'model-busy', message, { modelStatus });
        }
      } else {
        // One passing outage is forgiven, since it would throw away all the action's other parts.
        const isOutage = error instanceof ConnectionError || (modelStatus ?? 0) >= 500;
        outages += 1;
        if (!isOutage || outages > 1) {
          const message = 'The AI could not answer just now. Please try again.';
          throw new RelayError(502, 'model-failed', message, { modelStatus });
        }
      }
      await sleep(waitMs, undefined, { signal }).catch(() => signal.throwIfAborted());
    }
  }
}
