import { ApiError } from '../../../services/api/ApiError';
import { processIndependently } from '../../../services/sync/errorIsolation';
import { selectAccount, selectIsSignedIn } from '../../slices/accountSlice';
import {
  downloadRequested,
  syncFailed,
  syncPaused,
  syncStarted,
  syncSucceeded,
} from '../../slices/syncSlice';
import { showErrorToast } from '../../slices/toastsSlice';
import {
  createGuestAccount,
  downloadMembership,
  downloadProfile,
  sendPendingRevocations,
  uploadProfile,
} from './accountSyncThunks';
import { downloadDailyRecords, uploadDailyRecords } from './dailySyncThunks';
import { downloadJourneys } from './downloadThunks';
import { flushSyncQueue } from './queueThunks';
import { importRetainedJournals } from './retainedJournalThunks';
import { downloadUnlocks, uploadReceipts } from './unlockSyncThunks';

const UPLOAD_STEPS = [flushSyncQueue, uploadDailyRecords, uploadProfile];
const FULL_SYNC_STEPS = [
  ...UPLOAD_STEPS,
  downloadMembership,
  downloadProfile,
  downloadUnlocks,
  downloadDailyRecords,
  downloadJourneys,
  uploadReceipts,
];

function syncAccount(isFullSync) {
  return async (dispatch, getState, { flushState }) => {
    await dispatch(createGuestAccount());
    // Journeys uploaded for a user id that is not stored would belong to no account after a restart.
    await flushState();
    await dispatch(importRetainedJournals());
    const steps = isFullSync ? FULL_SYNC_STEPS : UPLOAD_STEPS;
    await processIndependently(steps, (step) => dispatch(step({ isFullSync })));
  };
}

function runSyncPass() {
  return async (dispatch, getState) => {
    const { isOnline, isDownloadDue, status } = getState().sync;
    if (!isOnline) {
      return true;
    }
    dispatch(syncStarted());
    try {
      await dispatch(sendPendingRevocations());
      if (selectIsSignedIn(getState())) {
        await dispatch(syncAccount(isDownloadDue));
      }
      dispatch(syncSucceeded());
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) && status !== 'failed') {
        dispatch(showErrorToast(error));
      }
      dispatch(syncFailed());
      return false;
    }
  };
}

/** Uploads what the server has not confirmed. Resolves when that pass ends; never rejects. */
export function requestUpload() {
  return (dispatch, getState, { syncScheduler }) =>
    syncScheduler.schedulePass(() => dispatch(runSyncPass()));
}

/** Like `requestUpload`, but also retries rejected uploads and downloads the server's changes. */
export function requestFullSync() {
  return (dispatch) => {
    dispatch(downloadRequested());
    return dispatch(requestUpload());
  };
}

/** Resolves once the player has an account on the server, which a new guest gets through sync. */
export function waitForServerAccount() {
  return async (dispatch, getState) => {
    const hasServerAccount = () => selectAccount(getState()).user !== null;
    if (!hasServerAccount()) {
      await dispatch(requestUpload());
    }
    if (!hasServerAccount()) {
      throw new ApiError({ code: 'network_error', detail: 'The guest account was not created' });
    }
  };
}

/**
 * Aborts the running pass, runs `operation` while no pass can start, then syncs. Every change of
 * account runs in here, so a pass never pairs one account's token with another's journal.
 */
export function runWithSyncPaused(operation) {
  return async (dispatch, getState, { api, syncScheduler }) => {
    api.suspendRequests();
    try {
      return await syncScheduler.runBetweenPasses(() => {
        api.resumeRequests();
        dispatch(syncPaused());
        return operation();
      });
    } finally {
      dispatch(requestFullSync());
    }
  };
}
