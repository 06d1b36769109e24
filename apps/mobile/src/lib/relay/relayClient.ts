// The HTTP client for the relay, the only server that the app talks to.
import {
  errorBodySchema,
  INSTALL_ID_HEADER,
  NDJSON,
  REQUEST_TIMEOUT_MS,
  ROUTES,
  streamLineSchema,
  type Progress,
  type RequestOf,
  type ResultOf,
  type RouteName,
  type StreamLine,
} from '@gistling/shared';
import axios from 'axios';
import { Problem } from '../Problem';

export interface RelayListeners {
  onProgress?: (progress: Progress) => void;
  onDelta?: (text: string) => void;
}

interface SendOptions extends RelayListeners {
  installId: string;
  signal: AbortSignal;
}

export interface RelayClient {
  /** Rejects with a Problem. */
  send<Name extends RouteName>(
    name: Name,
    body: RequestOf<Name>,
    options: SendOptions,
  ): Promise<ResultOf<Name>>;
}

const passing = (message: string): Problem => new Problem(message, { retryable: true });
export const connectionLost = (): Problem => passing('The connection was lost.');

function refusal(status: number, message: string | undefined): Problem {
  if (!message) return passing('The service is not available right now.');
  return new Problem(message, { retryable: status >= 500 || status === 429 });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Takes the growing response and passes on each new whole line. Returns the closing line, once
 * seen.
 */
function lineReader(listeners: RelayListeners): (received: string) => StreamLine | undefined {
  let consumed = 0;
  let closing: StreamLine | undefined;
  return (received) => {
    const end = received.lastIndexOf('\n') + 1;
    for (const raw of received.slice(consumed, end).split('\n').slice(0, -1)) {
      const line = streamLineSchema.safeParse(parseJson(raw)).data;
      if (line?.type === 'progress') listeners.onProgress?.({ done: line.done, total: line.total });
      else if (line?.type === 'delta') listeners.onDelta?.(line.text);
      else closing ??= line;
    }
    consumed = Math.max(consumed, end);
    return closing;
  };
}

export function createRelayClient(baseURL: string, timeoutMs = REQUEST_TIMEOUT_MS): RelayClient {
  const http = axios.create({
    baseURL,
    responseType: 'text',
    validateStatus: null,
    withCredentials: false,
  });

  return {
    async send<Name extends RouteName>(name: Name, body: RequestOf<Name>, options: SendOptions) {
      // axios's own timeout only measures silence on iOS, so the deadline is an abort.
      const abort = new AbortController();
      const stop = (): void => abort.abort();
      const deadline = setTimeout(stop, timeoutMs);
      options.signal.addEventListener('abort', stop);
      if (options.signal.aborted) stop();

      const readLines = lineReader(options);
      const response = await http
        .post<string>(ROUTES[name].path, body, {
          signal: abort.signal,
          headers: { Accept: NDJSON, [INSTALL_ID_HEADER]: options.installId },
          onDownloadProgress: ({ event }) => readLines(event?.target?.responseText ?? ''),
        })
        .catch(() => {
          throw abort.signal.aborted ? passing('This took too long.') : connectionLost();
        })
        .finally(() => {
          clearTimeout(deadline);
          options.signal.removeEventListener('abort', stop);
        });

      if (response.status !== 200) {
        const fault = errorBodySchema.safeParse(parseJson(response.data)).data?.error;
        throw refusal(response.status, fault?.message);
      }
      const closing = readLines(response.data);
      if (closing?.type === 'error') throw refusal(closing.status, closing.error.message);
      if (closing?.type !== 'result') throw connectionLost();
      const result = ROUTES[name].result.safeParse(closing.result);
      if (!result.success) throw passing('The answer could not be read.');
      return result.data as ResultOf<Name>;
    },
  };
}
