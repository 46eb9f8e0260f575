import { getPositionAfterMove } from './applyRoll';
import { getJumpKind } from './boards';

const VISIT_OUTCOMES = ['entered', 'moved', 'drawn'];

/** Returns whether `move` arrives on a square. Only such a move has a personal reading. */
export function isVisit(move) {
  return VISIT_OUTCOMES.includes(move.outcome);
}

export function getMoveJumpKind(move) {
  return getJumpKind(move.landed, move.jumpedTo);
}

/** Returns the moves before `move` that ended on the same square. */
export function getEarlierVisits(journey, move) {
  const squareNumber = getPositionAfterMove(move);
  return journey.moves
    .slice(0, move.seq - 1)
    .filter((other) => isVisit(other) && getPositionAfterMove(other) === squareNumber);
}

export function getEarlierReflections(journey, move) {
  const moveIds = getEarlierVisits(journey, move).map(({ id }) => id);
  return journey.reflections.filter(({ moveId }) => moveIds.includes(moveId));
}

/** Returns whether `move` is one of the two sixes that a third six cancelled. */
export function isCancelledBySixes(journey, move) {
  return journey.moves.slice(move.seq, move.seq + 2).some(({ outcome }) => outcome === 'cancelled');
}

/** Returns a Map from square number to the number of `moves` that ended on that square. */
function countVisits(moves) {
  const visitCounts = new Map();
  for (const squareNumber of moves.filter(isVisit).map(getPositionAfterMove)) {
    visitCounts.set(squareNumber, (visitCounts.get(squareNumber) ?? 0) + 1);
  }
  return visitCounts;
}

/** Returns the numbers of the squares visited more than once, most visited first. */
export function getRevisitedSquares(journey) {
  return [...countVisits(journey.moves)]
    .filter(([, visitCount]) => visitCount > 1)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([squareNumber]) => squareNumber);
}

export function calculateJourneyTotals({ moves, reflections }) {
  const jumpKinds = moves.map(getMoveJumpKind);
  return {
    rollCount: moves.length,
    arrowCount: jumpKinds.filter((kind) => kind === 'arrow').length,
    snakeCount: jumpKinds.filter((kind) => kind === 'snake').length,
    reflectionCount: reflections.length,
  };
}
