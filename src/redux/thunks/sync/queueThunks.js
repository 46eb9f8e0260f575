import { isRejection } from '../../../services/api/ApiError';
import { isDecodeError } from '../../../services/storage/StorageError';
import { adoptServerJourney, copyConflictingJourney } from '../../../services/sync/conflicts';
import { toastShown } from '../../slices/toastsSlice';
import { applyServerDeletion } from './downloadThunks';
import { uploadJourney } from './uploadThunks';

function resolveJourneyConflict(journeyId) {
  return async (dispatch, getState, { api, clock, journals, random }) => {
    const serverJourney = await api.getJourney(journeyId);
    const context = { createId: random.createId, now: clock.getTimestamp() };
    await journals.getActive().journeys.forkJourney(
      journeyId,
      (journey) => copyConflictingJourney(journey, context),
      (journey) => adoptServerJourney(journey, serverJourney),
    );
    dispatch(toastShown({ messageKey: 'sync.conflict', tone: 'info', isPersistent: true }));
  };
}

function uploadOrForkJourney(journeyId) {
  return async (dispatch) => {
    try {
      await dispatch(uploadJourney(journeyId));
    } catch (error) {
      if (error.code !== 'journey_conflict') {
        throw error;
      }
      await dispatch(resolveJourneyConflict(journeyId));
    }
  };
}

function sendQueuedUpload(journeyId, isFullSync) {
  return async (dispatch, getState, { journals }) => {
    const { journeys } = journals.getActive();
    try {
      const journey = await journeys.readJourney(journeyId);
      if (!journey?.syncErrorCode || isFullSync) {
        await dispatch(uploadOrForkJourney(journeyId));
      }
    } catch (error) {
      if (error.code === 'journey_deleted') {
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
      // A 404 means that this account has no such journey, which is the goal of the request.
      if (error.status !== 404) {
        throw error;
      }
    }
    await journals.getActive().syncQueue.dequeueItem(journeyId, 'delete');
  };
}

/**
 * Sends each item of the queue once, including items added meanwhile. A rejected or undecodable
 * journey stays queued without blocking the others; a network failure ends the pass.
 */
export function flushSyncQueue({ isFullSync }) {
  return async (dispatch, getState, { journals }) => {
    const { syncQueue } = journals.getActive();
    const attemptedItems = new Set();
    const findNextItem = () => syncQueue.listItems().find((item) => !attemptedItems.has(item));

    for (let item = findNextItem(); item; item = findNextItem()) {
      attemptedItems.add(item);
      const sendItem = item.operation === 'delete' ? sendQueuedDeletion : sendQueuedUpload;
      await dispatch(sendItem(item.journeyId, isFullSync));
    }
  };
}
