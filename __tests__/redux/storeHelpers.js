import { createFakeSecureStore } from '../../dev/fakes/secureStore';
import { connectionChanged } from '../../src/redux/slices/syncSlice';
import { createAppStore } from '../../src/redux/store';
import { mapJourneys, startJourney } from '../../src/redux/thunks/journeyThunks';
import { signInWithProvider } from '../../src/redux/thunks/signInThunks';
import { loadStoredState } from '../../src/redux/thunks/startupThunks';
import { createDataServices } from '../../src/services/createDataServices';
import { createFakeServices } from '../../test/fakeServices';
import { createMemoryStorage } from '../../test/memoryStorage';

const launchedServices = [];

afterEach(() =>
  launchedServices.splice(0).forEach(({ syncScheduler }) => syncScheduler.stopScheduling()),
);

/** Starts the real store, offline, over `storage` and a fake API. */
export async function launchStore(storage = createMemoryStorage()) {
  const secureStore = createFakeSecureStore(storage);
  const { credentials, journals } = createDataServices({ storage, secureStore });
  const store = await createAppStore({ ...createFakeServices(), credentials, journals, storage });
  const services = store.dispatch((dispatch, getState, extraArgument) => extraArgument);
  launchedServices.push(services);
  store.dispatch(connectionChanged(false));
  await store.dispatch(loadStoredState());
  return { ...services, ...store };
}

export function restartStore({ storage }) {
  storage.failWrites();
  return launchStore(createMemoryStorage(storage.entries));
}

export async function launchStoreWithJourney(mode = 'full') {
  const app = await launchStore();
  await app.dispatch(signInWithProvider('apple'));
  const journeyId = await app.dispatch(
    startJourney({ boardId: 'classic', mode, intention: 'Private question' }),
  );
  return { ...app, journeyId };
}

export function readJourneys({ dispatch, getState }) {
  return dispatch(mapJourneys(getState().journal.summaries, (journey) => journey));
}
