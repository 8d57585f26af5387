import type * as ExpoNetwork from 'expo-network';

import type { NetworkService } from '@/services/DeviceServices';

function isReachable(state: ExpoNetwork.NetworkState): boolean {
  return state.isInternetReachable ?? state.isConnected ?? false;
}

export function createNetworkService(
  network: Pick<typeof ExpoNetwork, 'getNetworkStateAsync' | 'addNetworkStateListener'>,
): NetworkService {
  return {
    isOnline: async () => isReachable(await network.getNetworkStateAsync()),
    subscribeToConnectivity(listener) {
      const subscription = network.addNetworkStateListener((state) => listener(isReachable(state)));
      return () => subscription.remove();
    },
  };
}
