// The one error handler: explains a RelayError and masks anything else.
import type { StreamLine } from '@gistling/shared';
import type { ErrorRequestHandler } from 'express';
import { RelayError } from '../RelayError';

const UNEXPECTED = new RelayError(500, 'internal', 'Something went wrong on our side.');

export const answerFailure: ErrorRequestHandler = (thrown: unknown, _request, response, _next) => {
  const { status, code, message } = thrown instanceof RelayError ? thrown : UNEXPECTED;
  const error = { code, message };
  if (response.headersSent) {
    response.end(`${JSON.stringify({ type: 'error', status, error } satisfies StreamLine)}\n`);
  } else {
    response.status(status).json({ error });
  }
};
