import { hasDraftText, isUnsynced } from '../../services/sync/syncStatus';
import {
  deletionPendingChanged,
  retainedJournalErased,
  selectAccount,
  signedOut,
} from '../slices/accountSlice';
import { selectPendingReceipts } from '../slices/unlocksSlice';
import { runWithSyncPaused } from './sync/syncThunks';

/** Erases the journals in the credentials' `pendingErasures`. Startup calls it too. */
export function completePendingErasures() {
  return async (dispatch, getState, { credentials, flushState, journals, sharing }) => {
    const { pendingErasures, pendingRevocations } = credentials.getCredentials();
    if (pendingRevocations.some(({ reason }) => reason === 'deletion')) {
      dispatch(deletionPendingChanged(true));
    }
    if (pendingErasures.length === 0) {
      return;
    }
    if (pendingErasures.includes(selectAccount(getState()).journalId)) {
      dispatch(signedOut());
    }
    pendingErasures.forEach((journalId) => dispatch(retainedJournalErased(journalId)));
    await Promise.all(pendingErasures.map(journals.eraseJournal));
    await flushState();
    sharing.removeSharedFiles();
    await credentials.updateCredentials({ pendingErasures: [] });
  };
}

/**
 * Erases the account's data and `otherJournalIds` from the device; the next sync pass tells the
 * server. The write to the credentials commits both, so a restart completes them.
 */
function leaveAccount(reason, otherJournalIds = []) {
  return (dispatch, getState, { credentials }) =>
    dispatch(
      runWithSyncPaused(async () => {
        const { journalId } = selectAccount(getState());
        const { token, pendingErasures, pendingRevocations } = credentials.getCredentials();
        const revocations = token ? [{ token, reason }] : [];
        await credentials.updateCredentials({
          token: null,
          userId: null,
          pendingErasures: [...pendingErasures, ...otherJournalIds, journalId].filter(Boolean),
          pendingRevocations: [...pendingRevocations, ...revocations],
        });
        await dispatch(completePendingErasures());
      }),
    );
}

/** Counts what exists only on this device: queued journeys, daily records, drafts and receipts. */
export function countUnsyncedChanges() {
  return (dispatch, getState, { journals }) => {
    const { syncQueue, dailyRecords, drafts } = journals.getActive();
    return [
      ...syncQueue.listItems(),
      ...Object.values(dailyRecords.getValue()).filter(isUnsynced),
      ...Object.values(drafts.getValue()).filter(hasDraftText),
      ...selectPendingReceipts(getState()),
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
  return (dispatch, getState) => {
    const journalIds = selectAccount(getState()).retainedJournals.map(({ journalId }) => journalId);
    return dispatch(leaveAccount('sign_out', journalIds));
  };
}
