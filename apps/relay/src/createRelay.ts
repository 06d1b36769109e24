// The relay as an Express app. An entry point hands in the model and listens.
import { REQUEST_TIMEOUT_MS } from '@gistling/shared';
import express, { type Express, type Router } from 'express';
import helmet from 'helmet';
import { answerFailure } from './middleware/answerFailure';
import type { RouteContext } from './middleware/contractRoute';
import { cardsRoutes } from './modules/cards/cards.routes';
import { chatRoutes } from './modules/chat/chat.routes';
import { fetchUrlRoutes } from './modules/fetchUrl/fetchUrl.routes';
import { healthRoutes } from './modules/health/health.routes';
import { ocrRoutes } from './modules/ocr/ocr.routes';
import { quizRoutes } from './modules/quiz/quiz.routes';
import { summaryRoutes } from './modules/summary/summary.routes';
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

export function createRelay({ model }: { model: Model }): Express {
  const context: RouteContext = { model, timeoutMs: REQUEST_TIMEOUT_MS };
  return express()
    .use(helmet())
    .use(MODULES.map((routes) => routes(context)))
    .use(answerFailure);
}
