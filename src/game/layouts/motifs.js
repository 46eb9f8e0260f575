import { mirrorPath, transformPath } from './paths';

const LOTUS_PATH =
  'M0 0C-12 -10 -11 -27 0 -40C11 -27 12 -10 0 0Z' +
  mirrorPath(
    'M3 -0.5C10 -8 12 -17 10 -25C15 -30 20 -32 26 -33C27 -17 19 -4 3 -0.5Z' +
      'M8 0C17 -3 24 -10 26.5 -19C33 -20 39 -19 45 -17C38 -5 24 1 8 0Z',
  );

/** A lotus in side view, 90 × 40 units before `transform`, with its base at the origin. */
export function createLotusPath(transform) {
  return transformPath(LOTUS_PATH, transform);
}
