// The notice's promises about the relay, on every route, on success and on every kind of failure.
import { PAGE_LIMITS } from '@gistling/relay/src/modules/fetchUrl/fetchUrl.service';
import { createLogger } from '@gistling/relay/src/services/logger';
import { ROUTES } from '@gistling/shared';
import { afterAll, describe, expect, it } from 'vitest';
import { listen } from '../support/listen';
import type { MockFailure } from '../support/mistralMock';
import * as marked from './markers';
import { from, startPair, until } from './startPair';

const { ANY_MARKER, MARKED_SENDER, MARKER } = marked;
const HANG = { fault: 'hang' } as const;

// The web page's site fails in the same ways as Mistral.
let upstreamFailure: MockFailure | undefined;
let upstreamCalls = 0;
const site = await listen((_request, response) => {
  upstreamCalls += 1;
  const { status = 200, fault }: { status?: number; fault?: string } = upstreamFailure ?? {};
  response.writeHead(status, { 'Content-Type': fault === 'garbage' ? 'font/ttf' : 'text/html' });
  if (fault === 'drop') response.destroy();
  else if (fault !== 'hang') response.end(marked.MARKED_PAGE_HTML);
});
PAGE_LIMITS.allowedAddresses = ['127.0.0.1'];
afterAll(() => site.close());

async function start(settings = {}, timeoutMs?: number) {
  upstreamFailure = undefined;
  upstreamCalls = 0;
  const lines: string[] = [];
  const logger = createLogger('info', { write: (line) => void lines.push(line) });
  const { mock, relay } = await startPair(settings, { logger, timeoutMs });
  for (const name of ['reply', 'recognise'] as const) {
    mock.options[name] = (asked: any): any => {
      upstreamCalls += 1;
      return upstreamFailure ?? marked.standIn[name]!(asked);
    };
  }
  /** Waits for that many log lines, and returns them once they are known to hold no marker. */
  async function cleanLog(count: number) {
    await until(() => lines.length >= count);
    expect(lines.join('')).not.toMatch(ANY_MARKER);
    return lines.map((line) => JSON.parse(line));
  }
  return { mock, relay, cleanLog };
}

function cleanStatus({ status, headers, body }: { status: number; headers: Headers; body: any }) {
  expect(headers.get('Cache-Control')).toBe('no-store');
  expect(JSON.stringify([body, ...headers])).not.toMatch(ANY_MARKER);
  expect(body.error.message).toMatch(/^[A-Z].*\.$/);
  return status;
}

const requests = marked.markedRequests(site.url);

it('covers every route of the contract', () => {
  expect(requests.map(([route]) => route).sort()).toEqual(Object.keys(ROUTES).sort());
});

describe.each(requests)('%s', (route, body) => {
  it('answers, logs only the route and the time, and tells Mistral nothing of the sender', async () => {
    const { mock, relay, cleanLog } = await start();
    const plain = await relay.post(route, body, MARKED_SENDER);
    const streamed = await relay.stream(route, body, MARKED_SENDER);
    expect(JSON.stringify(ROUTES[route].result.parse(plain.body))).toContain(MARKER);
    expect(streamed.lines.at(-1)?.type).toBe('result');
    for (const { headers } of [plain, streamed]) {
      expect([headers.get('Cache-Control'), headers.get('ETag')]).toEqual(['no-store', null]);
    }
    for (const line of await cleanLog(2)) {
      expect(Object.keys(line)).toEqual(['level', 'time', 'route', 'ms', 'msg']);
    }
    expect(JSON.stringify(mock.requests)).not.toMatch(marked.SENDER_MARKER);
  });

  it('leaks nothing when it refuses a request', async () => {
    const { relay, cleanLog } = await start({ INSTALL_REQUESTS_PER_HOUR: '2' });
    const refuse = async (sent: unknown, sender = MARKED_SENDER) =>
      cleanStatus(await relay.post(route, sent, sender));
    expect(await refuse(`{"text": ${MARKER}}`)).toBe(400);
    expect(await refuse({ ...body, [MARKER]: MARKER })).toBe(400);
    expect(await refuse({ text: MARKER.repeat(1_300_000) })).toBe(413);
    expect(await refuse(body, from(MARKER, MARKER))).toBe(400);
    expect(await refuse(body)).toBe(429);
    await cleanLog(5);
  });

  it('leaks nothing when Mistral or the site fails', async () => {
    const { relay, cleanLog } = await start();
    for (upstreamFailure of marked.MISTRAL_FAILURES) {
      const status = cleanStatus(await relay.post(route, body, MARKED_SENDER));
      expect(status).toBeGreaterThanOrEqual(route === 'fetchUrl' ? 400 : 500);
    }
    await cleanLog(marked.MISTRAL_FAILURES.length);
  });

  it('leaks nothing under overload, or when the phone hangs up', async () => {
    const { relay, cleanLog } = await start({ MAX_ACTIONS: '1' });
    upstreamFailure = HANG;
    const phone = new AbortController();
    relay.post(route, body, { ...MARKED_SENDER, signal: phone.signal }).catch(() => {});
    await until(() => upstreamCalls);
    expect(cleanStatus(await relay.post(route, body, MARKED_SENDER))).toBe(503);
    phone.abort();
    expect(await cleanLog(2)).toMatchObject([{ code: 'overloaded' }, { msg: 'hung up' }]);
  });

  it('leaks nothing at the deadline', async () => {
    const { relay, cleanLog } = await start({}, 100);
    upstreamFailure = HANG;
    expect(cleanStatus(await relay.post(route, body, MARKED_SENDER))).toBe(504);
    expect(await cleanLog(1)).toMatchObject([{ code: 'timeout' }]);
  });
});

describe.each(requests.filter(([route]) => route !== 'fetchUrl'))('%s', (route, body) => {
  it('leaks nothing at the daily ceiling', async () => {
    const { relay, cleanLog } = await start({ DAILY_TOKENS: '1', DAILY_OCR_PAGES: '1' });
    await relay.post(route, body, MARKED_SENDER);
    expect(cleanStatus(await relay.post(route, body, MARKED_SENDER))).toBe(503);
    expect((await cleanLog(2))[1].code).toBe('daily-ceiling');
  });

  it('logs where an unexpected error arose, but not what it says', async () => {
    const { mock, relay, cleanLog } = await start();
    const message = `Cannot read ${MARKER}\n    at ${MARKER} (notes.txt:1:1)`;
    mock.model.complete = mock.model.recognise = () =>
      Promise.reject(Object.assign(new TypeError(message, { cause: MARKER }), { body }));
    expect(cleanStatus(await relay.post(route, body, MARKED_SENDER))).toBe(500);
    const [{ fault }] = await cleanLog(1);
    expect([fault.type, fault.frames[0]]).toEqual([
      'TypeError',
      expect.stringContaining('privacy'),
    ]);
  });
});

it('does not repeat or log an unknown path', async () => {
  const { relay, cleanLog } = await start();
  for (const path of [`/${MARKER}`, `/%E0${MARKER}`, `/ocr?q=${MARKER}`]) {
    const response = await fetch(relay.url + path, MARKED_SENDER);
    const { status, headers } = response;
    expect(cleanStatus({ status, headers, body: await response.json() })).toBe(404);
  }
  expect(await cleanLog(0)).toEqual([]);
});
