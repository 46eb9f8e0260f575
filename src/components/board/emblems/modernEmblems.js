import { mapRange, ORIGIN, sampleCurve } from '../../../game/layouts/geometry';
import { LEAF_PATH } from '../../../game/layouts/motifs';
import {
  copyPath,
  createCirclePath,
  createConcentricCirclesPath,
  createPolylinePath,
  createRectanglePath,
  joinPaths,
  mirrorPath,
  repeatPathRadially,
} from '../../../game/layouts/paths';

/** A circle within a square within a circle, around four interlocking circles. */
export function createJungianEmblemPath() {
  return [
    repeatPathRadially('M0 -47L47 0', 4),
    createConcentricCirclesPath(ORIGIN, [5, 30.5, 33.2]),
    repeatPathRadially(createCirclePath({ x: 0, y: -15.25 }, 15.25), 4),
    repeatPathRadially(createCirclePath({ x: 0, y: -40 }, 3.6), 4, { angle: 45 }),
  ].join('');
}

/** A tiered pyramid with rays around its apex. */
export function createMaslowEmblemPath() {
  const tiers = mapRange(4, (index) => ({ y: -8 + index * 9, scale: 10.5 + index * 5.9 }));
  const rays = mapRange(11, (index) => ({ y: -22, angle: (index - 5) * 24 }));
  return [
    'M0 -24L34 28L-34 28ZM0 -8L0 1M0 10L0 19',
    mirrorPath('M8 1L8 10M15 10L15 19M8 19L8 28M22 19L22 28'),
    copyPath('M-1 0L1 0', tiers),
    copyPath('M0 -9L0 -18', rays),
  ].join('');
}

/** A stem with eight leaves on terraced ground. */
export function createEriksonEmblemPath() {
  const leaves = mapRange(7, (index) => ({
    y: 19 - index * 6.6,
    angle: index % 2 === 0 ? -60 : 60,
    scale: 2.2 - index * 0.13,
  }));
  return [
    'M0 26L0 -25M-35 31Q0 21 35 31M-28 37.5Q0 29 28 37.5M-18 43Q0 37.5 18 43',
    copyPath(`${LEAF_PATH}M0 0L0 -8`, [...leaves, { y: -25, scale: 1.3 }]),
  ].join('');
}

/** A house with four windows, a door and a round gable window. */
export function createPartsEmblemPath() {
  const windowPath = `${createRectanglePath(-5, -5, 10, 10)}M0 -5L0 5M-5 0L5 0`;
  return [
    mirrorPath(
      'M0 -38L-34 -9L-31 -6L0 -32.5M-26 -10L-26 31M-33 31L0 31M-5.5 31L-5.5 17Q-5 11 0 11',
    ),
    mirrorPath(
      copyPath(windowPath, [
        { x: -15.5, y: 1 },
        { x: -15.5, y: 18 },
      ]),
    ),
    createCirclePath({ x: 0, y: -16 }, 4),
    repeatPathRadially('M0 -6L0 -8.5', 12, { y: -16 }),
    'M15 -25.2L15 -33L21 -33L21 -20',
  ].join('');
}

/** A wave packet inside its Gaussian envelope. */
export function createQuantumEmblemPath() {
  const createWavePath = (getFactor) =>
    createPolylinePath(
      sampleCurve(188, (progress) => {
        const x = 94 * (progress - 0.5);
        return { x, y: -31 * Math.exp(-((x / 23) ** 2)) * getFactor(x) };
      }),
    );
  return [
    joinPaths([(x) => Math.cos(x * 0.56), () => 1, () => -1], createWavePath),
    repeatPathRadially(createCirclePath({ x: 0, y: -38.5 }, 2.4), 2),
  ].join('');
}
