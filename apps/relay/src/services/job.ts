import {
  REQUEST_TIMEOUT_MS,
  type Progress,
  type RequestOf,
  type ResultOf,
  type RouteName,
} from '@gistling/shared';
import type { Model } from './model';

/** Work that began any later would be billed, and then cut off by the deadline. */
export const LATEST_START_MS = REQUEST_TIMEOUT_MS - 10_000;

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
