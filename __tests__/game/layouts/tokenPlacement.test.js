import { getBoard } from '../../../src/game/boards';
import { getBoardLayout } from '../../../src/game/layouts';
import { getDistance } from '../../../src/game/layouts/geometry';
import { getTokenPlacements } from '../../../src/game/layouts/tokenPlacement';

const layout = getBoardLayout(getBoard('classic'));

test('centers a single token on its square', () => {
  expect(getTokenPlacements(layout, [5])).toEqual([{ x: 180, y: 305, scale: 1 }]);
});

test('gives no placement to tokens at position 0', () => {
  expect(getTokenPlacements(layout, [0, 0])).toEqual([null, null]);
});

test.each([2, 3, 4, 5, 6, 7, 8])('separates %i tokens that share a square', (count) => {
  const placements = getTokenPlacements(layout, Array(count).fill(32));
  const distances = placements.flatMap((placement, index) =>
    placements.slice(index + 1).map((other) => getDistance(placement, other)),
  );

  expect(Math.min(...distances)).toBeCloseTo(2 * layout.tokenRadius * placements[0].scale);
});

test('keeps eight tokens on a corner square inside the board', () => {
  const placements = getTokenPlacements(layout, Array(8).fill(1));
  const radius = layout.tokenRadius * placements[0].scale;

  expect(Math.min(...placements.map(({ x }) => x - radius))).toBeGreaterThanOrEqual(0);
  expect(Math.max(...placements.map(({ y }) => y + radius))).toBeLessThanOrEqual(330);
});
