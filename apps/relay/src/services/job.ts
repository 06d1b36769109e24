import type { Progress, RequestOf, ResultOf, RouteName } from '@gistling/shared';
import type { Model } from './model';

/** What a service gets, beside the parsed body, to answer one request. */
export interface Job {
  model: Model;
  /** Aborts when the phone hangs up or the time is up. */
  signal: AbortSignal;
  onProgress: (progress: Progress) => void;
  onDelta: (text: string) => void;
}

export type Service<Name extends RouteName> = (
  request: RequestOf<Name>,
  job: Job,
) => Promise<ResultOf<Name>>;
