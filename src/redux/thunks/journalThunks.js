import { isDecodeError } from '../../services/storage/StorageError';
import { dailyRecordsChanged } from '../slices/dailySlice';
import { journalOpened, journeyChanged } from '../slices/journalSlice';
import { showErrorToast } from '../slices/toastsSlice';
import { recoverReflectionDrafts } from './reflectionThunks';

/** Completes the last journey write, which the end of the previous process may have cut short. */
async function repairLastWrite({ journeys, syncQueue }) {
  const lastItem = syncQueue.listItems().at(-1);
  if (lastItem?.operation === 'delete') {
    await journeys.deleteJourney(lastItem.journeyId);
  } else if (lastItem) {
    await journeys.reindexJourney(lastItem.journeyId);
  }
}

/** Makes `journalId` the active journal and mirrors its index in the store. */
export function openJournal(journalId) {
  return async (dispatch, getState, { journals }) => {
    const journal = await journals.activateJournal(journalId, (change) =>
      dispatch(journeyChanged(change)),
    );
    dispatch(journalOpened(journal.journeys.listSummaries()));
    dispatch(dailyRecordsChanged(journal.dailyRecords.getValue()));
    try {
      await repairLastWrite(journal);
      await dispatch(recoverReflectionDrafts());
    } catch (error) {
      // A full disk or one damaged journey must not lock the player out of the others.
      if (!isDecodeError(error)) {
        dispatch(showErrorToast(error));
      }
    }
  };
}
