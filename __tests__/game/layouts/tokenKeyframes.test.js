import { getBoard } from '../../../src/game/boards';
import { findNearestSquare, getBoardLayout } from '../../../src/game/layouts';
import { getDistance } from '../../../src/game/layouts/geometry';
import { createJumps } from '../../../src/game/layouts/jumps';
import { createTimeline, createTokenKeyframes } from '../../../src/game/layouts/tokenKeyframes';
import { getTokenPlacements } from '../../../src/game/layouts/tokenPlacement';

const layout = getBoardLayout(getBoard('classic'));
const jumps = createJumps(layout);
const CROSS_FADE_OPACITIES = [1, 0, 0, 1];

function createMove(from, landed, overrides) {
  return { id: 'move-1', outcome: 'moved', from, landed, jumpedTo: null, ...overrides };
}

function createState(position, move) {
  return { position, move, placement: getTokenPlacements(layout, [position])[0] };
}

function getKeyframes(previous, next, isMotionReduced = false) {
  return createTokenKeyframes({ layout, jumps, previous, next, isMotionReduced });
}

function getVisitedSquares(keyframes) {
  return [...new Set(keyframes.map((keyframe) => findNearestSquare(layout, keyframe)))];
}

test('visits each square of a move in order', () => {
  const keyframes = getKeyframes(createState(7), createState(11, createMove(7, 11)));

  expect(getVisitedSquares(keyframes)).toEqual([7, 8, 9, 10, 11]);
});

test('passes every point of the curve of a snake', () => {
  const keyframes = getKeyframes(
    createState(53),
    createState(3, createMove(53, 55, { jumpedTo: 3 })),
  );
  const { points } = jumps.find((jump) => jump.source.number === 55);
  const missedPoints = points.filter((point) =>
    keyframes.every((keyframe) => getDistance(keyframe, point) > 7),
  );

  expect(missedPoints).toEqual([]);
});

test('reaches the arrow target after the step and jump durations', () => {
  const keyframes = getKeyframes(
    createState(8),
    createState(23, createMove(8, 10, { jumpedTo: 23 })),
  );
  const arrivalIndex = keyframes.findIndex(
    (keyframe) => getDistance(keyframe, layout.squares[22]) < 1e-6,
  );

  expect(createTimeline(keyframes).timesMs[arrivalIndex]).toBeCloseTo(1350);
});

test('fades in on the entry square', () => {
  const keyframes = getKeyframes(
    createState(0),
    createState(6, createMove(0, 6, { outcome: 'entered' })),
  );

  expect(createTimeline(keyframes).opacity).toEqual([0, 1, 1]);
  expect(getVisitedSquares(keyframes)).toEqual([6]);
});

test('returns in a straight line after a cancelled move', () => {
  const move = createMove(23, 5, { outcome: 'cancelled' });

  expect(getVisitedSquares(getKeyframes(createState(23), createState(5, move)))).toEqual([
    23, 14, 5,
  ]);
});

test('fades out when a cancelled move returns to position 0', () => {
  const move = createMove(8, 0, { outcome: 'cancelled' });

  expect(createTimeline(getKeyframes(createState(8), createState(0, move))).opacity).toEqual([
    1, 0,
  ]);
});

test('pulses on its square after an overshoot', () => {
  const keyframes = getKeyframes(
    createState(35),
    createState(35, createMove(35, 35, { outcome: 'overshoot' })),
  );

  expect(Math.max(...createTimeline(keyframes).scale)).toBeCloseTo(1.3);
  expect(getVisitedSquares(keyframes)).toEqual([35]);
});

test.each([
  [
    'an undo',
    createState(11, createMove(7, 11, { id: 'move-2' })),
    createState(7, createMove(6, 7)),
    false,
  ],
  ['a missed move', createState(6), createState(11, createMove(7, 11)), false],
  ['a position without a move', createState(6), createState(11), false],
  ['reduced motion', createState(7), createState(11, createMove(7, 11)), true],
])('cross-fades for %s', (_, previous, next, isMotionReduced) => {
  expect(createTimeline(getKeyframes(previous, next, isMotionReduced)).opacity).toEqual(
    CROSS_FADE_OPACITIES,
  );
});

test('does not replay a move with the same id', () => {
  const move = createMove(35, 35, { outcome: 'overshoot' });

  expect(getKeyframes(createState(35, move), createState(35, { ...move }))).toBeNull();
});

test('animates a snake that returns the token to its starting square', () => {
  const keyframes = getKeyframes(
    createState(8),
    createState(8, createMove(8, 12, { jumpedTo: 8 })),
  );

  expect(getVisitedSquares(keyframes).slice(0, 5)).toEqual([8, 9, 10, 11, 12]);
});
