// The relay's Model on Mistral's own SDK.
import { MistralCore } from '@mistralai/mistralai/core.js';
import { HTTPClient } from '@mistralai/mistralai/lib/http.js';
import { setMaxListeners } from 'node:events';
import PQueue from 'p-queue';
import { ConfigError, type RelayConfig } from '../../config/readConfig';
import type { Model } from '../model';
import { completeChat, recognisePage, streamChat } from './requests';
import { withRetries } from './withRetries';

export function createMistralModel(config: RelayConfig): Model {
  const { MISTRAL_API_KEY: apiKey, MISTRAL_BASE_URL: serverURL } = config;
  if (apiKey === undefined) {
    throw new ConfigError('MISTRAL_API_KEY is not set. Create a key at console.mistral.ai.');
  }
  const calls = new PQueue({ concurrency: config.MAX_MODEL_CALLS });

  function send<Reply>(
    request: (client: MistralCore) => Promise<Reply>,
    signal: AbortSignal,
  ): Promise<Reply> {
    // All the parts of an action listen to one signal.
    setMaxListeners(Infinity, signal);
    // The SDK loses a signal of its own at the next garbage collection, so fetch gets it directly.
    const httpClient = new HTTPClient({ fetcher: (input) => fetch(input, { signal }) });
    const attempt = (): Promise<Reply> =>
      request(new MistralCore({ apiKey, serverURL, httpClient }));
    // A call keeps its place while it backs off, so that a rate limit slows the whole relay.
    return calls.add(() => withRetries(attempt, signal), { signal });
  }

  return {
    complete: (call, signal) => {
      const chat = call.onDelta ? streamChat : completeChat;
      return send((client) => chat(client, config.MISTRAL_CHAT_MODEL, call), signal);
    },
    recognise: (page, signal) =>
      send((client) => recognisePage(client, config.MISTRAL_OCR_MODEL, page), signal),
  };
}
