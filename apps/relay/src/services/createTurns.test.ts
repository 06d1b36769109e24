import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTurns } from './createTurns';

const small = { address: 'pupil', bytes: 100, signal: new AbortController().signal };
const lasting = (ms: number) => () => new Promise((resolve) => setTimeout(resolve, ms));

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('lets a newcomer pass a flood from one address', async () => {
  const takeTurn = createTurns(1);
  const served: string[] = [];
  await Promise.all(
    ['flood', 'flood', 'flood', 'pupil'].map((address) =>
      takeTurn({ ...small, address }, async () => served.push(address)),
    ),
  );
  expect(served).toEqual(['flood', 'pupil', 'flood', 'flood']);
});

it('gives a large body several places, and gets them back', async () => {
  const takeTurn = createTurns(4);
  const work = vi.fn(lasting(9_000));
  takeTurn({ ...small, bytes: 600_000 }, lasting(1_000));
  for (let action = 0; action < 5; action += 1) takeTurn(small, work);
  await vi.advanceTimersByTimeAsync(500);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(work).toHaveBeenCalledTimes(4);
});

it('never begins work that was given up, or that could not end in time', async () => {
  const takeTurn = createTurns(1);
  const work = vi.fn();
  const phone = new AbortController();
  const outcomes = Promise.allSettled([
    takeTurn(small, lasting(55_000)),
    takeTurn({ ...small, signal: phone.signal }, work),
    takeTurn(small, work),
  ]);
  phone.abort('Hung up');
  await vi.runAllTimersAsync();
  expect(await outcomes).toMatchObject([
    { status: 'fulfilled' },
    { reason: 'Hung up' },
    { reason: { status: 503 } },
  ]);
  expect(work).not.toHaveBeenCalled();
});
