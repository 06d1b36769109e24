import { useEffect } from 'react';
import { AppState } from 'react-native';
import { removeOrphanedFiles } from '../documents/originals';
import { keepWaitingPictures } from '../import/tray';
import { syncPremium } from '../premium/premium';
import { useRuntime } from './runtime';

/** Nothing on screen depends on these chores, and one that fails runs again at the next start. */
const quietly = (chore: Promise<void>): void => void chore.catch(() => undefined);

/** Chores that wait until the first screen is up. */
export function useHousekeeping(): void {
  const runtime = useRuntime();
  useEffect(() => {
    quietly(keepWaitingPictures(runtime).finally(() => removeOrphanedFiles(runtime)));
    quietly(syncPremium(runtime));
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') quietly(syncPremium(runtime));
    });
    return () => returning.remove();
  }, [runtime]);
}
