import { getAngle, getPolarPoint, mapRange, ORIGIN } from '../../../game/layouts/geometry';
import {
  CLOUD_CURL_PATH,
  CLOUD_PATH,
  createLotusPath,
  createPetalRingPath,
} from '../../../game/layouts/motifs';
import {
  copyPath,
  createCirclePath,
  createConcentricCirclesPath,
  createPolylinePath,
  createRectanglePath,
  joinPaths,
  mirrorPath,
  repeatPathRadially,
  transformPath,
} from '../../../game/layouts/paths';

/** The crescent of Siddhashila above the three jewels and a lotus. */
export function createJainEmblemPath() {
  return [
    'M-25 -29C-17 -5 17 -5 25 -29C14 -16 -14 -16 -25 -29Z',
    createCirclePath({ x: 0, y: -30 }, 4),
    joinPaths([-14, 0, 14], (x) => createConcentricCirclesPath({ x, y: -1 }, [1.6, 4])),
    createLotusPath({ y: 35, scale: 0.66 }),
    repeatPathRadially('M0 -43L0 -47', 48),
  ].join('');
}

/** A wheel with eight spokes. */
export function createTibetanEmblemPath() {
  return [
    createConcentricCirclesPath(ORIGIN, [3, 7, 9.5, 28, 30, 35]),
    repeatPathRadially(
      mirrorPath('M1 -9.5L1.4 -15L4 -20L1.2 -24L2.4 -28M5 -34.6C7 -40 2 -40 0 -45'),
      8,
    ),
    repeatPathRadially(createCirclePath({ x: 0, y: -32.5 }, 0.8), 24),
  ].join('');
}

/** Three peaks above water, with a cloud and the moon. */
export function createTaoistEmblemPath() {
  return [
    'M-24 18C-14 4 -10 -30 0 -30C10 -30 13 2 25 18M-41 18C-34 10 -31 -8 -25 -8Q-20 -8 -16.5 1M18 5Q23 -4 27 -3C33 -2 35 12 41 18',
    'M1 -22C-8 -15 9 -12 2 -6C-16 3 18 4 6 12Q0 15 -8 18M-43 18L43 18',
    copyPath('M-12 0Q-9 -3 -6 0Q-3 3 0 0Q3 -3 6 0Q9 3 12 0', [
      { x: -16, y: 26 },
      { x: 16, y: 26 },
      { y: 35 },
    ]),
    createCirclePath({ x: 23, y: -24 }, 6.5),
    transformPath(CLOUD_PATH + CLOUD_CURL_PATH, { x: -24, y: -18, scale: 0.38 }),
  ].join('');
}

/** An eight-pointed star inside a string of 33 beads. */
export function createSufiEmblemPath() {
  return [
    repeatPathRadially(createCirclePath({ x: 0, y: -40.5 }, 3.2), 33),
    createRectanglePath(-24, -24, 48, 48),
    transformPath(createRectanglePath(-24, -24, 48, 48), { angle: 45 }),
    repeatPathRadially('M0 -6L5 -14L0 -24L-5 -14Z', 8),
    createCirclePath(ORIGIN, 3),
  ].join('');
}

/** A ladder that rises between clouds toward light. */
export function createChristianEmblemPath() {
  const rungs = mapRange(8, (index) => ({ y: 38 - index * 6.6, scale: 13.2 - index * 0.93 }));
  return [
    mirrorPath('M-14 44L-6 -13M-16.4 43.5L-7.8 -13'),
    copyPath('M-1 0L1 0', rungs),
    createCirclePath({ x: 0, y: -27 }, 5.5),
    repeatPathRadially('M0 -8.5L0 -14', 16, { y: -27 }),
    mirrorPath(transformPath(CLOUD_PATH + CLOUD_CURL_PATH, { x: -28, y: 4, scale: 0.42 })),
  ].join('');
}

/** Ten circles on three pillars, joined by 22 lines. */
export function createTreeOfLifeEmblemPath() {
  const columns = [0, 1, -1, 1, -1, 0, 1, -1, 0, 0];
  const rows = [-4, -3, -3, -1, -1, 0, 1, 1, 2.2, 4];
  const adjacency = [
    [1, 2, 5],
    [2, 3, 5],
    [4, 5],
    [4, 5, 6],
    [5, 7],
    [6, 7, 8],
    [7, 8, 9],
    [8, 9],
    [9],
    [],
  ];
  const nodes = columns.map((column, index) => ({ x: column * 21, y: rows[index] * 9.3 }));
  const nodeRadius = 4.8;
  const getEdgePoint = (start, end) => getPolarPoint(start, nodeRadius, getAngle(start, end));
  return joinPaths(nodes, (node, index) => {
    const lines = adjacency[index].map((other) => [
      getEdgePoint(node, nodes[other]),
      getEdgePoint(nodes[other], node),
    ]);
    return (
      createConcentricCirclesPath(node, [nodeRadius, 1.8]) + joinPaths(lines, createPolylinePath)
    );
  });
}

/** An oil lamp inside a ring of petals. */
export function createMokshaEmblemPath() {
  return [
    createCirclePath(ORIGIN, 38),
    createPetalRingPath(28, 38, 47),
    mirrorPath('M0 4C-15 0 -8 -17 0 -29M0 2C-6 -1 -3 -8 0 -13'),
    mirrorPath('M0 8Q-14 8 -26 3C-23 17 -12 23 0 23M-23 10Q-12 14.5 0 14.5M-6 22.5L-10 29L0 29'),
    mirrorPath('M-14 -6L-22 -7M-13 -14L-20 -18M-9 -21L-14 -27'),
  ].join('');
}
