import { importJournal } from '../../../services/sync/journalTransfer';
import { retainedJournalErased, selectAccount } from '../../slices/accountSlice';
import { dailyRecordsChanged } from '../../slices/dailySlice';
import { receiptAdded } from '../../slices/unlocksSlice';

/** Moves what the signed-in account left on this device before a 401 into the active journal. */
export function importRetainedJournals() {
  return async (dispatch, getState, { journals }) => {
    const { retainedJournals, user } = selectAccount(getState());
    // An import skips the journeys that exist already, so the newest journal goes first.
    const ownJournals = retainedJournals.filter(({ userId }) => userId === user.id).reverse();
    for (const { journalId, pendingReceipts } of ownJournals) {
      const activeJournal = journals.getActive();
      await importJournal(await journals.loadJournal(journalId), activeJournal);
      dispatch(dailyRecordsChanged(activeJournal.dailyRecords.getValue()));
      pendingReceipts.forEach((receipt) => dispatch(receiptAdded(receipt)));
      await journals.eraseJournal(journalId);
      dispatch(retainedJournalErased(journalId));
    }
  };
}
