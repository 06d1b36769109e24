// Starts the real relay on a free port, and calls a relay the way the app does.
import { createRelay } from '@gistling/relay/src/createRelay';
import type { Model } from '@gistling/relay/src/services/model';
import {
  INSTALL_ID_HEADER,
  NDJSON,
  ROUTES,
  streamLineSchema,
  type RouteName,
  type StreamLine,
} from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import { listen } from './listen';

interface PostOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function relayCaller(url: string) {
  /** Each request comes from a new install, unless its headers name one. */
  const send = (route: RouteName, body: unknown, { headers, signal }: PostOptions = {}) =>
    fetch(url + ROUTES[route].path, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        [INSTALL_ID_HEADER]: randomUUID(),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
      signal,
    });

  return {
    /** Asks for JSON. `body` is the result, or `{ error }`. */
    async post(route: RouteName, request: unknown, options?: PostOptions) {
      const response = await send(route, request, options);
      const body: any = await response.json();
      return { status: response.status, headers: response.headers, body };
    },

    /** Asks for NDJSON. A refusal that came before any line is given as an `error` line too. */
    async stream(
      route: RouteName,
      request: unknown,
      options: PostOptions & { onLine?: (line: StreamLine) => void } = {},
    ) {
      const response = await send(route, request, {
        ...options,
        headers: { Accept: NDJSON, ...options.headers },
      });
      const { status, headers } = response;
      if (!response.ok) {
        const refusal = { type: 'error', status, ...(await response.json()) };
        return { status, headers, lines: [streamLineSchema.parse(refusal)] };
      }
      const lines: StreamLine[] = [];
      let unfinished = '';
      for await (const piece of response.body!.pipeThrough(new TextDecoderStream())) {
        const texts = (unfinished + piece).split('\n');
        unfinished = texts.pop()!;
        for (const text of texts) {
          const line = streamLineSchema.parse(JSON.parse(text));
          lines.push(line);
          options.onLine?.(line);
        }
      }
      return { status, headers, lines };
    },
  };
}

export async function startRelay(
  model: Model,
  options: Omit<Parameters<typeof createRelay>[0], 'model'> = {},
) {
  const server = await listen(createRelay({ model, ...options }));
  return { ...server, ...relayCaller(server.url) };
}
