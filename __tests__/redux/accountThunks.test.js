import { tokenRejected } from '../../src/redux/slices/accountSlice';
import { connectionChanged } from '../../src/redux/slices/syncSlice';
import { startJourney } from '../../src/redux/thunks/journeyThunks';
import { continueAsGuest, signInWithProvider } from '../../src/redux/thunks/signInThunks';
import { deleteAccount } from '../../src/redux/thunks/signOutThunks';
import { requestUpload } from '../../src/redux/thunks/sync/syncThunks';
import { forEachWriteNumber } from '../../test/memoryStorage';
import { launchStore, launchStoreWithJourney, readJourneys, restartStore } from './storeHelpers';

async function signInAndUpload({ dispatch }) {
  await dispatch(signInWithProvider('apple'));
  dispatch(connectionChanged(true));
  await dispatch(requestUpload());
}

test('completes a deletion that is interrupted at any write after the first', async () => {
  await forEachWriteNumber(async (writeNumber) => {
    const app = await launchStoreWithJourney();
    app.storage.failWrites({ from: writeNumber + 1 });
    await Promise.allSettled([app.dispatch(deleteAccount())]);

    const { getState, storage } = await restartStore(app);

    expect(getState().account).toMatchObject({ status: 'signed_out', isDeletionPending: true });
    expect([...storage.entries.values()].join()).not.toMatch(/Private question|ann@example/);
    return app.storage;
  });
});

test('erases nothing when the deletion request cannot be stored', async () => {
  const app = await launchStoreWithJourney();
  app.storage.failWrites({ count: 1 });

  await expect(app.dispatch(deleteAccount())).rejects.toMatchObject({ operation: 'write' });

  expect(await readJourneys(app)).toMatchObject([{ intention: 'Private question' }]);
});

test("stays signed out when a new guest's journal id cannot be stored", async () => {
  const { dispatch, getState, storage } = await launchStore();
  storage.failWrites({ keyPattern: /^persist:/ });

  await expect(dispatch(continueAsGuest())).rejects.toMatchObject({ operation: 'write' });

  expect(getState().account).toMatchObject({ status: 'signed_out', journalId: null });
});

test("uploads nothing while a new guest's user id cannot be stored", async () => {
  const { api, dispatch, storage } = await launchStore();
  await dispatch(continueAsGuest());
  await dispatch(startJourney({ boardId: 'classic', mode: 'full', intention: 'Why?' }));
  storage.failWrites({ keyPattern: /^persist:/ });

  dispatch(connectionChanged(true));
  await dispatch(requestUpload());

  expect(api.createGuest).toHaveBeenCalledTimes(1);
  expect(api.putJourney).not.toHaveBeenCalled();
});

test("restores a retained journal although its account's sign-in is interrupted at any write", async () => {
  await forEachWriteNumber(async (from) => {
    const app = await launchStoreWithJourney();
    app.dispatch(tokenRejected());
    await app.dispatch(continueAsGuest());
    app.storage.failWrites({ from });
    await Promise.allSettled([signInAndUpload(app)]);
    await Promise.allSettled([app.flushState()]);

    const restartedApp = await restartStore(app);
    await signInAndUpload(restartedApp);

    expect(await readJourneys(restartedApp)).toMatchObject([{ intention: 'Private question' }]);
    return app.storage;
  });
});
