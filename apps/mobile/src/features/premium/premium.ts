// Buying and restoring Premium. The Settings row remembers the store's last word, for use offline.
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Billing } from '../../lib/services';
import { useRuntime, type Runtime } from '../runtime/runtime';
import { readSettings } from '../settings/settingsSql';
import { changeSettings } from '../settings/useSettings';

export type PurchaseOutcome =
  'bought' | 'pending' | 'cancelled' | 'restored' | 'nothing-to-restore';

/** Takes over a purchase that was approved, or has lapsed, since the store was last asked. */
export async function syncPremium(runtime: Runtime): Promise<void> {
  const isPremium = (await runtime.billing?.isPremium()) ?? false;
  const stored = await runtime.database.read(readSettings);
  if (stored.isPremium !== isPremium) await changeSettings(runtime, { isPremium });
}

export function usePlan(billing: Billing): UseQueryResult<{ price: string }> {
  return useQuery({ queryKey: ['plan'], queryFn: () => billing.getPlan() });
}

export function usePurchase(
  billing: Billing,
): UseMutationResult<PurchaseOutcome, Error, 'buy' | 'restore'> {
  const runtime = useRuntime();
  const restore = async (): Promise<PurchaseOutcome> =>
    (await billing.restore()) ? 'restored' : 'nothing-to-restore';
  return useMutation({
    async mutationFn(wish) {
      const outcome = await (wish === 'buy' ? billing.buy() : restore());
      await syncPremium(runtime);
      return outcome;
    },
  });
}
