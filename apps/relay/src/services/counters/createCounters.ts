// The expiring counters behind the limits: all that the relay remembers between requests.
import { COUNTER_LIFETIME_HOURS } from '@gistling/shared';
import { createHmac, randomBytes } from 'node:crypto';
import { RateLimiterMemory, RateLimiterRedis, RLWrapperTimeouts } from 'rate-limiter-flexible';
import type { RedisClientType } from 'redis';

const HOUR_SECONDS = 3_600;
const REDIS_PATIENCE_MS = 1_000;

/** Adds to a counter, or takes back with a negative amount. Counting never extends its life. */
export type Counter = (amount: number) => Promise<{ total: number; secondsLeft: number }>;

export type Counters = Record<'hourly' | 'daily', (name: string) => Counter>;

interface CounterOptions {
  /** Shares the counters between relays. While it is out of reach, each relay counts alone. */
  redis?: RedisClientType;
  /** Keys the hashes, since a plain hash of an IPv4 address is undone by trying them all. */
  secret?: string | Buffer;
}

export function createCounters({ redis, secret = randomBytes(32) }: CounterOptions): Counters {
  // With the date hashed in, nothing links one day's counter to the next day's.
  const keyOf = (name: string): string =>
    createHmac('sha256', secret)
      .update(`${new Date().toISOString().slice(0, 10)} ${name}`)
      .digest('base64url');

  function livingFor(hours: number): (name: string) => Counter {
    // Callers hold totals against their own limits, so `points` plays no part.
    const options = { keyPrefix: 'gistling', duration: hours * HOUR_SECONDS, points: 1 };
    const memory = new RateLimiterMemory(options);
    const store = redis
      ? new RLWrapperTimeouts({
          limiter: new RateLimiterRedis({ ...options, storeClient: redis, useRedisPackage: true }),
          timeoutMs: REDIS_PATIENCE_MS,
          insuranceLimiter: memory,
        })
      : memory;
    return (name) => {
      const key = keyOf(name);
      return async (amount) => {
        const state = await (amount < 0 ? store.reward(key, -amount) : store.penalty(key, amount));
        return { total: state.consumedPoints, secondsLeft: Math.ceil(state.msBeforeNext / 1000) };
      };
    };
  }

  return { hourly: livingFor(1), daily: livingFor(COUNTER_LIFETIME_HOURS) };
}
