// The limits that protect the owner's bill.
import { createCounters } from '@gistling/relay/src/services/counters/createCounters';
import { COUNTER_LIFETIME_HOURS, MAX_PAGES } from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { from, ONE_PAGE, ONE_QUESTION, startPair, until } from './startPair';

afterEach(() => void vi.useRealTimers());

describe('hourly limits', () => {
  it('follow an install id from one network to the next, and say how long to wait', async () => {
    const { mock, relay, scan } = await startPair({ INSTALL_REQUESTS_PER_HOUR: '1' });
    const id = randomUUID();
    expect(await scan(from('192.0.2.1', id))).toBe(200);
    const refused = await relay.post('chat', ONE_QUESTION, from('192.0.2.2', id.toUpperCase()));
    expect(refused.status).toBe(429);
    expect(refused.body.error.message).toMatch(/^This phone .* in 60 minutes\.$/);
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(3_500);
    expect(mock.requests).toHaveLength(1);
    expect(await scan(from('192.0.2.1'))).toBe(200);
  });

  it('stop an address that forges install ids and forwarding headers', async () => {
    const { scan } = await startPair({ ADDRESS_REQUESTS_PER_HOUR: '1' });
    expect(await scan(from('198.51.100.1, 192.0.2.1'))).toBe(200);
    expect(await scan(from('198.51.100.2, 192.0.2.1'))).toBe(429);
    expect(await scan(from('192.0.2.2'))).toBe(200);
  });

  it('believe no forwarding header unless a proxy is declared', async () => {
    const { scan } = await startPair({ ADDRESS_REQUESTS_PER_HOUR: '1', TRUST_PROXY_HOPS: '' });
    expect([await scan(from('192.0.2.1')), await scan(from('192.0.2.2'))]).toEqual([200, 429]);
  });

  it('by default leave room for the longest scan, sent page by page', async () => {
    const { scan } = await startPair();
    const phone = from('192.0.2.1');
    for (let page = 0; page < MAX_PAGES; page += 2) {
      expect(await Promise.all([scan(phone), scan(phone)])).toEqual([200, 200]);
    }
  });

  it.each(['', 'my-phone'])('cannot be dodged with the install id %j', async (id) => {
    const { scan } = await startPair();
    expect(await scan(from('192.0.2.1', id))).toBe(400);
  });
});

describe('the daily ceiling', () => {
  it('holds against requests that arrive together, and lifts the next day', async () => {
    const { mock, scan } = await startPair({ DAILY_OCR_PAGES: '4' });
    const all = await Promise.all(Array.from({ length: 9 }, (_, i) => scan(from(`192.0.2.${i}`))));
    expect(all.sort()).toEqual([200, 200, 200, 200, 503, 503, 503, 503, 503]);
    expect(mock.requests).toHaveLength(4);
    vi.setSystemTime(Date.now() + 24 * 3_600_000);
    expect(await scan()).toBe(200);
  });

  it('cannot be used up by one address', async () => {
    const { scan } = await startPair({ DAILY_OCR_PAGES: '4' });
    for (const status of [200, 200, 429, 429, 429]) {
      expect(await scan(from('192.0.2.1'))).toBe(status);
    }
    expect(await scan(from('192.0.2.2'))).toBe(200);
  });

  it('counts the tokens that Mistral reports', async () => {
    const { mock, relay, scan } = await startPair({ DAILY_TOKENS: '100000' });
    const tokens = { input: 45_000, output: 5_000 };
    mock.model.complete = async () => ({ text: 'It does [1].', finished: true, tokens });
    const ask = async (address: string) =>
      (await relay.post('chat', ONE_QUESTION, from(address))).body.error?.code;
    expect([await ask('192.0.2.1'), await ask('192.0.2.2')]).toEqual([undefined, undefined]);
    expect(await ask('192.0.2.3')).toBe('daily-ceiling');
    expect(await scan()).toBe(200);
  });

  it('counts a call that was hung up on, but not one that Mistral refused', async () => {
    const { mock, relay, scan } = await startPair({ DAILY_OCR_PAGES: '1' });
    mock.failNext({ status: 401 }, { fault: 'hang' });
    expect(await scan()).toBe(502);
    const phone = new AbortController();
    relay.post('ocr', ONE_PAGE, { signal: phone.signal }).catch(() => {});
    await until(() => mock.requests.length === 2);
    phone.abort();
    await until(() => mock.requests[1].state === 'aborted');
    expect(await scan()).toBe(503);
  });
});

it('forgets every counter within the lifetime that the notice states', async () => {
  vi.useFakeTimers();
  const { hourly, daily } = createCounters({});
  const counters = [hourly('a'), daily('b')];
  const count = () => Promise.all(counters.map(async (add) => (await add(1)).total));
  await count();
  vi.advanceTimersByTime(59 * 60_000);
  expect(await count()).toEqual([2, 2]);
  vi.advanceTimersByTime((COUNTER_LIFETIME_HOURS * 60 - 59) * 60_000);
  expect(await count()).toEqual([1, 1]);
});
