import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../../dev/fakes/billing';
import { createFakeIdentity } from '../../../dev/fakes/identity';
import { createFakeLayoutDirection } from '../../../dev/fakes/layoutDirection';
import { createFakeSecureStore } from '../../../dev/fakes/secureStore';
import { connectionChanged } from '../../../src/redux/slices/syncSlice';
import { createAppStore } from '../../../src/redux/store';
import { loadStoredState, startBackgroundSync } from '../../../src/redux/thunks/startupThunks';
import { createDataServices } from '../../../src/services/createDataServices';
import { createMemoryStorage } from '../../../test/memoryStorage';

const ignoreSubscription = () => () => {};

/** Starts the real store and data services over the Map `entries`, as a launch of the app does. */
export async function launchAppProcess({ apiUrl, entries, clock, isOnline }) {
  const storage = createMemoryStorage(entries);
  const services = {
    ...createDataServices({ apiUrl, storage, secureStore: createFakeSecureStore(storage) }),
    billing: createFakeBilling({ storage, createId: randomUUID }),
    clock,
    identity: createFakeIdentity(),
    lifecycle: { subscribeToAppState: ignoreSubscription },
    localization: { ...createFakeLayoutDirection(), listDeviceLanguages: () => ['en'] },
    network: { checkConnection: async () => isOnline, subscribeToConnection: ignoreSubscription },
    random: { createId: randomUUID, drawInteger: () => 6 },
    sharing: { removeSharedFiles() {} },
  };
  const store = await createAppStore(services);
  store.dispatch(connectionChanged(isOnline));
  await store.dispatch(loadStoredState());
  const stopBackgroundSync = store.dispatch(startBackgroundSync());

  /** Fails every later write and request of this process. */
  function killProcess() {
    storage.failWrites();
    stopBackgroundSync();
    services.api.suspendRequests();
  }

  return { services, storage, dispatch: store.dispatch, getState: store.getState, killProcess };
}
