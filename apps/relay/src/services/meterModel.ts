// The daily ceiling on model use, which bounds the bill whatever install ids are forged.
import { addressShare, type RelayConfig } from '../config/readConfig';
import { RelayError } from '../RelayError';
import type { Counters } from './counters/createCounters';
import type { Model, ModelCall, ModelReply } from './model';

const BYTES_PER_TOKEN = 4;

interface Use<Reply> {
  ceiling: 'DAILY_TOKENS' | 'DAILY_OCR_PAGES';
  estimate: number;
  run: () => Promise<Reply>;
  /** What was really used; zero where the model did not say. */
  used: (reply: Reply) => number;
}

function estimateTokens({ messages, maxTokens }: ModelCall): number {
  const bytes = messages.reduce((sum, { content }) => sum + Buffer.byteLength(content), 0);
  return Math.ceil(bytes / BYTES_PER_TOKEN + maxTokens);
}

/** The model as one address may use it: up to its share of what the whole relay may use a day. */
export function meterModel(
  model: Model,
  address: string,
  counters: Counters,
  config: RelayConfig,
): Model {
  async function spend<Reply>(use: Use<Reply>, signal: AbortSignal): Promise<Reply> {
    const relay = counters.daily(use.ceiling);
    const caller = counters.daily(`${use.ceiling} ${address}`);
    // Booked before the call, so that calls in flight cannot overrun the ceiling together.
    const [byAll, byCaller] = await Promise.all([relay(use.estimate), caller(use.estimate)]);
    let used = 0;
    try {
      if (byAll.total > config[use.ceiling]) {
        const message = "Gistling's AI has done all it can for today. Please try again tomorrow.";
        throw new RelayError(503, 'daily-ceiling', message);
      }
      if (byCaller.total > addressShare(config, use.ceiling)) {
        const message =
          'This network has used its share of AI for today. Please try again tomorrow.';
        throw new RelayError(429, 'daily-share', message);
      }
      signal.throwIfAborted();
      const reply = await use.run().catch((error: unknown) => {
        // A refused call is free, but one that we broke off may well be billed.
        if (signal.aborted) used = use.estimate;
        throw error;
      });
      used = use.used(reply) || use.estimate;
      return reply;
    } finally {
      const correction = used - use.estimate;
      if (correction !== 0) await Promise.all([relay(correction), caller(correction)]);
    }
  }

  return {
    complete: (call, signal) =>
      spend<ModelReply>(
        {
          ceiling: 'DAILY_TOKENS',
          estimate: estimateTokens(call),
          run: () => model.complete(call, signal),
          used: ({ tokens }) => tokens.input + tokens.output,
        },
        signal,
      ),
    recognise: (page, signal) =>
      spend(
        {
          ceiling: 'DAILY_OCR_PAGES',
          estimate: 1,
          run: () => model.recognise(page, signal),
          used: () => 1,
        },
        signal,
      ),
  };
}
