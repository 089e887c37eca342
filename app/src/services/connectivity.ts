import NetInfo from '@react-native-community/netinfo';

import { createStore } from '../utils/store';

export const online = createStore(true);

export function watchConnectivity(): () => void {
  // NetInfo's own probe would call a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== online.get()) online.set(isOnline);
  });
}
