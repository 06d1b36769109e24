// What both dev entries hand to the app: the local relay and the local billing.
import { Gistling } from '@gistling/mobile/src/Gistling';
import { createRelayClient } from '@gistling/mobile/src/lib/relay/relayClient';
import type { DeviceServices, Services } from '@gistling/mobile/src/lib/services';
import { registerRootComponent } from 'expo';
import { createLocalBilling } from './localBilling';
import { WithStandInStrip } from './WithStandInStrip';

export function startDevApp(device: DeviceServices): void {
  const services: Services = {
    ...device,
    // An exported browser build finds its relay beside it.
    relay: createRelayClient(process.env.EXPO_PUBLIC_DEV_RELAY_URL ?? '/relay'),
    createBilling: createLocalBilling,
  };
  const app = <Gistling services={services} />;
  registerRootComponent(() =>
    process.env.EXPO_PUBLIC_DEV_MODEL === 'mistral' ? (
      app
    ) : (
      <WithStandInStrip>{app}</WithStandInStrip>
    ),
  );
}
