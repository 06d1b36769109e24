// The libraries' own mocks of their native parts.
import { timeoutManager } from '@tanstack/react-query';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// Metro takes this from the library's source, where the worklets plugin can see its gestures.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

// This library takes a global Buffer to mean Node. A phone has none, so it loads as it does there.
const { Buffer } = globalThis;
delete globalThis.Buffer;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

// The query cache's clean-up timers must not keep a finished test alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});
