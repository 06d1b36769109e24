// Actions take turns, because one at work needs many times the memory of one that waits.
import PQueue from 'p-queue';
import { overloaded } from '../RelayError';
import { LATEST_START_MS } from './job';

/** Enough for the free plan's longest text. A larger body takes several places. */
const BYTES_PER_PLACE = 256 * 1024;

export type TakeTurn = <Result>(
  request: { address: string; bytes: number; signal: AbortSignal },
  work: () => Promise<Result>,
) => Promise<Result>;

export function createTurns(places: number): TakeTurn {
  const queue = new PQueue({ concurrency: places });
  const actionsByAddress = new Map<string, number>();
  let extraPlaces = 0;

  function countActions(address: string, change: number): number {
    const actions = (actionsByAddress.get(address) ?? 0) + change;
    if (actions === 0) actionsByAddress.delete(address);
    else actionsByAddress.set(address, actions);
    return actions;
  }

  function takeExtraPlaces(change: number): void {
    extraPlaces += change;
    queue.concurrency = Math.max(1, places - extraPlaces);
  }

  return ({ address, bytes, signal }, work) => {
    const latestStart = Date.now() + LATEST_START_MS;
    const extra = Math.floor(bytes / BYTES_PER_PLACE);
    const turn: typeof work = async () => {
      if (Date.now() > latestStart) throw overloaded();
      takeExtraPlaces(extra);
      try {
        return await work();
      } finally {
        takeExtraPlaces(-extra);
      }
    };
    // Whoever has asked for least goes first, so a flood from one address delays only itself.
    const priority = -countActions(address, 1);
    return queue.add(turn, { priority, signal }).finally(() => countActions(address, -1));
  };
}
