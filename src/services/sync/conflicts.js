import { createJourney, isJourneyEnded } from '../../game/journey';
import { findReflection, removeReflection, updateReflection } from '../../game/reflections';
import { convertServerJourney } from './downloads';

/** Returns `journey` with new ids throughout and without sync state. */
export function copyJourney(journey, createId) {
  const moveIds = new Map(journey.moves.map((move) => [move.id, createId()]));
  const assignIds = (item) => ({
    ...item,
    id: createId(),
    moveId: moveIds.get(item.moveId) ?? null,
  });
  // Only the server creates multiplayer journeys, so such a copy continues as a solo journey.
  const mode = journey.mode === 'multiplayer' ? 'full' : journey.mode;
  return {
    ...createJourney({ ...journey, id: createId(), mode, now: journey.startedAt }),
    status: journey.status,
    position: journey.position,
    endedAt: journey.endedAt,
    moves: journey.moves.map(({ isSynced, ...move }) => ({ ...move, id: moveIds.get(move.id) })),
    messages: journey.messages.map(({ isSynced, ...message }) => assignIds(message)),
    reflections: journey.reflections.map(({ moveId, text, updatedAt }) =>
      assignIds({ moveId, text, updatedAt }),
    ),
  };
}

/** Like `copyJourney`, but abandons a daily copy, because one daily journey is open at a time. */
export function copyConflictingJourney(journey, { createId, now }) {
  const copy = copyJourney(journey, createId);
  if (copy.mode !== 'daily') {
    return copy;
  }
  return { ...copy, status: 'abandoned', endedAt: isJourneyEnded(copy) ? copy.endedAt : now };
}

/** Returns the server's version of a conflicting journey, less the reflections deleted here. */
function adoptServerJourney(localJourney, serverJourney) {
  return localJourney.deletedReflectionIds.reduce(
    (journey, reflectionId) => removeReflection(journey, reflectionId),
    convertServerJourney(serverJourney),
  );
}

/** Applies other devices' edits and deletions to the reflections that are unchanged here. */
function refreshSyncedReflections(localJourney, serverJourney) {
  const reflections = localJourney.reflections
    .map((reflection) =>
      reflection.isSynced ? findReflection(serverJourney, reflection.id) : reflection,
    )
    .filter(Boolean);
  return { ...localJourney, reflections };
}

/**
 * Returns the `{ copy, replacement }` that resolves a `journey_conflict`. Only moves that the
 * server lacks need a copy. Without them the server refused an undo, which is withdrawn.
 */
export function resolveJourneyConflict(localJourney, serverJourney, context) {
  const serverMoveIds = new Set(serverJourney.moves.map(({ id }) => id));
  const isKnown = ({ id }) => serverMoveIds.has(id) || serverJourney.deletedMoveIds.includes(id);
  if (localJourney.moves.every(isKnown)) {
    const deletedMoveIds = localJourney.deletedMoveIds.filter((id) => !serverMoveIds.has(id));
    return { replacement: { ...localJourney, deletedMoveIds, isStale: true } };
  }
  return {
    copy: copyConflictingJourney(refreshSyncedReflections(localJourney, serverJourney), context),
    replacement: adoptServerJourney(localJourney, serverJourney),
  };
}

/**
 * Prepares a refused reflection for another upload. If the server holds an earlier version from
 * this device, the text replaces it. Otherwise the text gets a new id, so both texts are kept.
 */
export function resolveReflectionConflict(journey, reflectionId, { serverJourney, createId }) {
  const serverVersion = findReflection(serverJourney, reflectionId)?.updatedAt;
  return updateReflection({ ...journey, isStale: true }, reflectionId, (reflection) => {
    const { moveId, text, updatedAt, replacedVersions = [] } = reflection;
    return replacedVersions.includes(serverVersion)
      ? { ...reflection, baseUpdatedAt: serverVersion, replacedVersions: [] }
      : { id: createId(), moveId, text, updatedAt };
  });
}
