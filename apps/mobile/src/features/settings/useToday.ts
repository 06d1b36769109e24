import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from './usage';

function onNewDay(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const check = (): void => {
    notify();
    clearTimeout(timer);
    timer = setTimeout(check, startOfTomorrow().getTime() - Date.now());
  };
  check();
  // Timers sleep while the app is in the background.
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    waking.remove();
  };
}

/** The local calendar day, kept current across midnight. */
export function useToday(): string {
  return useSyncExternalStore(onNewDay, () => dayOf(new Date()));
}
