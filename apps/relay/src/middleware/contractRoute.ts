// Serves one route of the contract, as JSON or as NDJSON lines.
import { NDJSON, ROUTES, type RequestOf, type RouteName, type StreamLine } from '@gistling/shared';
import express, { Router } from 'express';
import { RelayError } from '../RelayError';
import type { Service } from '../services/job';
import type { Model } from '../services/model';

/** What every route shares. */
export interface RouteContext {
  model: Model;
  timeoutMs: number;
}

export function contractRoute<Name extends RouteName>(
  name: Name,
  service: Service<Name>,
  { model, timeoutMs }: RouteContext,
): Router {
  const { path, request: schema } = ROUTES[name];
  return Router().post(path, express.json({ limit: '11mb' }), async (request, response) => {
    const body = schema.safeParse(request.body);
    if (!body.success) throw new RelayError(400, 'bad-request', 'The request was not understood.');

    const abort = new AbortController();
    const late = new RelayError(504, 'timeout', 'This took too long. Please try again.');
    const deadline = setTimeout(() => abort.abort(late), timeoutMs);
    response.on('close', () => {
      clearTimeout(deadline);
      abort.abort();
    });

    const streams = request.accepts(['json', NDJSON]) === NDJSON;
    const write = (line: StreamLine): void => {
      if (!streams || response.writableEnded) return;
      if (!response.headersSent) response.type(`${NDJSON}; charset=utf-8`);
      response.write(`${JSON.stringify(line)}\n`);
    };
    const result = await service(body.data as RequestOf<Name>, {
      model,
      signal: abort.signal,
      onProgress: (progress) => write({ type: 'progress', ...progress }),
      onDelta: (text) => write({ type: 'delta', text }),
    });
    write({ type: 'result', result });
    if (streams) response.end();
    else response.json(result);
  });
}
