import { getMoveTiming } from '../../../src/game/layouts/moveTiming';

test.each([
  ['three steps', { outcome: 'moved', from: 6, landed: 9, jumpedTo: null }, 600, 0],
  ['an arrow', { outcome: 'moved', from: 9, landed: 10, jumpedTo: 23 }, 200, 950],
  ['a snake', { outcome: 'moved', from: 6, landed: 12, jumpedTo: 8 }, 1200, 1350],
  [
    'a roll limited by the last square',
    { outcome: 'moved', roll: 5, from: 99, landed: 100 },
    200,
    0,
  ],
  ['an entry', { outcome: 'entered', from: 0, landed: 6, jumpedTo: null }, 450, 0],
  ['a failed entry', { outcome: 'not_entered', from: 0, landed: 0, jumpedTo: null }, 0, 0],
  ['three sixes', { outcome: 'cancelled', from: 19, landed: 7, jumpedTo: null }, 700, 0],
  ['an overshoot', { outcome: 'overshoot', from: 35, landed: 35, jumpedTo: null }, 600, 0],
])('returns the durations of %s', (_, move, stepDurationMs, jumpDurationMs) => {
  expect(getMoveTiming(move)).toEqual({ stepDurationMs, jumpDurationMs });
});
