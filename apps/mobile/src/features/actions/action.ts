import type { Progress, RequestOf, ResultOf, RouteName } from '@gistling/shared';
import type { Sql } from '../../lib/db/database';
import type { RelayListeners } from '../../lib/relay/relayClient';

export type Send = <Name extends RouteName>(
  name: Name,
  body: RequestOf<Name>,
  listeners?: RelayListeners,
) => Promise<ResultOf<Name>>;

/** What the gate lends to an action that it has let through. */
export interface ActionTools {
  /** The app's only way to the relay. */
  send: Send;
  /** How many of a document's words the learner's plan covers. */
  wordLimit: number;
  onProgress: (progress: Progress) => void;
  onDelta: (text: string) => void;
}

/**
 * The document or draft that an action is for, then what it does. A slot runs one action at a time.
 */
export type ActionSlot = `${string}/${string}`;

export interface Action<Result> {
  /** Not counted against the daily limit. */
  free?: boolean;
  work(tools: ActionTools): Promise<Result>;
  /** Whether a failure earns one automatic, free second try. */
  retryOnceIf?(error: unknown): boolean;
  /** Runs in the same transaction as the charge. */
  save?(sql: Sql, result: Result): Promise<void>;
}

/** `held`: it never started, for want of consent, a connection or allowance, or as a double tap. */
export type ActionOutcome = 'done' | 'failed' | 'cancelled' | 'held';
