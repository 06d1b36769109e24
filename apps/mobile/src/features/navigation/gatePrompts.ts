// The screens that the gate opens, and how it learns that the notice has closed.
import { router } from 'expo-router';
import type { GatePrompts } from '../actions/gate';
import { openPremium } from './navigation';

const awaitingNotice: (() => void)[] = [];

export const gatePrompts: GatePrompts = {
  showNotice: () =>
    new Promise((resolve) => {
      awaitingNotice.push(resolve);
      router.navigate('/privacy');
    }),
  offerPremium: () => openPremium('limit'),
};

export function noticeClosed(): void {
  awaitingNotice.splice(0).forEach((resume) => resume());
}
