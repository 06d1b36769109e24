// What the relay needs from a language model. The production entry hands in Mistral.
import type { OcrPage } from '@gistling/shared';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ModelCall {
  messages: ModelMessage[];
  maxTokens: number;
  temperature: number;
  /** Asks for JSON of this shape; without it the reply is free text. */
  format?: { name: string; schema: Record<string, unknown> };
  /** Receives the reply piece by piece as it is written. */
  onDelta?: (text: string) => void;
}

export interface ModelReply {
  text: string;
  /** False where the reply ran out of tokens or the model broke off. */
  finished: boolean;
  tokens: { input: number; output: number };
}

/**
 * Both calls wait out rate limits by themselves, and reject with a RelayError or the abort reason.
 */
export interface Model {
  complete(call: ModelCall, signal: AbortSignal): Promise<ModelReply>;
  /** The page's text as Markdown. */
  recognise(page: OcrPage, signal: AbortSignal): Promise<string>;
}
