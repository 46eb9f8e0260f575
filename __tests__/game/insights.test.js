import {
  calculateInsights,
  createInsightEntry,
  listSquareReflections,
} from '../../src/game/insights';
import { createPlayedJourney } from '../../test/factories';

const insights = calculateInsights(
  [
    createPlayedJourney({ rolls: [3, 6, 4, 6], reflectionsBySeq: { 3: 'A lift.' } }),
    createPlayedJourney({ rolls: [6, 4, 2] }),
  ].map(createInsightEntry),
);

test('counts visits across journeys', () => {
  expect(insights.heatMap).toEqual({ 6: 3, 23: 2, 25: 1 });
});

test('ranks the squares that recur', () => {
  expect(insights.recurringSquares).toEqual([
    { squareNumber: 6, count: 3, journeyCount: 2 },
    { squareNumber: 23, count: 2, journeyCount: 2 },
  ]);
});

test('lists only the jumps that recur', () => {
  expect(insights.recurringJumps).toEqual([{ squareNumber: 10, count: 2, journeyCount: 2 }]);
});

test.each([10, 23])(
  'finds a reflection written after the arrow from 10 to 23 on square %i',
  (squareNumber) => {
    expect(listSquareReflections(insights, squareNumber)).toMatchObject([{ text: 'A lift.' }]);
  },
);
