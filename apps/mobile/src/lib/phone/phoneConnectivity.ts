import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

export function watchPhoneConnectivity(): Connectivity {
  // Left on, netinfo tests the connection by calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let online = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected }) => {
    online = isConnected !== false;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => online,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}
