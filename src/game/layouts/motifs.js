import { getPolarPoint, ORIGIN } from './geometry';
import { formatPoint, mirrorPath, repeatPathRadially, transformPath } from './paths';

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

/** The templates below have their base at the origin; position them with `copyPath`. */
export const LEAF_PATH = 'M0 0C-4.5 -3 -4 -9 0 -13C4 -9 4.5 -3 0 0Z';
export const BIRD_PATH = 'M0 0Q-3 -4.5 -9 -3Q-3.5 -2.6 0 1.6Q3.5 -3.4 9 -4.6Q3 -5.4 0 0Z';
export const SPARKLE_PATH = 'M0 -5Q0.5 -0.5 5 0Q0.5 0.5 0 5Q-0.5 0.5 -5 0Q-0.5 -0.5 0 -5Z';
export const CLOUD_PATH =
  'M-34 0Q-26 -1 -23 -4C-24 -11 -16 -14 -11 -10C-10 -21 7 -22 9 -11C14 -15 22 -11 21 -5Q27 -1 38 0Z';
export const CLOUD_CURL_PATH =
  'M9 -11C10 -4 0 -2 -2 -8C-3 -12 3 -13 3 -9.5M-11 -10C-8 -6 -12 -2 -15.5 -4.5';

/** Returns `count` adjacent pointed petals between `baseRadius` and `tipRadius`. */
export function createPetalRingPath(count, baseRadius, tipRadius, transform) {
  const formatPetalPoint = (heightRatio, widthRatio) => {
    const radius = baseRadius + (tipRadius - baseRadius) * heightRatio;
    return formatPoint(getPolarPoint(ORIGIN, radius, (widthRatio * 180) / count));
  };
  const controlPoints = [formatPetalPoint(0.62, 1), formatPetalPoint(0.66, 0.22)].join(' ');
  const halfPetal = `M${formatPetalPoint(0, 1)}C${controlPoints} ${formatPetalPoint(1, 0)}`;
  return repeatPathRadially(mirrorPath(halfPetal), count, transform);
}
