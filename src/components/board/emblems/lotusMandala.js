import { ORIGIN } from '../../../game/layouts/geometry';
import { createPetalRingPath } from '../../../game/layouts/motifs';
import {
  createCirclePath,
  createConcentricCirclesPath,
  repeatPathRadially,
} from '../../../game/layouts/paths';

export function createOpenLotusMandalaPath() {
  return [
    createConcentricCirclesPath(ORIGIN, [23, 24.5]),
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
    createConcentricCirclesPath(ORIGIN, [2, 6]),
  ].join('');
}
