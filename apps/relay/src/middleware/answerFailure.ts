// The one error handler: explains a RelayError and masks anything else.
import type { StreamLine } from '@gistling/shared';
import type { ErrorRequestHandler } from 'express';
import { RelayError } from '../RelayError';

const UNEXPECTED = new RelayError(500, 'internal', 'Something went wrong on our side.');

/** What this handler leaves on the response for the log. */
export interface FailureLocals {
  failure?: RelayError;
  /** What was thrown, where nobody expected it. */
  fault?: unknown;
}

export const answerFailure: ErrorRequestHandler = (thrown: unknown, _request, response, _next) => {
  if (response.writableEnded) return;
  const locals =
    thrown instanceof RelayError ? { failure: thrown } : { failure: UNEXPECTED, fault: thrown };
  Object.assign(response.locals, locals satisfies FailureLocals);

  const { status, code, message, details } = locals.failure;
  const error = { code, message };
  if (response.headersSent) {
    response.end(`${JSON.stringify({ type: 'error', status, error } satisfies StreamLine)}\n`);
  } else {
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ error });
  }
};
