// How screens read stored data and ask for changes.
import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { asProblem } from '../../lib/Problem';
import { toastShown } from '../toast/toastSlice';
import { useRuntime, type Runtime } from './runtime';
import { storedQueryOptions, type StoredQuery } from './storedQueries';

/** Undefined until first read. While not `live`, changes wait to be read until it is again. */
export function useStored<Data>(query: StoredQuery<Data>, live = true): Data | undefined {
  return useQuery({ ...storedQueryOptions(useRuntime().database, query), enabled: live }).data;
}

/** Binds a command to the app. It resolves to whether it worked, and a failure is shown. */
export function useCommand<Args extends unknown[]>(
  command: (runtime: Runtime, ...args: Args) => Promise<unknown>,
): (...args: Args) => Promise<boolean> {
  const runtime = useRuntime();
  return useCallback(
    async (...args) => {
      try {
        await command(runtime, ...args);
        return true;
      } catch (error) {
        runtime.store.dispatch(toastShown({ kind: 'problem', message: asProblem(error).message }));
        return false;
      }
    },
    [command, runtime],
  );
}

export function useOnline(): boolean {
  const { connectivity } = useRuntime();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
