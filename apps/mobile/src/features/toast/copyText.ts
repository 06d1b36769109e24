import { setStringAsync } from 'expo-clipboard';
import type { Runtime } from '../runtime/runtime';
import { toastShown } from './toastSlice';

export async function copyText({ store }: Runtime, text: string): Promise<void> {
  await setStringAsync(text);
  store.dispatch(toastShown({ kind: 'done', message: 'Copied' }));
}
