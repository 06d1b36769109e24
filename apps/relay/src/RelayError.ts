interface Details {
  /** The HTTP status with which the model refused. It is logged, and never sent to the phone. */
  modelStatus?: number;
  retryAfterSeconds?: number;
}

/** A failure that the relay can explain. Its message is fit to show and echoes no input. */
export class RelayError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export function overloaded(): RelayError {
  const message = 'Gistling is very busy right now. Please try again in a moment.';
  return new RelayError(503, 'overloaded', message, { retryAfterSeconds: 5 });
}
