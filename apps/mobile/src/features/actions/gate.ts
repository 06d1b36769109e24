// The one gate before the relay: notice accepted, online, within the daily limit, charged on success.
import { FREE_ACTIONS_PER_DAY } from '@gistling/shared';
import type { Dispatch } from '@reduxjs/toolkit';
import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import type { Database } from '../../lib/db/database';
import { connectionLost, type RelayClient } from '../../lib/relay/relayClient';
import type { Connectivity } from '../../lib/services';
import { chargeOneAction, readSettings, type Settings } from '../settings/settingsSql';
import { actionsUsed, dayOf, planWordLimit } from '../settings/usage';
import type { Action, ActionOutcome, ActionSlot } from './action';
import { loggedSend } from './loggedSend';
import { progressSlice } from './progressSlice';

/** The screens that the gate may need to put before the learner. */
export interface GatePrompts {
  /** Resolves when the notice closes, whatever the answer. */
  showNotice(): Promise<void>;
  offerPremium(): void;
}

interface GateParts {
  database: Database;
  relay: RelayClient;
  connectivity: Connectivity;
  queryClient: QueryClient;
  dispatch: Dispatch;
  prompts: GatePrompts;
}

export interface Gate {
  run<Result>(slot: ActionSlot, action: Action<Result>): Promise<ActionOutcome>;
  /** Stops the actions whose slot starts with `prefix`, and resolves once they have let go. */
  cancel(prefix?: string): Promise<void>;
  /** Forgets the slot's last failure. */
  dismiss(slot: ActionSlot): void;
}

interface Run {
  abort: AbortController;
  cancelled: boolean;
  /** Holds one of today's actions, so that actions started together cannot pass the limit. */
  reserved: boolean;
}

const { progressed, streamed, ended } = progressSlice.actions;

export function createGate(parts: GateParts): Gate {
  const { database, connectivity, queryClient, dispatch, prompts } = parts;
  const running = new Map<ActionSlot, { run: Run; outcome: Promise<ActionOutcome> }>();

  connectivity.subscribe(() => {
    if (!connectivity.isOnline()) running.forEach(({ run }) => run.abort.abort());
  });

  function dismiss(slot: ActionSlot): void {
    const cache = queryClient.getMutationCache();
    cache.findAll({ mutationKey: [slot] }).forEach((mutation) => {
      if (mutation.state.status !== 'pending') cache.remove(mutation);
    });
  }

  async function admit(run: Run, free: boolean): Promise<Settings | null> {
    if (!(await database.read(readSettings)).privacyAccepted) await prompts.showNotice();
    // Decided inside the database's queue, so that no charge can land between reading and reserving.
    return database.read(async (sql) => {
      const settings = await readSettings(sql);
      if (!settings.privacyAccepted || !connectivity.isOnline()) return null;
      const reserved = [...running.values()].filter((other) => other.run.reserved).length;
      const spent = actionsUsed(settings, dayOf(new Date())) + reserved;
      if (!free && !settings.isPremium && spent >= FREE_ACTIONS_PER_DAY) {
        prompts.offerPremium();
        return null;
      }
      run.reserved = !free;
      return settings;
    });
  }

  async function perform<Result>(
    slot: ActionSlot,
    action: Action<Result>,
    run: Run,
    settings: Settings,
  ): Promise<ActionOutcome> {
    const { signal } = run.abort;
    try {
      const result = await action.work({
        send: loggedSend(parts, settings.installId, run),
        wordLimit: planWordLimit(settings),
        onProgress: (progress) => signal.aborted || dispatch(progressed({ slot, progress })),
        onDelta: (text) => signal.aborted || dispatch(streamed({ slot, text })),
      });
      return await database.write(async (sql) => {
        run.reserved = false;
        if (run.cancelled) return 'cancelled';
        await action.save?.(sql, result);
        if (!action.free) await chargeOneAction(sql);
        return 'done';
      });
    } catch (error) {
      if (run.cancelled) return 'cancelled';
      throw signal.aborted ? connectionLost() : error;
    }
  }

  async function pass<Result>(
    slot: ActionSlot,
    action: Action<Result>,
    run: Run,
  ): Promise<ActionOutcome> {
    const settings = await admit(run, action.free ?? false);
    if (!settings) return 'held';
    dismiss(slot);
    return new MutationObserver(queryClient, {
      mutationKey: [slot],
      mutationFn: () => perform(slot, action, run, settings),
      retry: (failures, error) => failures < 1 && (action.retryOnceIf?.(error) ?? false),
      retryDelay: 0,
    })
      .mutate()
      .catch(() => 'failed');
  }

  return {
    dismiss,
    async run(slot, action) {
      if (running.has(slot)) return 'held';
      const run: Run = { abort: new AbortController(), cancelled: false, reserved: false };
      const outcome = pass(slot, action, run).finally(() => {
        run.abort.abort();
        running.delete(slot);
        dispatch(ended(slot));
      });
      running.set(slot, { run, outcome });
      return outcome;
    },
    async cancel(prefix = '') {
      const stopping = [...running].filter(([slot]) => slot.startsWith(prefix));
      for (const [, { run }] of stopping) {
        run.cancelled = true;
        run.abort.abort();
      }
      await Promise.allSettled(stopping.map(([, { outcome }]) => outcome));
    },
  };
}
