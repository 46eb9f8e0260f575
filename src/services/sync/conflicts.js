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
export function adoptServerJourney(localJourney, serverJourney) {
  return localJourney.deletedReflectionIds.reduce(
    (journey, reflectionId) => removeReflection(journey, reflectionId),
    convertServerJourney(serverJourney),
  );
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
