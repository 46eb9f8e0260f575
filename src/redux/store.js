import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { createStateStorage } from '../services/storage/stateStorage';
import { createSyncScheduler } from '../services/sync/syncScheduler';
import accountSlice from './slices/accountSlice';
import dailySlice from './slices/dailySlice';
import journalSlice from './slices/journalSlice';
import multiplayerSlice from './slices/multiplayerSlice';
import readingsSlice from './slices/readingsSlice';
import settingsSlice from './slices/settingsSlice';
import syncSlice from './slices/syncSlice';
import toastsSlice, { showErrorToast } from './slices/toastsSlice';
import unlocksSlice from './slices/unlocksSlice';

const PERSIST_KEY = 'root';
const FORMAT_VERSION = 1;
const PERSISTED_SLICES = [accountSlice, settingsSlice, unlocksSlice];
const TRANSIENT_SLICES = [
  dailySlice,
  journalSlice,
  multiplayerSlice,
  readingsSlice,
  syncSlice,
  toastsSlice,
];

// redux-persist overwrites the stored state after a failed read, so the read happens here, where a
// failure prevents the store from being created.
async function readPersistedState(storage) {
  const state = await getStoredState({ key: PERSIST_KEY, storage });
  const version = state?._persist.version ?? FORMAT_VERSION;
  if (version !== FORMAT_VERSION) {
    throw new RangeError(`Persisted version=${version} is not FORMAT_VERSION=${FORMAT_VERSION}`);
  }
  return state;
}

/**
 * Resolves to the rehydrated store. Thunks receive `services`, `syncScheduler` and `flushState` as
 * their extra argument. `flushState` rejects when the persisted slices cannot be written.
 */
export async function createAppStore(services) {
  const persistedState = await readPersistedState(services.storage);
  const stateStorage = createStateStorage(services.storage, (error) =>
    store.dispatch(showErrorToast(error)),
  );
  const persistConfig = {
    key: PERSIST_KEY,
    version: FORMAT_VERSION,
    storage: stateStorage,
    whitelist: PERSISTED_SLICES.map((slice) => slice.name),
    stateReconciler: autoMergeLevel2,
    timeout: 0,
    getStoredState: async () => persistedState,
  };
  let persistor;
  const extraArgument = {
    ...services,
    syncScheduler: createSyncScheduler(),
    flushState: () => persistor.flush().then(stateStorage.confirmLastWrite),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, combineSlices(...PERSISTED_SLICES, ...TRANSIENT_SLICES)),
    // The two checks walk every journey summary on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  await new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}
