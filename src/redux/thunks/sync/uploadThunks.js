import { resolveReflectionConflict } from '../../../services/sync/conflicts';
import { applyServerJourney } from '../../../services/sync/downloads';
import { hasUnsyncedPlay, isUnsynced, requiresSync } from '../../../services/sync/syncStatus';
import {
  confirmJourneyUpload,
  confirmReflectionDeletion,
  confirmReflectionUpload,
  createJourneyUpload,
  createReflectionUpload,
} from '../../../services/sync/uploads';

const REFLECTION_CONFLICT_CODES = ['reflection_conflict', 'reflection_deleted'];

async function sendReflection({ api, random }, upload) {
  try {
    await api.saveReflection(upload);
    return (journey) => confirmReflectionUpload(journey, upload);
  } catch (error) {
    if (!REFLECTION_CONFLICT_CODES.includes(error.code)) {
      throw error;
    }
    const serverJourney = await api.getJourney(upload.journeyId);
    return (journey) =>
      resolveReflectionConflict(journey, upload.id, { serverJourney, createId: random.createId });
  }
}

/**
 * Sends the next request that `snapshot` needs. Resolves to the function that records the result
 * on the stored journey, which the player may have changed during the request.
 */
async function sendNextRequest(services, snapshot) {
  const { api } = services;
  if (hasUnsyncedPlay(snapshot)) {
    const upload = createJourneyUpload(snapshot);
    await api.putJourney(snapshot.id, upload);
    return (journey) => confirmJourneyUpload(journey, upload);
  }
  const [deletedReflectionId] = snapshot.deletedReflectionIds;
  if (deletedReflectionId) {
    await api.deleteReflection(deletedReflectionId);
    return (journey) => confirmReflectionDeletion(journey, deletedReflectionId);
  }
  const reflection = snapshot.reflections.find(isUnsynced);
  if (reflection) {
    return sendReflection(services, createReflectionUpload(snapshot.id, reflection));
  }
  const serverJourney = await api.getJourney(snapshot.id);
  return (journey) => applyServerJourney(journey, serverJourney);
}

/** Sends requests until the device and the server agree on the journey. */
export function uploadJourney(journeyId) {
  return async (dispatch, getState, services) => {
    const { journeys } = services.journals.getActive();
    let journey = await journeys.readJourney(journeyId);
    while (journey && requiresSync(journey)) {
      const recordResult = await sendNextRequest(services, journey);
      journey = await journeys.updateJourney(journeyId, ({ syncErrorCode, ...stored }) =>
        recordResult(stored),
      );
    }
  };
}
