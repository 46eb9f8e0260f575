import { applyRoll, EXTRA_ROLL_VALUE, getPositionAfterMove } from './applyRoll';
import { getBoard } from './boards';
import { normalizeText } from './text';
import { getNextTimestamp } from './timestamps';

export const TOPICS = ['decision', 'relationship', 'transition', 'general'];

export const EMPTY_INTENTION = { intention: '', topic: null };

export function createJourney({ id, boardId, mode, intention, topic = null, language, now }) {
  return {
    id,
    boardId,
    mode,
    intention: normalizeText(intention),
    intentionUpdatedAt: now,
    topic,
    status: 'awaiting_entry',
    position: 0,
    language,
    startedAt: now,
    endedAt: null,
    moves: [],
    reflections: [],
    messages: [],
    deletedMoveIds: [],
    deletedReflectionIds: [],
  };
}

export function isJourneyEnded({ status }) {
  return status === 'completed' || status === 'abandoned';
}

export function hasReachedGoal({ boardId, mode, position }) {
  return mode !== 'card' && position === getBoard(boardId).goalSquare;
}

export function getOpenStatus(position) {
  return position === 0 ? 'awaiting_entry' : 'in_progress';
}

export function isUncancelledSix(move) {
  return move.roll === EXTRA_ROLL_VALUE && move.outcome !== 'cancelled';
}

function getGameState({ moves, position }) {
  const trailingSixes = moves.slice(moves.findLastIndex((move) => !isUncancelledSix(move)) + 1);
  return {
    position,
    sixCount: trailingSixes.length,
    positionBeforeSixes: trailingSixes[0]?.from ?? 0,
  };
}

function replaceMoves(journey, moves) {
  const lastMove = moves.at(-1);
  const position = lastMove ? getPositionAfterMove(lastMove) : 0;
  const movedJourney = { ...journey, moves, position };
  return hasReachedGoal(movedJourney)
    ? { ...movedJourney, status: 'completed', endedAt: lastMove.createdAt }
    : { ...movedJourney, status: getOpenStatus(position), endedAt: null };
}

/** Appends `move`, a result of `applyRoll`, and derives the position and status from it. */
export function appendMove(journey, move, { id, now }) {
  const seq = journey.moves.length + 1;
  return replaceMoves(journey, [
    ...journey.moves,
    { id, seq, readingText: '', requiresSupportMessage: false, createdAt: now, ...move },
  ]);
}

/** Returns the move that `roll` makes in `journey`, without appending it. */
export function resolveRoll(journey, roll) {
  return applyRoll(getBoard(journey.boardId), getGameState(journey), roll).move;
}

export function canUndoLastMove(journey) {
  return journey.moves.length > 0 && (!isJourneyEnded(journey) || hasReachedGoal(journey));
}

export function removeLastMove(journey) {
  const moveId = journey.moves.at(-1).id;
  const detachItem = (item) => (item.moveId === moveId ? { ...item, moveId: null } : item);
  return {
    ...replaceMoves(journey, journey.moves.slice(0, -1)),
    reflections: journey.reflections.map(detachItem),
    messages: journey.messages.map(detachItem),
    deletedMoveIds: [...journey.deletedMoveIds, moveId],
  };
}

/** Stores a personal reading on a move. An existing reading is never replaced. */
export function setMoveReading(journey, moveId, { text, requiresSupportMessage }) {
  const moves = journey.moves.map((move) =>
    move.id === moveId && !move.readingText
      ? { ...move, readingText: text, requiresSupportMessage, isSynced: false }
      : move,
  );
  return { ...journey, moves };
}

export function setEndedStatus(journey, status, now) {
  return isJourneyEnded(journey) ? journey : { ...journey, status, endedAt: now };
}

export function setIntention(journey, { intention, topic }, now) {
  return {
    ...journey,
    intention: normalizeText(intention),
    topic,
    intentionUpdatedAt: getNextTimestamp(journey.intentionUpdatedAt, now),
  };
}
