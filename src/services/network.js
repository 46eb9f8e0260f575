import * as Network from 'expo-network';

// `isInternetReachable` is not used: it is false on a network that reaches only a local server.
const isConnected = (networkState) => networkState.isConnected !== false;

export const network = {
  checkConnection: async () => isConnected(await Network.getNetworkStateAsync()),

  /** Calls `listener(isOnline)` on each change and returns the function that unsubscribes. */
  subscribeToConnection(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
