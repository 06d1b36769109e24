// What happens to work in flight on a hang-up, at the deadline, after a failure and under overload.
import { INSTALL_ID_HEADER } from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, it } from 'vitest';
import type { MistralMock } from '../support/mistralMock';
import { jpegSaying, textOfPage } from '../support/ocrPages';
import { from, ONE_PAGE, startPair, until } from './startPair';

const HANG = { fault: 'hang' } as const;
const THREE_PAGES = { pages: ['One', 'Two', 'Three'].map(jpegSaying) };

async function finalStates({ requests }: MistralMock) {
  await until(() => requests.every(({ state }) => state !== 'open'));
  return requests.map(({ state }) => state).sort();
}

const rawScan = (body = JSON.stringify(ONE_PAGE)) =>
  `POST /ocr HTTP/1.1\r\nHost: relay\r\n${INSTALL_ID_HEADER}: ${randomUUID()}\r\n` +
  `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`;

const connectTo = (url: string) => connect(Number(new URL(url).port), '127.0.0.1');

it('aborts every call to Mistral when the phone hangs up', async () => {
  const { mock, relay } = await startPair();
  mock.failNext(HANG, HANG, HANG);
  const phone = new AbortController();
  const answer = relay.post('ocr', THREE_PAGES, { signal: phone.signal });
  await until(() => mock.requests.length === 3);
  phone.abort();
  await expect(answer).rejects.toThrow();
  expect(await finalStates(mock)).toEqual(['aborted', 'aborted', 'aborted']);
});

it('aborts the other parts when one fails, and ends a stream with an error line', async () => {
  const { mock, relay } = await startPair();
  let hasProgress = false;
  mock.options.recognise = async (page) => {
    if (textOfPage(page) === 'One') return 'One';
    await until(() => hasProgress && mock.requests.length === 3);
    return textOfPage(page) === 'Two' ? { status: 401 } : HANG;
  };
  const { lines } = await relay.stream('ocr', THREE_PAGES, { onLine: () => (hasProgress = true) });
  expect(lines).toMatchObject([{ type: 'progress' }, { type: 'error', status: 502 }]);
  expect(await finalStates(mock)).toEqual(['aborted', 'answered', 'answered']);
});

describe('at the deadline', () => {
  it('answers 504 and aborts the call', async () => {
    const { mock, scan } = await startPair({}, { timeoutMs: 1_500 });
    mock.failNext(HANG);
    expect(await scan()).toBe(504);
    expect(await finalStates(mock)).toEqual(['aborted']);
  });

  it('answers even if the work ignores its signal', async () => {
    const { mock, scan } = await startPair({}, { timeoutMs: 100 });
    mock.model.recognise = () => new Promise(() => {});
    expect(await scan()).toBe(504);
  });

  it('gives up on a body that never arrives', async () => {
    const { relay } = await startPair({}, { timeoutMs: 100 });
    const socket = connectTo(relay.url);
    socket.write(rawScan().slice(0, -5));
    expect(String(await once(socket, 'data'))).toContain('HTTP/1.1 504');
    socket.destroy();
  });
});

describe('under overload', () => {
  it('answers 503 while it is full, and keeps room for other addresses', async () => {
    const { mock, relay, scan } = await startPair({ MAX_ACTIONS: '2' });
    let isReleased = false;
    mock.options.recognise = () => until(() => isReleased).then(() => 'Done');

    const first = scan(from('192.0.2.1'));
    await until(() => mock.requests.length === 1);
    expect(await scan(from('192.0.2.1'))).toBe(503);
    const second = scan(from('192.0.2.2'));
    await until(() => mock.requests.length === 2);
    const { status, headers } = await relay.post('ocr', ONE_PAGE, from('192.0.2.3'));
    expect([status, headers.get('Retry-After')]).toEqual([503, '5']);
    expect((await fetch(`${relay.url}/health`)).status).toBe(200);

    isReleased = true;
    expect([await first, await second, await scan(from('192.0.2.1'))]).toEqual([200, 200, 200]);
  });

  it('bounds the bytes in hand too', async () => {
    const { mock, relay, scan } = await startPair({ MAX_BODY_MEGABYTES: '1' });
    const large = { pages: [jpegSaying('x'.repeat(500_000))] };
    mock.failNext(HANG);
    relay.post('ocr', large, from('192.0.2.1')).catch(() => {});
    await until(() => mock.requests.length === 1);
    expect((await relay.post('ocr', large, from('192.0.2.2'))).status).toBe(503);
    expect(await scan(from('192.0.2.2'))).toBe(200);
  });

  it('frees the places of requests that were queued on one lost connection', async () => {
    const { mock, relay, scan } = await startPair({ MAX_ACTIONS: '6' });
    mock.failNext(HANG, HANG, HANG);
    const socket = connectTo(relay.url);
    socket.write(rawScan() + rawScan() + rawScan());
    await until(() => mock.requests.length === 3);
    socket.destroy();
    expect(await finalStates(mock)).toEqual(['aborted', 'aborted', 'aborted']);
    mock.options.recognise = () => until(() => mock.requests.length === 6).then(() => 'Done');
    expect(await Promise.all([scan(), scan(), scan()])).toEqual([200, 200, 200]);
  });
});
