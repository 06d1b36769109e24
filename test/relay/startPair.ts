// A relay and its Mistral mock that live for one test.
import { readConfig } from '@gistling/relay/src/config/readConfig';
import { INSTALL_ID_HEADER } from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { startMistralMock } from '../support/mistralMock';
import { jpegSaying, textOfPage } from '../support/ocrPages';
import { startRelay } from '../support/startRelay';

export const ONE_PAGE = { pages: [jpegSaying('Ice floats.')] };
export const ONE_QUESTION = { chunks: [{ start: 0, text: 'Ice floats.' }], question: 'Does it?' };

/** The headers of a phone behind the operator's proxy. */
export const from = (address: string, installId: string = randomUUID()) => ({
  headers: { 'X-Forwarded-For': address, [INSTALL_ID_HEADER]: installId },
});

export const until = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 20_000, interval: 10 });

export async function startPair(
  settings: Record<string, string> = {},
  options: Parameters<typeof startRelay>[1] = {},
) {
  const mock = await startMistralMock({ recognise: textOfPage });
  const config = readConfig({ ...mock.env, TRUST_PROXY_HOPS: '1', ...settings });
  const relay = await startRelay(mock.model, { config, ...options });
  onTestFinished(async () => void (await Promise.all([relay.close(), mock.close()])));
  /** The status with which one page is answered. */
  const scan = async (sender?: Parameters<typeof relay.post>[2]) =>
    (await relay.post('ocr', ONE_PAGE, sender)).status;
  return { mock, relay, scan };
}
