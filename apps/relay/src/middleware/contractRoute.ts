// Serves one route of the contract, as JSON or as NDJSON lines.
import { NDJSON, ROUTES, type RouteName, type StreamLine } from '@gistling/shared';
import { Router } from 'express';
import { RelayError } from '../RelayError';
import type { TakeTurn } from '../services/createTurns';
import type { Job, Service } from '../services/job';
import type { Model } from '../services/model';
import { addressOf } from './addressOf';
import { onceOver } from './onceOver';
import { bodyReader, expectedBytes } from './readBody';

/** What every route shares. */
export interface RouteContext {
  /** The model, metered for the caller at that address. */
  modelFor: (address: string) => Model;
  takeTurn: TakeTurn;
  timeoutMs: number;
}

/** Made once, since a new error's stack would hold the request in memory as long as the signal. */
const OVER = new DOMException('The request is over.', 'AbortError');

/** Rejects as soon as the signal aborts, even if the work is slow to notice. */
function untilAborted<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
    work().then(resolve, reject);
  });
}

export function contractRoute<Name extends RouteName>(
  name: Name,
  service: Service<Name>,
  { modelFor, takeTurn, timeoutMs }: RouteContext,
): Router {
  const readBody = bodyReader(name);
  return Router().post(ROUTES[name].path, async (request, response) => {
    const abort = new AbortController();
    const deadline = setTimeout(() => {
      abort.abort(new RelayError(504, 'timeout', 'This took too long. Please try again.'));
    }, timeoutMs);
    // Also after a failure, which leaves the action's other parts running.
    onceOver(request, response, () => {
      clearTimeout(deadline);
      abort.abort(OVER);
    });

    const streams = request.accepts(['json', NDJSON]) === NDJSON;
    const write = (line: StreamLine): void => {
      if (!streams || response.writableEnded) return;
      if (!response.headersSent) {
        // Unless told otherwise, nginx holds the lines back and may spool them to disk.
        response.type(`${NDJSON}; charset=utf-8`).set('X-Accel-Buffering', 'no');
      }
      response.write(`${JSON.stringify(line)}\n`);
    };
    const address = addressOf(request);
    const job: Job = {
      model: modelFor(address),
      signal: abort.signal,
      onProgress: (progress) => write({ type: 'progress', ...progress }),
      onDelta: (text) => write({ type: 'delta', text }),
    };

    const body = await untilAborted(job.signal, () => readBody(request, response));
    const turn = { address, bytes: expectedBytes(name, request), signal: job.signal };
    const result = await untilAborted(job.signal, () =>
      // Web pages wait in a line of their own, so that slow sites cannot use up the turns.
      name === 'fetchUrl' ? service(body, job) : takeTurn(turn, () => service(body, job)),
    );
    write({ type: 'result', result });
    if (streams) response.end();
    else response.json(result);
  });
}
