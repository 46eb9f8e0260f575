import { getPositionAfterMove } from './applyRoll';
import { isVisit } from './journeyStatistics';

/** Reduces a journey to what Insights counts. */
export function createInsightEntry({ id, intention, moves, reflections }) {
  const squaresByMoveId = new Map(moves.map((move) => [move.id, getPositionAfterMove(move)]));
  return {
    id,
    visitedSquares: moves.filter(isVisit).map(getPositionAfterMove),
    jumpSquares: moves.filter((move) => move.jumpedTo).map((move) => move.landed),
    reflections: reflections.map(({ id: reflectionId, moveId, text, updatedAt }) => ({
      id: reflectionId,
      squareNumber: squaresByMoveId.get(moveId),
      jumpSquareNumber: moves.find((move) => move.id === moveId && move.jumpedTo)?.landed,
      intention,
      text,
      updatedAt,
    })),
  };
}

/** Returns `{ squareNumber, count, journeyCount }` for each square in a list, most frequent first. */
function rankSquares(entries, listName) {
  const tallies = new Map();
  for (const entry of entries) {
    for (const squareNumber of entry[listName]) {
      const tally = tallies.get(squareNumber) ?? { count: 0, journeyIds: new Set() };
      tally.count += 1;
      tally.journeyIds.add(entry.id);
      tallies.set(squareNumber, tally);
    }
  }
  return [...tallies]
    .map(([squareNumber, { count, journeyIds }]) => ({
      squareNumber,
      count,
      journeyCount: journeyIds.size,
    }))
    .sort(
      (first, second) => second.count - first.count || first.squareNumber - second.squareNumber,
    );
}

/** Aggregates the insight entries of one board. */
export function calculateInsights(entries) {
  const visits = rankSquares(entries, 'visitedSquares');
  const isRecurring = ({ count }) => count > 1;
  return {
    journeyCount: entries.length,
    visitedSquareCount: visits.length,
    heatMap: Object.fromEntries(visits.map(({ squareNumber, count }) => [squareNumber, count])),
    recurringSquares: visits.filter(isRecurring),
    recurringJumps: rankSquares(entries, 'jumpSquares').filter(isRecurring),
    reflections: entries.flatMap((entry) => entry.reflections),
  };
}

/** Returns what was written on a square or after its jump, newest first. */
export function listSquareReflections({ reflections }, squareNumber) {
  return reflections
    .filter((item) => item.squareNumber === squareNumber || item.jumpSquareNumber === squareNumber)
    .sort((first, second) => (first.updatedAt < second.updatedAt ? 1 : -1));
}
