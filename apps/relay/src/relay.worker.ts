// The relay on Mistral, set up from the environment. Any message from the main thread drains it.
import { parentPort } from 'node:worker_threads';
import { ConfigError, readConfig } from './config/readConfig';
import { createRelay } from './createRelay';
import { serve } from './serve';
import { connectRedis } from './services/counters/connectRedis';
import { createLogger } from './services/logger';
import { createMistralModel } from './services/mistral/createMistralModel';

try {
  const config = readConfig(process.env);
  const model = createMistralModel(config);
  const logger = createLogger(config.LOG_LEVEL);
  const redis = config.REDIS_URL ? await connectRedis(config.REDIS_URL, logger) : undefined;
  const { port, drain } = await serve(createRelay({ model, config, logger, redis }), config);

  // Node's own crash report would print the error whole, with any text that it holds.
  process.on('uncaughtException', (fault) => {
    logger.fatal({ fault }, 'crashed');
    process.exit(1);
  });
  parentPort?.once('message', () => {
    void drain().then(() => process.exit(0));
    logger.info('finishing the requests in hand');
  });
  logger.info({ host: config.HOST, port }, 'listening');
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(`The relay cannot start.\n${error.message}`);
  process.exit(1);
}
