import { isRejection } from '../../../services/api/ApiError';
import { isDecodeError } from '../../../services/storage/StorageError';
import { resolveJourneyConflict } from '../../../services/sync/conflicts';
import { processIndependently } from '../../../services/sync/errorIsolation';
import { DELETED_ERROR_CODE } from '../../../services/sync/syncStatus';
import { toastShown } from '../../slices/toastsSlice';
import { applyServerDeletion } from './downloadThunks';
import { uploadJourney } from './uploadThunks';

// A roll during the resolution of one conflict can cause another.
const MAX_CONFLICT_COUNT = 3;

function forkConflictingJourney(journeyId) {
  return async (dispatch, getState, { api, clock, journals, random }) => {
    const serverJourney = await api.getJourney(journeyId);
    const context = { createId: random.createId, now: clock.getTimestamp() };
    const { journeys } = journals.getActive();
    const copy = await journeys.forkJourney(journeyId, (journey) =>
      resolveJourneyConflict(journey, serverJourney, context),
    );
    if (copy) {
      dispatch(toastShown({ messageKey: 'sync.conflict', tone: 'info', isPersistent: true }));
    }
  };
}

function uploadOrForkJourney(journeyId, conflictCount = 0) {
  return async (dispatch) => {
    try {
      await dispatch(uploadJourney(journeyId));
    } catch (error) {
      if (error.code !== 'journey_conflict' || conflictCount === MAX_CONFLICT_COUNT) {
        throw error;
      }
      await dispatch(forkConflictingJourney(journeyId));
      await dispatch(uploadOrForkJourney(journeyId, conflictCount + 1));
    }
  };
}

function sendQueuedUpload(journeyId, isFullSync) {
  return async (dispatch, getState, { journals }) => {
    const { journeys } = journals.getActive();
    try {
      const lastErrorCode = (await journeys.readJourney(journeyId))?.syncErrorCode;
      if (!lastErrorCode || (isFullSync && lastErrorCode !== DELETED_ERROR_CODE)) {
        await dispatch(uploadOrForkJourney(journeyId));
      }
    } catch (error) {
      if (error.code === DELETED_ERROR_CODE) {
        await dispatch(applyServerDeletion(journeyId));
      } else if (isRejection(error)) {
        const syncErrorCode = error.code;
        await journeys.updateJourney(journeyId, (journey) => ({ ...journey, syncErrorCode }));
      } else if (!isDecodeError(error)) {
        throw error;
      }
    }
  };
}

function sendQueuedDeletion(journeyId) {
  return async (dispatch, getState, { api, journals }) => {
    try {
      await api.deleteJourney(journeyId);
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // A 404 means that this account has no such journey, which is the goal of the request.
      if (error.status !== 404) {
        return;
      }
    }
    await journals.getActive().syncQueue.dequeueItem(journeyId);
  };
}

function* iterateQueueOnce(syncQueue) {
  const visitedIds = new Set();
  const findNextItem = () => syncQueue.listItems().find((item) => !visitedIds.has(item.journeyId));
  for (let item = findNextItem(); item; item = findNextItem()) {
    visitedIds.add(item.journeyId);
    yield item;
  }
}

/**
 * Sends each queued journey once, including journeys added meanwhile. A rejected or unreadable
 * journey stays queued without blocking the others; a network failure ends the pass.
 */
export function flushSyncQueue({ isFullSync }) {
  return (dispatch, getState, { journals }) =>
    processIndependently(iterateQueueOnce(journals.getActive().syncQueue), (item) => {
      const sendItem = item.operation === 'delete' ? sendQueuedDeletion : sendQueuedUpload;
      return dispatch(sendItem(item.journeyId, isFullSync));
    });
}
