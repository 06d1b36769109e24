/** A failure that the relay can explain. Its message is fit to show and echoes no input. */
export class RelayError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
