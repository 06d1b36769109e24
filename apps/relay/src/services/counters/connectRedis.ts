// Connects to the Redis that relays share. It must answer at start; later outages are ridden out.
import type { Logger } from 'pino';
import type { RedisClientType } from 'redis';
import { ConfigError } from '../../config/readConfig';

const RECONNECT_MS = 1_000;

export async function connectRedis(url: string, logger: Logger): Promise<RedisClientType> {
  // A large library, which a single relay never needs. It is CommonJS, hence the default export.
  const { createClient } = (await import('redis')).default;
  let state: 'starting' | 'up' | 'down' = 'starting';
  const redis: RedisClientType = createClient({
    url,
    disableOfflineQueue: true,
    commandsQueueMaxLength: 50_000,
    socket: { reconnectStrategy: () => state !== 'starting' && RECONNECT_MS },
  });
  redis.on('ready', () => {
    state = 'up';
    logger.info('Counters are shared through Redis');
  });
  redis.on('error', () => {
    if (state !== 'up') return;
    state = 'down';
    logger.error('Redis is out of reach; this relay counts alone until it is back');
  });
  // Redis's own error is left out, since the address may hold a password.
  return redis.connect().catch(() => {
    throw new ConfigError('REDIS_URL: Redis did not accept a connection there.');
  });
}
