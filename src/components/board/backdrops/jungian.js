import { getPolarPoint, mapRange, ORIGIN } from '../../../game/layouts/geometry';
import { createPetalRingPath } from '../../../game/layouts/motifs';
import {
  createCirclePath,
  createConcentricCirclesPath,
  joinPaths,
  mirrorPath,
  repeatPathRadially,
  transformPath,
} from '../../../game/layouts/paths';
import { hues } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder } from './scenery';

const CORNER_SCROLL_PATH = mirrorPath(
  'M14 -203C24 -208 36 -200 36 -191C36 -183 25 -182 24 -189C24 -193 29 -194 30 -191M38 -190Q50 -180 68 -174',
);
const CORNER_RADIUS = 208;
const MOON_PHASE_PATHS = [
  'M0 -9C12 -9 12 9 0 9C7 6 7 -6 0 -9Z',
  'M0 -9C12 -9 12 9 0 9Z',
  createCirclePath(ORIGIN, 9),
  'M0 -9C-12 -9 -12 9 0 9C-7 6 -7 -6 0 -9Z',
];

/** A circle within a square, with a rim of petals and a phase of the moon in each corner. */
export default function drawJungianBackdrop(layout, { accent, backdrop, cardTint }) {
  const center = { x: layout.goal.x, y: layout.goal.y };
  const corners = mapRange(4, (index) => getPolarPoint(center, CORNER_RADIUS, 225 + index * 90));
  const medallions = joinPaths(corners, (corner) => createCirclePath(corner, 13));
  return [
    drawPanel(layout, cardTint, backdrop),
    strokePath(
      repeatPathRadially(CORNER_SCROLL_PATH, 4, { ...center, angle: 45 }),
      accent,
      0.5,
      0.8,
    ),
    fillPath(medallions + createCirclePath(center, 177), colors.background, 0.85),
    strokePath(medallions + createCirclePath(center, 177), accent, 0.6, 0.8),
    fillPath(
      joinPaths(corners, (corner, index) => transformPath(MOON_PHASE_PATHS[index], corner)),
      hues.sand,
      0.9,
    ),
    strokePath(createPetalRingPath(64, 165, 175.5, center), colors.gold, 0.6, 0.7),
    strokePath(
      createConcentricCirclesPath(center, [164.8, 129.75, 95.25, 60.75]),
      colors.gold,
      0.5,
      0.7,
    ),
    drawPanelBorder(layout, accent),
  ];
}
