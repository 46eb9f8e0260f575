import { CENTER_X } from '../../../game/layouts/geometry';
import {
  copyPath,
  createCirclePath,
  createRectanglePath,
  mirrorPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { fillGradient, fillPath, strokePath } from '../layers';

const TOWER_DETAIL_PATH =
  mirrorPath('M-12 0C-12 -20 -10 -36 -4.5 -47') +
  'M-19.5 -14L-11.5 -14M11.5 -14L19.5 -14M-17.5 -23L17.5 -23M-15 -31L15 -31M-12 -39L12 -39';
const TOWER_DOOR_PATH = 'M-5.5 0L-5.5 -10Q-5 -14 0 -17Q5 -14 5.5 -10L5.5 0Z';
const FINIAL_PATH = 'M-8 -47C-12 -49 -10 -52 -3 -52Q-4 -56 0 -59Q4 -56 3 -52C10 -52 12 -49 8 -47Z';
const FLAG_PATH = 'M-0.4 -58L-0.4 -66Q-8 -66 -15 -71Q-7 -70 -0.4 -75L0.4 -75L0.4 -58Z';
const SPIRE_PATH = 'M138 106C138 78 144 54 158 37L202 37C216 54 222 78 222 106Z';
const SPIRE_DETAIL_PATH =
  'M151 106C151 80 153 58 162 40M139 92L160 92M141 79L160 79M144 66L160 66M149 53L160 53';

/** A temple front with six side towers and a central spire. */
export default function drawJainBackdrop(layout, { accent, backdrop, cardTint }) {
  const copyToTowers = (path) => mirrorPath(copyPath(path, layout.towers), CENTER_X);
  const wall = createRectanglePath(3, 106, 354, 302.5, 6);
  const cornices = createRectanglePath(0, 103, 360, 4, 2) + createRectanglePath(10, 408, 340, 5, 2);
  const towers = layout.silhouettePath + SPIRE_PATH;
  return [
    fillGradient(towers, [mixColors(accent, cardTint, 0.35), 1], [backdrop, 1]),
    strokePath(towers, accent, 0.8, 0.9),
    strokePath(
      copyToTowers(TOWER_DETAIL_PATH) + mirrorPath(SPIRE_DETAIL_PATH, CENTER_X),
      accent,
      0.4,
      0.7,
    ),
    fillPath(copyToTowers(FINIAL_PATH + TOWER_DOOR_PATH), accent, 0.85),
    fillPath(copyToTowers(FLAG_PATH), hues.coral, 0.9),
    fillPath(wall, mixColors(backdrop, colors.background, 0.6)),
    strokePath(wall, accent, 0.5, 0.8),
    fillPath(cornices, mixColors(accent, backdrop, 0.55)),
    fillPath(createCirclePath({ x: CENTER_X, y: 6.5 }, 3.6), colors.gold),
  ];
}
