import NetInfo from '@react-native-community/netinfo';
import type { Connectivity, Device } from '../services/device';

export function createConnectivity(device: Device): Connectivity {
  // Left on, the library tests the connection by calling a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<(online: boolean) => void>();
  // Until the phone says otherwise, a request is worth trying.
  let online = true;

  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === null || isConnected === online) return;
    online = isConnected;
    listeners.forEach(listener => listener(online));
  });

  // iOS does not report changes that happened while the app was in the background.
  device.onForeground(() => void NetInfo.refresh());

  return {
    isOnline: () => online,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
