import { copyPath, transformPath } from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, fillGradient, fillPath, strokePath } from '../layers';
import { drawClouds, drawPanel, drawPanelBorder, drawSquareShadows, drawStars } from './scenery';

const FAR_RIDGE_PATH =
  'M0 290L18 268L34 276L56 250L96 296L200 310L258 268L274 274L304 226L318 240L330 232L360 272L360 414L0 414Z';
const RIDGE_HIGHLIGHTS_PATH =
  'M304 226L300 256L310 276L304 306L326 270L318 240ZM330 232L338 270L360 296L360 272Z';
const NEAR_RIDGE_PATH =
  'M0 352L60 330L150 356L226 340L262 316L286 328L322 304L360 326L360 414L0 414Z';
const LIGHT_BEAMS_PATH =
  'M232 0L244 0L0 250L0 190ZM252 0L258 0L70 320L36 320ZM266 0L288 0L226 320L110 320ZM296 0L302 0L300 320L270 320ZM310 0L320 0L360 180L360 300Z';
const GROUND_PATH = 'M0 398Q110 388 210 394Q290 372 360 380L360 414L0 414Z';
const CYPRESS_PATH = 'M-1 0L-1 -4C-9 -8 -6 -28 0 -46C6 -28 9 -8 1 -4L1 0Z';
const CYPRESSES = [
  { x: 330, y: 382 },
  { x: 344, y: 382, scale: 0.72 },
  { x: 250, y: 389, scale: 0.62 },
];
const HERMITAGE_PATH =
  'M262 386L262 366L276 359L286 364L286 354C286 338 312 338 312 354L312 364L320 368L320 382Z';
const WINDOW_PATH = 'M-2 0L-2 -6Q0 -10 2 -6L2 0Z';
const WINDOWS = [
  { x: 294, y: 364 },
  { x: 304, y: 364 },
  { x: 275, y: 380, scale: 1.3 },
];
const CLOUDS = [
  { x: 128, y: 66, scale: 1.15 },
  { x: 58, y: 150, scale: 0.9, scaleX: -0.9 },
  { x: 332, y: 178, scale: 0.8 },
];

/** A wooden ladder that rises from a desert hermitage toward light. */
export default function drawChristianBackdrop(layout, { accent, backdrop, cardTint }) {
  const lightSource = { x: 270, y: 0 };
  const tint = (ratio) => mixColors(hues.saffron, backdrop, ratio);
  return [
    drawPanel(layout, mixColors(hues.indigo, colors.card, 0.14), cardTint, tint(0.5)),
    drawStars(layout, 56, 250),
    fillGradient(LIGHT_BEAMS_PATH, [accent, 0.3], [accent, 0.08], [accent, 0]),
    createGlow(lightSource, 190, hues.saffron, 0.45),
    createGlow(lightSource, 70, colors.text, 0.6),
    fillGradient(
      FAR_RIDGE_PATH,
      [mixColors(hues.coral, backdrop, 0.26), 1],
      [backdrop, 1],
      [backdrop, 1],
    ),
    fillGradient(RIDGE_HIGHLIGHTS_PATH, [accent, 0.35], [accent, 0]),
    fillGradient(NEAR_RIDGE_PATH, [mixColors(backdrop, colors.card, 0.5), 1], [backdrop, 1]),
    fillPath(HERMITAGE_PATH, tint(0.2)),
    fillPath(copyPath(WINDOW_PATH, WINDOWS), colors.gold),
    fillPath(GROUND_PATH + copyPath(CYPRESS_PATH, CYPRESSES), colors.background),
    ...drawClouds(CLOUDS, mixColors(accent, cardTint, 0.1), accent),
    strokePath(layout.rungsPath, colors.background, 0.45, 4),
    strokePath(layout.rungsPath, tint(0.3), 1, 2),
    strokePath(layout.railsPath, colors.background, 0.6, 7),
    strokePath(layout.railsPath, tint(0.55), 1, 5),
    strokePath(transformPath(layout.railsPath, { x: 1.2 }), accent, 0.7, 1),
    drawSquareShadows(layout),
    drawPanelBorder(layout, accent),
  ];
}
