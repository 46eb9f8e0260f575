import { catchDecodeError } from '../../../services/storage/StorageError';
import { applyServerJourney } from '../../../services/sync/downloads';
import {
  DELETED_ERROR_CODE,
  hasDraftText,
  hasUnsyncedWriting,
} from '../../../services/sync/syncStatus';
import { toastShown } from '../../slices/toastsSlice';

/** Removes a journey that was deleted elsewhere. One with unsynced writing is marked instead. */
export function applyServerDeletion(journeyId) {
  return async (dispatch, getState, { journals }) => {
    const { drafts, journeys } = journals.getActive();
    const storedJourney = await journeys.readJourney(journeyId);
    if (storedJourney?.syncErrorCode === DELETED_ERROR_CODE) {
      return;
    }
    const keptJourney = await journeys.updateJourney(journeyId, (journey) => {
      const hasDraft = Object.values(drafts.getValue()).some(
        (draft) => draft.journeyId === journeyId && hasDraftText(draft),
      );
      return hasDraft || hasUnsyncedWriting(journey)
        ? { ...journey, syncErrorCode: DELETED_ERROR_CODE }
        : null;
    });
    if (keptJourney) {
      dispatch(toastShown({ messageKey: 'sync.kept_deleted', tone: 'info', isPersistent: true }));
    }
  };
}

/** Reads the change feed to its end. The cursor advances only after a page is stored. */
export function downloadJourneys() {
  return async (dispatch, getState, { api, journals }) => {
    const { cursor, journeys } = journals.getActive();
    let hasMore = true;
    while (hasMore) {
      const page = await api.listJourneyChanges(cursor.getValue());
      for (const serverJourney of page.journeys) {
        const applyChange = (journey) => applyServerJourney(journey, serverJourney);
        await catchDecodeError(journeys.writeJourney(serverJourney.id, applyChange));
      }
      for (const journeyId of page.deletedJourneyIds) {
        await catchDecodeError(dispatch(applyServerDeletion(journeyId)));
      }
      await cursor.updateValue(() => page.cursor);
      hasMore = page.hasMore;
    }
  };
}
