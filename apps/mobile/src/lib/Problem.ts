/** A failure with a message for the learner. */
export class Problem extends Error {
  /** Whether trying the same thing again may work. */
  readonly retryable: boolean;

  constructor(message: string, { retryable = false }: { retryable?: boolean } = {}) {
    super(message);
    this.retryable = retryable;
  }
}

const DISK_FULL = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|QuotaExceeded/i;

/** Puts anything that was thrown into words for the learner. */
export function asProblem(thrown: unknown): Problem {
  if (thrown instanceof Problem) return thrown;
  if (thrown instanceof Error && thrown.cause) return asProblem(thrown.cause);
  const message = DISK_FULL.test(String(thrown))
    ? 'Your phone’s storage is full, so this was not saved. Free some space and try again.'
    : 'Something went wrong. Your saved work is safe.';
  return new Problem(message, { retryable: true });
}
