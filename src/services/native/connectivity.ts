import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // The default check polls a third party. The event socket already shows if our API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
