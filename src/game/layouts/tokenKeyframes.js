import { getPositionAfterMove } from '../applyRoll';
import { interpolatePoint, mapRange } from './geometry';
import { getMoveTiming } from './moveTiming';

const KEYFRAME_INTERVAL_MS = 25;
const FADE_DURATION_MS = 160;
const JUMP_DELAY_MS = 250;
const STEP_ARC_HEIGHT = 6;

/** `durationMs` is the time from the preceding keyframe. A null `placement` is transparent. */
export function createKeyframe(placement, durationMs, overrides) {
  const { x = 0, y = 0, scale = 1 } = placement ?? {};
  return { durationMs, x, y, scale, opacity: placement ? 1 : 0, numberOpacity: 1, ...overrides };
}

function easeInOut(progress) {
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

/** The token's number is that of its destination, so it is hidden while the token travels. */
function sampleKeyframes(durationMs, getPlacement, overrides = { numberOpacity: 0 }) {
  const count = Math.ceil(durationMs / KEYFRAME_INTERVAL_MS);
  return mapRange(count, (index) =>
    createKeyframe(getPlacement(easeInOut((index + 1) / count)), durationMs / count, overrides),
  );
}

function interpolatePlacement(start, end, progress) {
  const scale = (start.scale ?? 1) * (1 - progress) + (end.scale ?? 1) * progress;
  return { ...interpolatePoint(start, end, progress), scale };
}

function createStepKeyframes(waypoints, durationMs) {
  return waypoints.slice(1).flatMap((end, index) =>
    sampleKeyframes(durationMs / (waypoints.length - 1), (progress) => {
      const { x, y, scale } = interpolatePlacement(waypoints[index], end, progress);
      const arc = 4 * progress * (1 - progress);
      return { x, y: y - arc * STEP_ARC_HEIGHT, scale: scale * (1 + arc * 0.1) };
    }),
  );
}

function createPathKeyframes(waypoints, durationMs) {
  return sampleKeyframes(durationMs, (progress) => {
    const offset = progress * (waypoints.length - 1);
    const index = Math.min(Math.floor(offset), waypoints.length - 2);
    return interpolatePlacement(waypoints[index], waypoints[index + 1], offset - index);
  });
}

function createTravelKeyframes({ layout, jumps, move, start, end }) {
  const { stepDurationMs, jumpDurationMs } = getMoveTiming(move);
  const waypoints = [start, ...layout.squares.slice(move.from, move.landed - 1)];
  if (!move.jumpedTo) {
    return createStepKeyframes([...waypoints, end], stepDurationMs);
  }

  const source = layout.squares[move.landed - 1];
  const curve = jumps.find((jump) => jump.source === source)?.points ?? [];
  return [
    ...createStepKeyframes([...waypoints, source], stepDurationMs),
    createKeyframe(source, JUMP_DELAY_MS, { numberOpacity: 0 }),
    ...createPathKeyframes([source, ...curve, end], jumpDurationMs - JUMP_DELAY_MS),
  ];
}

function createCrossFadeKeyframes(start, end) {
  const transparent = { opacity: 0, numberOpacity: 0 };
  const fadeOut = [
    createKeyframe(start, 0, { numberOpacity: 0 }),
    createKeyframe(start, FADE_DURATION_MS, transparent),
  ];
  const fadeIn = [
    createKeyframe(end, start ? 1 : 0, transparent),
    createKeyframe(end, FADE_DURATION_MS),
  ];
  if (!start) {
    return fadeIn;
  }
  return end ? [...fadeOut, ...fadeIn] : fadeOut;
}

function createMoveKeyframes({ layout, jumps, move, start, end }) {
  const { stepDurationMs } = getMoveTiming(move);
  if (move.outcome === 'entered') {
    return [
      createKeyframe(end, 0, { opacity: 0, scale: end.scale * 1.9 }),
      createKeyframe(end, stepDurationMs * 0.7, { scale: end.scale * 0.92 }),
      createKeyframe(end, stepDurationMs * 0.3),
    ];
  }
  if (move.outcome === 'overshoot') {
    const getPulsePlacement = (progress) => ({
      ...end,
      scale: end.scale * (1 + 0.3 * Math.sin(2 * Math.PI * progress) ** 2),
    });
    return [createKeyframe(end, 0), ...sampleKeyframes(stepDurationMs, getPulsePlacement, {})];
  }
  return [
    createKeyframe(start, 0, { numberOpacity: 0 }),
    ...(move.outcome === 'cancelled'
      ? createPathKeyframes([start, end], stepDurationMs)
      : createTravelKeyframes({ layout, jumps, move, start, end })),
    createKeyframe(end, FADE_DURATION_MS),
  ];
}

function isAnimatedMove(previous, { move, position }) {
  return (
    Boolean(move) &&
    move.id !== previous.move?.id &&
    move.from === previous.position &&
    getPositionAfterMove(move) === position &&
    position !== 0
  );
}

/**
 * Returns the keyframes from token state `previous` to `next`, each `{ position, placement, move }`,
 * or null if the token has neither a new move to show nor a new position.
 */
export function createTokenKeyframes({ layout, jumps, previous, next, isMotionReduced }) {
  const [start, end] = [previous.placement, next.placement];
  if (!isMotionReduced && isAnimatedMove(previous, next)) {
    return createMoveKeyframes({ layout, jumps, move: next.move, start, end });
  }
  return previous.position === next.position ? null : createCrossFadeKeyframes(start, end);
}

/** Converts `keyframes` to one array per property, indexed like the cumulative `timesMs`. */
export function createTimeline(keyframes) {
  let durationMs = 0;
  const timesMs = keyframes.map((keyframe) => (durationMs += keyframe.durationMs));
  const [x, y, scale, opacity, numberOpacity] = ['x', 'y', 'scale', 'opacity', 'numberOpacity'].map(
    (property) => keyframes.map((keyframe) => keyframe[property]),
  );
  return { durationMs, timesMs, x, y, scale, opacity, numberOpacity };
}
