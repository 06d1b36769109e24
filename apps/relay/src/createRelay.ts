// The relay as an Express app. An entry point hands in the model and listens.
import { REQUEST_TIMEOUT_MS, ROUTES, type RouteName } from '@gistling/shared';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import type { RedisClientType } from 'redis';
import { readConfig, type RelayConfig } from './config/readConfig';
import { answerFailure } from './middleware/answerFailure';
import { boundWork } from './middleware/boundWork';
import type { RouteContext } from './middleware/contractRoute';
import { limitRates } from './middleware/limitRates';
import { logRequests } from './middleware/logRequests';
import { cardsRoutes } from './modules/cards/cards.routes';
import { chatRoutes } from './modules/chat/chat.routes';
import { fetchUrlRoutes } from './modules/fetchUrl/fetchUrl.routes';
import { healthRoutes } from './modules/health/health.routes';
import { ocrRoutes } from './modules/ocr/ocr.routes';
import { quizRoutes } from './modules/quiz/quiz.routes';
import { summaryRoutes } from './modules/summary/summary.routes';
import { RelayError } from './RelayError';
import { createCounters } from './services/counters/createCounters';
import { createTurns } from './services/createTurns';
import { createLogger } from './services/logger';
import { meterModel } from './services/meterModel';
import type { Model } from './services/model';

const MODULES: ((context: RouteContext) => Router)[] = [
  healthRoutes,
  summaryRoutes,
  quizRoutes,
  cardsRoutes,
  chatRoutes,
  ocrRoutes,
  fetchUrlRoutes,
];

interface RelayOptions {
  model: Model;
  /** Without it, every setting has its default. */
  config?: RelayConfig;
  /** Without it, nothing is logged. */
  logger?: Logger;
  /** Without it, the counters live in this process. */
  redis?: RedisClientType;
  timeoutMs?: number;
}

export function createRelay({
  model,
  config = readConfig({}),
  logger = createLogger('silent'),
  redis,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: RelayOptions): Express {
  // The key is the one secret that all relays hold and Redis does not.
  const counters = createCounters({ redis, secret: config.MISTRAL_API_KEY });
  const context: RouteContext = {
    modelFor: (address) => meterModel(model, address, counters, config),
    takeTurn: createTurns(config.ACTIONS_AT_ONCE),
    timeoutMs,
  };

  const app = express()
    .set('trust proxy', config.TRUST_PROXY_HOPS)
    .disable('etag')
    .use(helmet(), (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    });

  const admit = boundWork(config);
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    const { path } = ROUTES[name];
    app.post(path, logRequests(path, logger), admit(name), limitRates(counters, config));
  }

  return app
    .use(MODULES.map((routes) => routes(context)))
    .use(() => {
      throw new RelayError(404, 'not-found', 'This is not available. Please update Gistling.');
    })
    .use(answerFailure);
}
