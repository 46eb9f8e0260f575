import { getMutableHeader, hasUnsyncedChanges } from './syncStatus';

const markSynced = (item) => ({ ...item, isSynced: true });

/** Converts a journey from the API to a local journey with nothing to upload. */
export function convertServerJourney(serverJourney) {
  return {
    ...serverJourney,
    confirmedHeader: getMutableHeader(serverJourney),
    moves: serverJourney.moves.map(markSynced),
    messages: serverJourney.messages.map(markSynced),
    reflections: serverJourney.reflections.map(({ id, moveId, text, updatedAt }) =>
      markSynced({ id, moveId, text, updatedAt, baseUpdatedAt: updatedAt }),
    ),
    deletedMoveIds: [],
    deletedReflectionIds: [],
  };
}

/**
 * Returns the journey to store after a download. One with unsynced changes is kept and marked
 * stale: it is fetched again after its upload, so only the server ever merges.
 */
export function applyServerJourney(localJourney, serverJourney) {
  return localJourney && hasUnsyncedChanges(localJourney)
    ? { ...localJourney, isStale: true }
    : convertServerJourney(serverJourney);
}
