import { BIRD_PATH } from '../../../game/layouts/motifs';
import { copyPath, createCirclePath } from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, dotPath, fillGradient, fillPath, strokePath } from '../layers';
import { drawClouds, drawPanel, drawPanelBorder, drawSquareShadows, drawStars } from './scenery';

const FAR_PEAKS_PATH =
  'M0 170C8 150 12 118 24 116C36 114 38 150 46 152C54 152 56 132 66 134C80 138 84 200 110 230L250 230C270 190 274 142 288 140C298 139 300 160 306 158C314 154 318 104 332 104C346 104 350 150 360 160L360 330L0 330Z';
const MIDDLE_PEAKS_PATH =
  'M0 232C10 220 16 184 30 184C46 186 50 240 80 270L280 270C300 240 308 196 322 196C334 196 336 222 344 222Q352 220 360 206L360 380L0 380Z';
const MOUNTAIN_PATH =
  'M0 372C14 352 16 318 30 300C42 286 42 256 56 238C68 224 68 196 80 178C90 164 90 146 102 128C114 110 120 100 128 76C136 56 150 52 160 40Q180 20 200 40C212 54 226 56 234 80C240 100 254 108 260 132C264 150 278 160 282 184C286 206 302 218 306 244C310 268 326 282 330 306C334 330 350 344 360 366L360 408L0 408Z';
const RIDGES_PATH =
  'M172 56C160 100 150 130 128 190C116 226 96 260 84 320M192 58C204 110 214 140 232 186C246 226 268 262 280 330M182 140C176 200 160 250 154 330M206 210C214 260 218 300 232 370';
const PINE_TRUNK_PATH =
  'M0 96C16 92 20 78 30 72C42 64 52 66 70 56C54 62 44 60 33 65C34 56 40 48 44 40C34 50 28 60 26 70C16 76 12 86 0 87Z';
const PINE_CROWN_PATH = 'M-20 0Q-17 -6 -10 -6Q-7 -12 0 -11Q7 -13 11 -6Q18 -6 21 0Q0 3 -20 0Z';
const PINE_CROWNS = [
  { x: 44, y: 41, scale: 1.1 },
  { x: 74, y: 58, scale: 0.9 },
  { x: 16, y: 62, scale: 0.75 },
  { x: 48, y: 77, scale: 0.6 },
];
const BIRDS = [
  { x: 262, y: 62, scale: 0.9 },
  { x: 284, y: 76, scale: 0.7 },
  { x: 246, y: 44, scale: 0.6 },
];
const CLOUDS = [
  { x: 34, y: 244, scale: 0.85 },
  { x: 316, y: 190, scale: 0.9, scaleX: -0.9 },
  { x: 72, y: 160, scale: 0.6 },
];
const MOON = { x: 302, y: 52 };

/** An ink-wash mountain with distant peaks, clouds, a pine and the moon. */
export default function drawTaoistBackdrop(layout, { accent, backdrop, cardTint }) {
  const tint = (ratio) => mixColors(accent, backdrop, ratio);
  const crowns = copyPath(PINE_CROWN_PATH, PINE_CROWNS);
  return [
    drawPanel(layout, mixColors(backdrop, colors.background, 0.7), tint(0.16), tint(0.3)),
    drawStars(layout, 26, 130),
    createGlow(MOON, 70, colors.text, 0.3),
    fillPath(createCirclePath(MOON, 20), colors.text, 0.88),
    fillPath(copyPath(BIRD_PATH, BIRDS), colors.text, 0.75),
    fillGradient(FAR_PEAKS_PATH, [tint(0.26), 1], [tint(0.16), 0.6], [tint(0.2), 0]),
    fillGradient(MIDDLE_PEAKS_PATH, [backdrop, 1], [cardTint, 0.6], [cardTint, 0]),
    ...drawClouds(CLOUDS, tint(0.26), accent),
    fillGradient(MOUNTAIN_PATH, [tint(0.3), 1], [backdrop, 1], [colors.background, 1]),
    strokePath(MOUNTAIN_PATH, accent, 0.4, 0.9),
    strokePath(RIDGES_PATH, accent, 0.08, 1.4),
    fillPath(PINE_TRUNK_PATH, mixColors(hues.sand, backdrop, 0.28)),
    fillPath(crowns, tint(0.2)),
    strokePath(crowns, accent, 0.4, 0.6),
    strokePath(layout.trailPath, hues.sand, 0.1, 7),
    dotPath(layout.trailPath, hues.sand, 0.7, 1.5, 4),
    drawSquareShadows(layout),
    drawPanelBorder(layout, accent),
  ];
}
