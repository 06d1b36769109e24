// The production entry: hands the phone's services to the app.
import { registerRootComponent } from 'expo';
import { Gistling } from './src/Gistling';
import { createPhoneServices } from './src/lib/phone/phoneServices';
import { createRelayClient } from './src/lib/relay/relayClient';
import { secureRelayUrl } from './src/lib/relay/secureRelayUrl';
import type { Services } from './src/lib/services';

const services: Services = {
  ...createPhoneServices(),
  relay: createRelayClient(secureRelayUrl(process.env.EXPO_PUBLIC_RELAY_URL)),
  // Store billing plugs in here; see docs/technical/phone-build.md.
  createBilling: null,
};

registerRootComponent(() => <Gistling services={services} />);
