// The whole app with its real routes, on a fake phone and a canned relay.
import { AppFrame } from '@gistling/mobile/src/components/shell/AppFrame';
import { ROUTES } from '@gistling/shared';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createFakePhone } from '../support/fakePhone';
import { CANNED } from '../support/cannedResults';

const ROUTE_FILES = join(dirname(require.resolve('@gistling/mobile/package.json')), 'app');

/** What Metro's `require.context` gives the app. */
const routes = Object.assign((name) => jest.requireActual(join(ROUTE_FILES, name)), {
  keys: () =>
    readdirSync(ROUTE_FILES, { recursive: true })
      .filter((name) => name.endsWith('.tsx'))
      .map((name) => `./${name}`),
});

configure({ asyncUtilTimeout: 30_000 });

export async function renderApp(overrides = () => ({})) {
  const phone = await createFakePhone();
  const send = jest.fn(async (route, body) => CANNED[route](ROUTES[route].request.parse(body)));
  const services = {
    ...phone.services,
    relay: { send },
    createBilling: null,
    ...overrides(phone.services),
  };
  render(
    <AppFrame services={services}>
      <ExpoRoot context={routes} location="/" />
    </AppFrame>,
  );
  return { phone, send };
}

export async function press(...names) {
  for (const name of names)
    fireEvent.press(await screen.findByRole(/button|tab|radio/, { name, disabled: false }));
}

export async function sees(text) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
