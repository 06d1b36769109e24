import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { AppFrame } from './components/shell/AppFrame';
import type { Services } from './lib/services';

const routes = require.context('../app', true, /\.tsx$/);

/** The whole app, over the services that an entry point hands in. */
export function Gistling({ services }: { services: Services }): ReactElement {
  return (
    <AppFrame services={services}>
      <ExpoRoot context={routes} />
    </AppFrame>
  );
}
