import * as Network from 'expo-network';

let lastNetworkType = null;

/** Records the type of `networkState` and returns whether the device is online. */
function recordNetworkState(networkState) {
  lastNetworkType = networkState.type;
  // `isInternetReachable` is not used: it is false on a network that reaches only a local server.
  return networkState.isConnected !== false;
}

export const network = {
  checkConnection: async () => recordNetworkState(await Network.getNetworkStateAsync()),

  /** Calls the one `listener(isOnline)` on each change and returns the function that unsubscribes. */
  subscribeToConnection(listener) {
    const subscription = Network.addNetworkStateListener((networkState) => {
      // Android also emits when the capabilities of a network, such as its bandwidth, change.
      if (networkState.type !== lastNetworkType) {
        listener(recordNetworkState(networkState));
      }
    });
    return () => subscription.remove();
  },
};
