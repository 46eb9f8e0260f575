import { settingsChanged } from '../../src/redux/slices/settingsSlice';
import { createMemoryStorage } from '../../test/memoryStorage';
import { launchStore, launchStoreWithJourney, readJourneys, restartStore } from './storeHelpers';

let app;
let nextStorage;

beforeEach(async () => {
  app = await launchStoreWithJourney();
  nextStorage = createMemoryStorage(app.storage.entries);
  app.storage.failWrites();
});

test('does not start or write when the persisted state cannot be read', async () => {
  nextStorage.failReads(/^persist:/);

  await expect(launchStore(nextStorage)).rejects.toThrow('key=persist:root');
  expect(nextStorage.writtenKeys).toEqual([]);
});

test('does not start on state from a later format version', async () => {
  const entries = new Map([['persist:root', JSON.stringify({ _persist: '{"version":2}' })]]);

  await expect(launchStore(createMemoryStorage(entries))).rejects.toThrow(
    'version=2 is not FORMAT_VERSION=1',
  );
});

test('opens the journal on a full disk', async () => {
  nextStorage.failWrites();

  const journeys = await readJourneys(await launchStore(nextStorage));

  expect(journeys).toMatchObject([{ intention: 'Private question' }]);
});

test('asks for a sign-in when a restored backup has no token', async () => {
  app.storage.entries.delete('dev:secure:aroha.credentials.v1');

  expect((await restartStore(app)).getState().account.status).toBe('expired');
});

describe('a failed write of the persisted state', () => {
  beforeEach(async () => {
    app.dispatch(settingsChanged({ reminderTime: '08:00' }));
    await expect(app.flushState()).rejects.toMatchObject({ operation: 'write' });
  });

  test('is shown to the player', () => {
    expect(app.getState().toasts).toMatchObject([{ messageKey: 'errors.storage_write' }]);
  });

  test('is retried by the next flush', async () => {
    app.storage.clearFaults();

    await app.flushState();

    expect((await restartStore(app)).getState().settings.reminderTime).toBe('08:00');
  });
});
