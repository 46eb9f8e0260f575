import { CENTER_X, mapRange } from '../../../game/layouts/geometry';
import {
  copyPath,
  createConcentricCirclesPath,
  createPolylinePath,
  createRectanglePath,
  mirrorPath,
  repeatPath,
} from '../../../game/layouts/paths';
import { colors } from '../../../utils/theme';
import { createGlow, dotPath, fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder, drawStars } from './scenery';

const AMPLITUDE_FACTORS = [0.52, 0.64, 0.76, 0.88, 1.1];
const ENVELOPE_PATH = 'M180 28C90 50 24 150 10 330';

/** Bars whose heights follow a two-slit intensity pattern. */
function createFringesPath() {
  return repeatPath(36, (index) => {
    const height = 1 + 24 * Math.cos(index * 0.36) ** 2 * Math.exp(-index / 20);
    return createRectanglePath(152 - index * 3.8, 24 - height / 2, 1.4, height);
  });
}

/** Interfering wavefronts from two sources, behind a wave in the colours of the spectrum. */
export default function drawQuantumBackdrop(layout, { accent, backdrop, cardTint, stageColors }) {
  const radii = mapRange(30, (index) => 14 + index * 14);
  const wavefronts = createConcentricCirclesPath({ x: 128, y: layout.height }, radii);
  const harmonics = AMPLITUDE_FACTORS.map((factor) => ({
    x: CENTER_X * (1 - factor),
    scaleX: factor,
  }));
  return [
    drawPanel(layout, cardTint, backdrop, colors.background),
    strokePath(mirrorPath(wavefronts, CENTER_X), accent, 0.09, 0.8),
    drawStars(layout, 40, layout.height),
    createGlow(layout.goal, 130, accent, 0.4),
    fillPath(mirrorPath(createFringesPath(), CENTER_X), accent, 0.55),
    dotPath(mirrorPath(ENVELOPE_PATH, CENTER_X), accent, 0.5, 1.1, 4),
    strokePath(copyPath(layout.silhouettePath, harmonics), accent, 0.2, 0.6),
    ...layout.sweeps.flatMap((sweep, index) => {
      const path = createPolylinePath(sweep);
      const color = stageColors[index];
      return [
        strokePath(path, color, 0.08, 15),
        strokePath(path, color, 0.18, 7),
        strokePath(path, color, 1, 2),
      ];
    }),
    drawPanelBorder(layout, accent),
  ];
}
