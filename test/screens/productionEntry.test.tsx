import NetInfo from '@react-native-community/netinfo';
import { mistralKeeps } from '@gistling/mobile/src/features/privacy/promises';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@gistling/mobile/src/Gistling', () => ({ Gistling: 'Gistling' }));

const start = () => jest.requireActual('@gistling/mobile/index');

it('starts only with an https relay, with no billing and with netinfo’s ping off', () => {
  process.env.EXPO_PUBLIC_RELAY_URL = 'http://relay.example';
  expect(() => jest.isolateModules(start)).toThrow('https://');
  expect(registerRootComponent).not.toHaveBeenCalled();

  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.example';
  start();
  const [[Root]] = registerRootComponent.mock.calls;
  expect(Root().props.services.createBilling).toBeNull();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('drops the 30 days from the notice only through the one build setting', () => {
  for (const [setting, words] of [
    ['', '30 days'],
    ['false', '30 days'],
    ['true', 'keep none'],
  ]) {
    process.env.EXPO_PUBLIC_MISTRAL_ZERO_RETENTION = setting;
    expect(mistralKeeps()).toContain(words);
  }
});
