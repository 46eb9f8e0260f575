import {
  createCirclePath,
  createStarPath,
  joinPaths,
  repeatPath,
  repeatPathRadially,
  transformPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, dotPath, fillGradient, fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder, drawSquareShadows } from './scenery';

const TILE_SIZE = 45;
/** Inner radius of the eight-pointed star that two overlapping squares form. */
const OCTAGRAM_RATIO = 0.765;
const TASSEL_PATH =
  'M0 -3C4 -3 4 3 2 4C5 10 6 18 6 24Q0 27 -6 24C-6 18 -5 10 -2 4C-4 3 -4 -3 0 -3Z';
const TASSEL_THREADS_PATH = 'M-3 4.5L3 4.5M0 8L0 25M-1.5 8L-3.2 25M1.5 8L3.2 25';

function createOctagramPath(center, radius) {
  return createStarPath(center, 8, radius, radius * OCTAGRAM_RATIO);
}

function createRosettePath({ x, y, radius }) {
  const scale = radius - 18;
  const kites = repeatPathRadially('M0 -0.25L0.17 -0.55L0 -0.86L-0.17 -0.55Z', 8, { x, y, scale });
  return createOctagramPath({ x, y }, scale) + kites;
}

/** Star tilework, a rosette inside each ring of beads, and the thread with its tassel. */
export default function drawSufiBackdrop(layout, { accent, backdrop, cardTint, stageColors }) {
  const tiles = repeatPath(90, (index) =>
    createOctagramPath(
      { x: (index % 9) * TILE_SIZE, y: 4.5 + Math.floor(index / 9) * TILE_SIZE },
      TILE_SIZE / 2,
    ),
  );
  const discs = joinPaths(layout.rings, (ring) => createCirclePath(ring, ring.radius));
  const rosettes = joinPaths(layout.rings, createRosettePath);
  const tasselTransform = { ...layout.threadStart, angle: -62 };
  return [
    drawPanel(layout, cardTint, backdrop, mixColors(backdrop, colors.background, 0.4)),
    fillGradient(tiles, [accent, 0.08], [accent, 0.02]),
    strokePath(tiles, accent, 0.1, 0.7),
    fillPath(discs, colors.background, 0.6),
    ...layout.rings.map((ring, index) =>
      createGlow(ring, ring.radius * 1.6, stageColors[index], 0.34),
    ),
    fillPath(rosettes, accent, 0.08),
    strokePath(rosettes, hues.sand, 0.4, 0.7),
    strokePath(layout.silhouettePath, hues.pearl, 0.5, 0.7),
    dotPath(layout.silhouettePath, hues.pearl, 0.85, 2.6, 4.6),
    fillPath(transformPath(TASSEL_PATH, tasselTransform), hues.sand, 0.9),
    strokePath(transformPath(TASSEL_THREADS_PATH, tasselTransform), backdrop, 0.8, 0.7),
    drawSquareShadows(layout),
    drawPanelBorder(layout, accent),
  ];
}
