import { hasDraftText, isUnsynced } from '../../services/sync/syncStatus';
import {
  deletionPendingChanged,
  retainedJournalErased,
  selectAccount,
  signedOut,
} from '../slices/accountSlice';
import { runWithSyncPaused } from './sync/syncThunks';

/** Erases the account's data from the device. The next sync pass tells the server. */
function leaveAccount(reason) {
  return (dispatch, getState, { credentials, flushState, journals, sharing }) =>
    dispatch(
      runWithSyncPaused(async () => {
        const { token, pendingRevocations } = credentials.getCredentials();
        const revocations = token ? [{ token, reason }] : [];
        await credentials.updateCredentials({
          token: null,
          userId: null,
          pendingRevocations: [...pendingRevocations, ...revocations],
        });
        if (token && reason === 'deletion') {
          dispatch(deletionPendingChanged(true));
        }
        await journals.eraseActiveJournal();
        dispatch(signedOut());
        await flushState();
        sharing.removeSharedFiles();
      }),
    );
}

/** Counts what exists only on this device: queued journeys, daily records and drafts with text. */
export function countUnsyncedChanges() {
  return (dispatch, getState, { journals }) => {
    const { syncQueue, dailyRecords, drafts } = journals.getActive();
    return [
      ...syncQueue.listItems(),
      ...Object.values(dailyRecords.getValue()).filter(isUnsynced),
      ...Object.values(drafts.getValue()).filter(hasDraftText),
    ].length;
  };
}

export function signOut() {
  return leaveAccount('sign_out');
}

export function deleteAccount() {
  return leaveAccount('deletion');
}

/** Erases the journals that are waiting on this device for their accounts to sign in again. */
export function eraseRetainedJournals() {
  return async (dispatch, getState, { journals }) => {
    for (const { journalId } of selectAccount(getState()).retainedJournals) {
      await journals.eraseInactiveJournal(journalId);
      dispatch(retainedJournalErased(journalId));
    }
    await dispatch(signOut());
  };
}
