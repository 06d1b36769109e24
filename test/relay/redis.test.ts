// Two relays that share their counters. Runs where TEST_REDIS_URL names a Redis to test against.
import { connectRedis } from '@gistling/relay/src/services/counters/connectRedis';
import { createLogger } from '@gistling/relay/src/services/logger';
import { COUNTER_LIFETIME_HOURS } from '@gistling/shared';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { from, ONE_QUESTION, startPair, until } from './startPair';

const url = process.env.TEST_REDIS_URL;

function startTwoRelays(settings: Record<string, string> = {}) {
  // The key salts the counters' names, so a new one starts them all at zero.
  const MISTRAL_API_KEY = randomUUID();
  const start = async () => {
    const redis = await connectRedis(url!, createLogger('silent'));
    onTestFinished(() => void (redis.isOpen && redis.destroy()));
    return { redis, ...(await startPair({ ...settings, MISTRAL_API_KEY }, { redis })) };
  };
  return Promise.all([start(), start()]);
}

describe.skipIf(!url)('two relays on one Redis', () => {
  it('share the limits of an install id and of an address', async () => {
    const [one, other] = await startTwoRelays({
      INSTALL_REQUESTS_PER_HOUR: '1',
      ADDRESS_REQUESTS_PER_HOUR: '3',
    });
    const phone = from('192.0.2.1');
    expect([await one.scan(phone), await other.scan(phone)]).toEqual([200, 429]);
    expect(await one.scan(from('192.0.2.1'))).toBe(200);
    expect(await other.scan(from('192.0.2.1'))).toBe(429);
  });

  it('share the daily ceiling', async () => {
    const relays = await startTwoRelays({ DAILY_OCR_PAGES: '5' });
    const statuses = await Promise.all(
      Array.from({ length: 12 }, (_, i) => relays[i % 2].scan(from(`192.0.2.${i}`))),
    );
    expect(statuses.filter((status) => status === 200)).toHaveLength(5);
  });

  it('leave only hashed keys with expiring numbers in it', async () => {
    const [{ redis, relay, scan }] = await startTwoRelays();
    const before = await redis.keys('*');
    await scan(from('192.0.2.1'));
    await relay.post('chat', ONE_QUESTION, from('192.0.2.1'));
    const added = (await redis.keys('*')).filter((key) => !before.includes(key));
    expect(added.length).toBeGreaterThan(0);
    for (const key of added) {
      expect(key).toMatch(/^gistling:[\w-]{43}$/);
      expect(await redis.get(key)).toMatch(/^\d+$/);
      expect(await redis.ttl(key)).toBeGreaterThan(0);
      expect(await redis.ttl(key)).toBeLessThanOrEqual(COUNTER_LIFETIME_HOURS * 3_600);
    }
  });

  it('share again after a lost connection', async () => {
    const [one, other] = await startTwoRelays({ INSTALL_REQUESTS_PER_HOUR: '1' });
    let isBack = false;
    one.redis.once('ready', () => (isBack = true));
    await other.redis.clientKill({ filter: 'ID', id: await one.redis.clientId() });
    await until(() => isBack);
    const phone = from('192.0.2.1');
    expect([await one.scan(phone), await other.scan(phone)]).toEqual([200, 429]);
  });

  it('keep answering, and keep counting, without it', async () => {
    const [{ redis, scan }] = await startTwoRelays({ INSTALL_REQUESTS_PER_HOUR: '1' });
    redis.destroy();
    const phone = from('192.0.2.1');
    expect([await scan(phone), await scan(phone)]).toEqual([200, 429]);
  });
});
