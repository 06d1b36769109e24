// The HTTP server around the relay: it listens, and can stop without dropping an answer.
import { REQUEST_TIMEOUT_MS } from '@gistling/shared';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ConfigError, type RelayConfig } from './config/readConfig';

/** Longer than proxies keep an idle connection, so that none reuses one just as we close it. */
const KEEP_ALIVE_MS = 125_000;
const HEADERS_TIMEOUT_MS = 15_000;
/** By then every request has met its own deadline, and had time to say so. */
const LONGEST_REQUEST_MS = REQUEST_TIMEOUT_MS + 2_000;

interface Serving {
  port: number;
  /** Takes no more connections, and resolves once the requests in hand are answered. */
  drain: () => Promise<void>;
}

export async function serve(relay: RequestListener, config: RelayConfig): Promise<Serving> {
  const timeouts = {
    keepAliveTimeout: KEEP_ALIVE_MS,
    headersTimeout: HEADERS_TIMEOUT_MS,
    requestTimeout: LONGEST_REQUEST_MS,
  };
  const server = createServer(timeouts, (request, response) => {
    if (!server.listening) response.setHeader('Connection', 'close');
    relay(request, response);
  });

  server.listen({ host: config.HOST, port: config.PORT, backlog: 4_096 });
  await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new ConfigError(`HOST, PORT: Cannot listen on ${config.HOST}:${config.PORT} (${code}).`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      // A connection stays open after its last answer, and would hold the server up.
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const cutOff = setTimeout(() => server.closeAllConnections(), LONGEST_REQUEST_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(cutOff);
    },
  };
}
