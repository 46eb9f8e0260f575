import { CENTER_X } from '../../../game/layouts/geometry';
import { BIRD_PATH } from '../../../game/layouts/motifs';
import { copyPath, createCirclePath } from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { fillGradient, fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder, drawStars } from './scenery';

const FAR_DUNES_PATH = 'M0 250Q40 226 100 256L260 250Q320 214 360 236L360 386L0 386Z';
const NEAR_DUNES_PATH = 'M0 280Q40 300 90 290L270 300Q330 290 360 268L360 386L0 386Z';
const BIRDS = [
  { x: 52, y: 96 },
  { x: 74, y: 82, scale: 0.75 },
  { x: 36, y: 76, scale: 0.6 },
  { x: 306, y: 110, scale: 0.7 },
];
const CLOUD_BANDS_PATH =
  'M14 172L74 172M34 180L96 180M8 206L48 206M276 150L338 150M296 158L350 158M300 194L336 194';

/** A sunrise behind the capstone, over dunes. */
export default function drawMaslowBackdrop(layout, { accent, backdrop, cardTint }) {
  const sunCenter = { x: CENTER_X, y: 68 };
  return [
    drawPanel(
      layout,
      backdrop,
      mixColors(accent, cardTint, 0.18),
      mixColors(hues.saffron, cardTint, 0.7),
    ),
    drawStars(layout, 30, 130),
    ...[200, 156, 118, 88, 64].map((radius) =>
      fillPath(createCirclePath(sunCenter, radius), hues.coral, 0.075),
    ),
    fillGradient(createCirclePath(sunCenter, 46), [hues.sand, 0.95], [hues.coral, 0.6]),
    strokePath(CLOUD_BANDS_PATH, accent, 0.2, 4.5),
    fillPath(copyPath(BIRD_PATH, BIRDS), colors.text, 0.7),
    fillGradient(FAR_DUNES_PATH, [cardTint, 1], [backdrop, 1]),
    fillGradient(NEAR_DUNES_PATH, [backdrop, 1], [colors.background, 1]),
    fillPath(layout.silhouettePath, colors.background),
    strokePath(layout.silhouettePath, accent, 0.7, 0.9),
    drawPanelBorder(layout, accent),
  ];
}
