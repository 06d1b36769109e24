// The relay's log. Nothing that a caller sent is ever handed to it.
import pino, { type DestinationStream, type Logger } from 'pino';

/** An error's message and fields may quote a learner's text; its class and stack frames cannot. */
function withoutContent(error: unknown): { type: string; frames?: string[] } {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message } = error;
  const headEnd = message ? `: ${message}\n` : '\n';
  const headEndAt = stack.indexOf(headEnd);
  const lines = headEndAt < 0 ? [] : stack.slice(headEndAt + headEnd.length).split('\n');
  return {
    type: error.constructor.name,
    frames: lines.filter((line) => /^ {4}at .*:\d+\)?$/.test(line)).map((line) => line.trim()),
  };
}

/** Log an error as `{ fault }`: under pino's own `err`, its message would become the line's. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  // On a thread, pino would lose its buffered lines at exit, a crash report among them.
  const stream = destination ?? pino.destination({ dest: 1, sync: true });
  return pino({ level, base: null, serializers: { fault: withoutContent } }, stream);
}
