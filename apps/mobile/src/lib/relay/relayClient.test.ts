import { listen } from '@gistling/test/support/listen';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { Problem } from '../Problem';
import { createRelayClient } from './relayClient';
import { secureRelayUrl } from './secureRelayUrl';

async function clientOf(respond) {
  const server = await listen((_request, response) => respond(response));
  onTestFinished(server.close);
  const options = { installId: 'id', signal: new AbortController().signal };
  return () =>
    createRelayClient(server.url).send('fetchUrl', { url: 'https://example.org' }, options);
}

const fault = { code: 'x', message: 'In its own words.' };

it.each([
  ['a refusal', 422, JSON.stringify({ error: fault }), fault.message, false],
  ['a rate limit', 429, JSON.stringify({ error: fault }), fault.message, true],
  [
    'a proxy’s error page',
    502,
    '<html>Bad gateway</html>',
    'The service is not available right now.',
    true,
  ],
  [
    'an error line',
    200,
    `${JSON.stringify({ type: 'error', status: 504, error: fault })}\n`,
    fault.message,
    true,
  ],
  [
    'a result cut short',
    200,
    '{"type":"result","result":{"title":"a","te',
    'The connection was lost.',
    true,
  ],
  [
    'a result of the wrong shape',
    200,
    '{"type":"result","result":{}}\n',
    'The answer could not be read.',
    true,
  ],
])('explains %s', async (_, status, body, message, retryable) => {
  const send = await clientOf((response) => response.writeHead(status).end(body));
  await expect(send()).rejects.toMatchObject({ message, retryable });
});

it('turns any nonsense into a Problem', async () => {
  let body = '';
  const send = await clientOf((response) => response.end(body));
  const property = fc.asyncProperty(fc.array(fc.oneof(fc.json(), fc.string())), async (lines) => {
    body = lines.join('\n');
    await expect(send()).rejects.toBeInstanceOf(Problem);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('accepts only an https relay for a release', () => {
  expect(secureRelayUrl('https://relay.example')).toBe('https://relay.example');
  for (const address of [undefined, '', 'http://relay.example', 'relay.example', 'https://']) {
    expect(() => secureRelayUrl(address)).toThrow('https://');
  }
});
