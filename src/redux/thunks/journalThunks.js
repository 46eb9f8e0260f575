import { selectAccount, tokenRejected } from '../slices/accountSlice';
import { dailyRecordsChanged } from '../slices/dailySlice';
import { journalOpened, journeyChanged, selectOpenJournalId } from '../slices/journalSlice';
import { showErrorToast } from '../slices/toastsSlice';
import { recoverReflectionDrafts } from './reflectionThunks';

/** Makes `journalId` the active journal and mirrors its index in the store. */
export function openJournal(journalId) {
  return async (dispatch, getState, { journals }) => {
    const journal = await journals.activateJournal(journalId, (change) =>
      dispatch(journeyChanged(change)),
    );
    dispatch(journalOpened({ journalId, summaries: journal.journeys.listSummaries() }));
    dispatch(dailyRecordsChanged(journal.dailyRecords.getValue()));
    try {
      await dispatch(recoverReflectionDrafts());
    } catch (error) {
      // A full disk must not prevent reading the journal. The drafts stay stored.
      dispatch(showErrorToast(error));
    }
  };
}

// The keychain outlives a reinstall on iOS, and a restored backup has a journal but no token.
function discardMismatchedToken() {
  return async (dispatch, getState, { credentials }) => {
    const { user } = selectAccount(getState());
    if (credentials.getCredentials().userId === (user?.id ?? null)) {
      return;
    }
    if (user) {
      dispatch(tokenRejected());
    }
    await credentials.updateCredentials({ token: null, userId: null });
  };
}

/** Makes the token and the active journal agree with the account state. */
export function reconcileAccount() {
  return async (dispatch, getState) => {
    await dispatch(discardMismatchedToken()).catch((error) => dispatch(showErrorToast(error)));
    const { journalId } = selectAccount(getState());
    if (journalId && journalId !== selectOpenJournalId(getState())) {
      await dispatch(openJournal(journalId));
    }
  };
}
