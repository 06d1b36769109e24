import type { Progress } from '@gistling/shared';
import { useMutationState } from '@tanstack/react-query';
import { asProblem, type Problem } from '../../lib/Problem';
import { useStoreValue } from '../../store/store';
import { useRuntime } from '../runtime/runtime';
import type { ActionSlot } from './action';

export interface ActionStatus {
  running: boolean;
  progress: Progress | undefined;
  /** Why the last run failed, until it is dismissed or run again. */
  problem: Problem | null;
  cancel: () => void;
  dismiss: () => void;
}

/** Follows whatever runs in a slot, whichever screen started it. */
export function useActionStatus(slot: ActionSlot): ActionStatus {
  const { gate } = useRuntime();
  // Filtered here: useMutationState does not look again when only its filter changes.
  const state = useMutationState({
    select: ({ options, state: { status, error } }) => ({
      key: options.mutationKey,
      status,
      error,
    }),
  }).find(({ key }) => key?.[0] === slot);
  return {
    running: state?.status === 'pending',
    progress: useStoreValue(({ progress }) => progress[slot]?.progress),
    problem: state?.status === 'error' ? asProblem(state.error) : null,
    cancel: () => void gate.cancel(slot),
    dismiss: () => gate.dismiss(slot),
  };
}

/** The part of an answer that has arrived so far. */
export function useStreamedText(slot: ActionSlot): string {
  return useStoreValue(({ progress }) => progress[slot]?.streamed ?? '');
}
