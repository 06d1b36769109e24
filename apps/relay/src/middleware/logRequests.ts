// One log line for each request: which route, how it ended and how long it took. Nothing else.
import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { FailureLocals } from './answerFailure';
import { onceOver } from './onceOver';

/** `route` is our own name for the path, since the path as it was sent could hold anything. */
export function logRequests(route: string, logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    onceOver(request, response, () => {
      const { failure, fault }: FailureLocals = response.locals;
      const line = { route, ms: Math.round(performance.now() - start) };
      if (failure) {
        const { status, code, details } = failure;
        const outcome = { ...line, status, code, modelStatus: details.modelStatus, fault };
        if (status < 500) logger.warn(outcome, 'refused');
        else logger.error(outcome, 'failed');
      } else {
        logger.info(line, response.writableEnded ? 'answered' : 'hung up');
      }
    });
    next();
  };
}
