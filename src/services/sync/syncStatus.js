// Sync state is stored inside the journey, so it is written atomically with the data. An absent
// field means "not confirmed by the server", which makes new journeys and items unsynced.
//
// journey.confirmedHeader   the mutable header fields as the server last accepted them
// journey.isStale           the server has changes that were skipped to protect unsynced ones
// journey.syncErrorCode     the error code of the last rejected upload
// item.isSynced             on moves, messages and reflections
// reflection.baseUpdatedAt  the version on the server that the text derives from

const MUTABLE_HEADER_FIELDS = ['intention', 'intentionUpdatedAt', 'topic', 'status', 'endedAt'];

export const DELETED_ERROR_CODE = 'journey_deleted';

export const isUnsynced = (item) => !item.isSynced;

export const omitSyncFlag = ({ isSynced, ...item }) => item;

export function getMutableHeader(journey) {
  return Object.fromEntries(MUTABLE_HEADER_FIELDS.map((field) => [field, journey[field]]));
}

/** Returns whether `PUT /journeys/:id` has anything to send. */
export function hasUnsyncedPlay(journey) {
  return (
    MUTABLE_HEADER_FIELDS.some((field) => journey[field] !== journey.confirmedHeader?.[field]) ||
    journey.deletedMoveIds.length > 0 ||
    journey.moves.some(isUnsynced) ||
    journey.messages.some(isUnsynced)
  );
}

export function hasUnsyncedChanges(journey) {
  return (
    hasUnsyncedPlay(journey) ||
    journey.deletedReflectionIds.length > 0 ||
    journey.reflections.some(isUnsynced)
  );
}

/** Returns whether the player wrote text in `journey` that the server has not confirmed. */
export function hasUnsyncedWriting(journey) {
  return (
    journey.intention !== journey.confirmedHeader?.intention ||
    journey.reflections.some(isUnsynced) ||
    journey.messages.some((message) => message.role === 'user' && isUnsynced(message))
  );
}

export function hasDraftText({ intention, text, messages }) {
  return Boolean(intention || text || messages);
}

export function requiresSync(journey) {
  return Boolean(journey.isStale) || hasUnsyncedChanges(journey);
}

/** Returns 'rejected', 'pending' or 'synced'. */
export function getSyncStatus(journey) {
  if (journey.syncErrorCode) {
    return 'rejected';
  }
  return hasUnsyncedChanges(journey) ? 'pending' : 'synced';
}
