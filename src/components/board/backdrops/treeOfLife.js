import { CENTER_X, getPolarPoint, mapRange, ORIGIN } from '../../../game/layouts/geometry';
import { LEAF_PATH } from '../../../game/layouts/motifs';
import { copyPath, createCirclePath, joinPaths, mirrorPath } from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, fillGradient, fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder } from './scenery';

const CANOPY_CENTER = { x: CENTER_X, y: 160 };
const GOLDEN_ANGLE = 137.508;
const HALF_TREE_PATH =
  'M180 70L178 150C170 130 150 110 134 80C146 114 168 140 175 180L174 214C150 180 100 160 70 116C94 166 150 190 170 244L169 272C140 240 80 240 36 210C80 248 140 250 165 300C166 350 160 380 120 392C90 400 60 398 30 408C70 402 110 406 146 396C136 404 120 408 104 414L180 414Z';

/** Leaves follow a phyllotaxis spiral, which covers the canopy evenly. */
function getLeafTransform(index) {
  const angle = index * GOLDEN_ANGLE;
  const { x, y } = getPolarPoint(ORIGIN, 9.3 * Math.sqrt(index + 12), angle);
  return {
    x: CANOPY_CENTER.x + x,
    y: CANOPY_CENTER.y + y * 0.86,
    angle: angle + 25 * Math.sin(index),
    scale: 0.75 + index / 800,
  };
}

/** A tree in leaf behind the 22 paths and the ten sefirot. */
export default function drawTreeOfLifeBackdrop(layout, { accent, backdrop, cardTint }) {
  const leaves = mapRange(290, getLeafTransform);
  const leafLayers = [accent, hues.jade, hues.indigo].map((color, colorIndex) =>
    fillPath(
      copyPath(
        LEAF_PATH,
        leaves.filter((_, index) => index % 3 === colorIndex),
      ),
      color,
      0.17,
    ),
  );
  const halos = joinPaths(layout.sefirahCenters, (center) => createCirclePath(center, 22));
  return [
    drawPanel(layout, backdrop, mixColors(backdrop, colors.background, 0.7), colors.background),
    createGlow(CANOPY_CENTER, 200, hues.indigo, 0.25),
    fillGradient(mirrorPath(HALF_TREE_PATH, CENTER_X), [accent, 0.1], [accent, 0.2]),
    ...leafLayers,
    strokePath(layout.silhouettePath, mixColors(accent, backdrop, 0.55), 1, 4.6),
    strokePath(layout.silhouettePath, cardTint, 1, 3.2),
    ...layout.sefirahCenters.map((center) => createGlow(center, 46, accent, 0.7)),
    strokePath(halos, accent, 0.6, 0.7),
    drawPanelBorder(layout, accent),
  ];
}
