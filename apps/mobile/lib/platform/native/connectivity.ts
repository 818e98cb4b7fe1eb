import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from '../adapters';

// `isInternetReachable` is not used: on Android it is false on a network that fails the system's
// probe, such as a LAN or VPN on which the API is reachable.
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    let isInitialStateNeeded = true;

    const subscription = addNetworkStateListener((state) => {
      isInitialStateNeeded = false;
      listener(isOnline(state));
    });

    void getNetworkStateAsync()
      // An unreadable state counts as online, so that requests are attempted and report their errors.
      .then(isOnline, () => true)
      .then((isInitiallyOnline) => {
        if (isInitialStateNeeded) listener(isInitiallyOnline);
      });

    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
