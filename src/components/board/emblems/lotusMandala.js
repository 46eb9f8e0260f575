import { getPolarPoint, ORIGIN } from '../../../game/layouts/geometry';
import {
  createCirclePath,
  formatPoint,
  joinPaths,
  mirrorPath,
  repeatPathRadially,
} from '../../../game/layouts/paths';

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

export function createOpenLotusMandalaPath() {
  return [
    joinPaths([23, 24.5], (radius) => createCirclePath(ORIGIN, radius)),
    createPetalRingPath(16, 24.5, 35.5),
    createPetalRingPath(16, 35.5, 47, { angle: 11.25 }),
    repeatPathRadially('M0 -33.5L0 -40', 16, { angle: 11.25 }),
    repeatPathRadially(createCirclePath({ x: 0, y: -44 }, 0.7), 16),
  ].join('');
}

export function createLotusMandalaPath() {
  return [
    createOpenLotusMandalaPath(),
    createPetalRingPath(8, 15.5, 23, { angle: 22.5 }),
    createPetalRingPath(8, 6, 15.5),
    joinPaths([2, 6], (radius) => createCirclePath(ORIGIN, radius)),
  ].join('');
}
