import type { ReactElement } from 'react';
import { goBack } from '../../features/navigation/navigation';
import { usePlan, usePurchase, type PurchaseOutcome } from '../../features/premium/premium';
import { useSettings } from '../../features/settings/useSettings';
import type { Billing } from '../../lib/services';
import { Banner, type BannerProps } from '../Banner';
import { Button } from '../Button';
import { Spinner } from '../Loading';
import { Pill } from '../Pill';
import { Typography } from '../Typography';

const NEWS: Record<PurchaseOutcome, BannerProps> = {
  bought: { kind: 'info', message: 'Thank you. Your limits are lifted.' },
  restored: { kind: 'info', message: 'Your purchase is restored.' },
  pending: {
    kind: 'info',
    message: 'Your purchase is pending.',
    detail: 'Premium starts as soon as the store confirms it.',
  },
  cancelled: { kind: 'info', message: 'Purchase cancelled. You were not charged.' },
  'nothing-to-restore': {
    kind: 'warning',
    message: 'Nothing to restore.',
    detail: 'This store account has not bought Premium.',
  },
};

export function Checkout({ billing }: { billing: Billing }): ReactElement {
  const { isPremium } = useSettings();
  const plan = usePlan(billing);
  const purchase = usePurchase(billing);
  const news = purchase.data && <Banner {...NEWS[purchase.data]} />;

  if (isPremium) {
    return (
      <>
        {news}
        <Button label="Continue" onPress={goBack} />
      </>
    );
  }
  return (
    <>
      {news}
      {purchase.isError && (
        <Banner kind="problem" message="The store could not complete this. Please try again." />
      )}
      {plan.isError && (
        <Banner kind="problem" message="The price could not be loaded.">
          <Pill label="Retry" hue="violet" onPress={() => plan.refetch()} />
        </Banner>
      )}
      {plan.isPending || purchase.isPending ? (
        <Spinner label="Waiting for the store" />
      ) : (
        plan.data && (
          <Typography variant="heading" centred>
            {plan.data.price}
          </Typography>
        )
      )}
      <Button
        label="Buy"
        disabled={!plan.data || purchase.isPending}
        onPress={() => purchase.mutate('buy')}
      />
      <Button
        label="Restore purchases"
        look="bare"
        disabled={purchase.isPending}
        onPress={() => purchase.mutate('restore')}
      />
    </>
  );
}
