import { getNativeModule, mockNativeModule } from '../../test/nativeModules';
import { network } from '../../src/services/network';

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };

function checkConnection(networkState) {
  mockNativeModule('ExpoNetwork', { getNetworkStateAsync: async () => networkState });
  return network.checkConnection();
}

function collectChanges(networkStates) {
  const changes = [];
  const unsubscribe = network.subscribeToConnection((isOnline) => changes.push(isOnline));
  networkStates.forEach((state) =>
    getNativeModule('ExpoNetwork').emit('onNetworkStateChanged', state),
  );
  unsubscribe();
  return changes;
}

test('is online on a network that does not reach the internet', async () => {
  expect(await checkConnection(WIFI)).toBe(true);
});

test('ignores events that repeat the current network', async () => {
  await checkConnection(WIFI);

  expect(collectChanges([WIFI, NONE, WIFI, WIFI])).toEqual([false, true]);
});

test('reports a reconnect after an outage that only a check observed', async () => {
  collectChanges([WIFI]);
  await checkConnection(NONE);

  expect(collectChanges([WIFI])).toEqual([true]);
});
