import { getOpenStatus } from '../../game/journey';
import { updateReflection } from '../../game/reflections';
import { getMutableHeader, isUnsynced, omitSyncFlag } from './syncStatus';

// With 2,000 four-byte code points in every text, a batch stays under the server's 1 MB body limit.
const MOVE_BATCH_SIZE = 60;
const MESSAGE_BATCH_SIZE = 20;

/** Returns the body of the next `PUT /journeys/:id`: the header and the oldest unsynced items. */
export function createJourneyUpload(journey) {
  const { boardId, mode, language, startedAt, deletedMoveIds } = journey;
  const moves = journey.moves.filter(isUnsynced);
  // The server adds no move to an ended journey, and links a message only to a move that it has.
  const hasFurtherMoveBatch = moves.length > MOVE_BATCH_SIZE;
  const messages = hasFurtherMoveBatch ? [] : journey.messages.filter(isUnsynced);
  return {
    boardId,
    mode,
    language,
    startedAt,
    ...getMutableHeader(journey),
    ...(hasFurtherMoveBatch && { status: getOpenStatus(journey.position), endedAt: null }),
    moves: moves.slice(0, MOVE_BATCH_SIZE).map(omitSyncFlag),
    messages: messages.slice(0, MESSAGE_BATCH_SIZE).map(omitSyncFlag),
    deletedMoveIds,
  };
}

/** Marks what `upload` carried as synced. Anything changed since it was created stays unsynced. */
export function confirmJourneyUpload(journey, upload) {
  const sentReadings = new Map(upload.moves.map((move) => [move.id, move.readingText]));
  const sentMessageIds = new Set(upload.messages.map((message) => message.id));
  return {
    ...journey,
    confirmedHeader: getMutableHeader(upload),
    moves: journey.moves.map((move) =>
      sentReadings.get(move.id) === move.readingText ? { ...move, isSynced: true } : move,
    ),
    messages: journey.messages.map((message) =>
      sentMessageIds.has(message.id) ? { ...message, isSynced: true } : message,
    ),
    deletedMoveIds: journey.deletedMoveIds.filter((id) => !upload.deletedMoveIds.includes(id)),
  };
}

export function createReflectionUpload(journeyId, { id, moveId, text, updatedAt, baseUpdatedAt }) {
  return { id, journeyId, moveId, text, updatedAt, baseUpdatedAt };
}

export function confirmReflectionUpload(journey, upload) {
  return updateReflection(journey, upload.id, ({ replacedVersions, ...reflection }) => ({
    ...reflection,
    baseUpdatedAt: upload.updatedAt,
    isSynced: reflection.updatedAt === upload.updatedAt,
  }));
}

export function confirmReflectionDeletion(journey, reflectionId) {
  const deletedReflectionIds = journey.deletedReflectionIds.filter((id) => id !== reflectionId);
  return { ...journey, deletedReflectionIds };
}
