import {
  calculateJourneyTotals,
  getRevisitedSquares,
  isCancelledBySixes,
} from '../../src/game/journeyStatistics';
import { createPlayedJourney } from '../../test/factories';

test('counts rolls, arrows, snakes and reflections', () => {
  const journey = createPlayedJourney({ rolls: [3, 6, 4, 6, 4], reflectionsBySeq: { 2: 'Lost.' } });

  expect(calculateJourneyTotals(journey)).toEqual({
    rollCount: 5,
    arrowCount: 2,
    snakeCount: 1,
    reflectionCount: 1,
  });
});

test('lists revisited squares by visit count', () => {
  expect(getRevisitedSquares(createPlayedJourney({ rolls: [6, 4, 1, 3, 6, 4] }))).toEqual([23, 6]);
});

test('marks only the two sixes that a third cancelled', () => {
  const journey = createPlayedJourney({ rolls: [6, 1, 6, 6, 6, 1] });

  const cancelledSeqs = journey.moves
    .filter((move) => isCancelledBySixes(journey, move))
    .map(({ seq }) => seq);

  expect(cancelledSeqs).toEqual([3, 4]);
});
