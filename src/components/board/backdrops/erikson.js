import {
  getPolarPoint,
  interpolatePoint,
  mapRange,
  sampleCurve,
  translatePoint,
} from '../../../game/layouts/geometry';
import { BIRD_PATH, LEAF_PATH } from '../../../game/layouts/motifs';
import {
  copyPath,
  createCirclePath,
  createSmoothPath,
  repeatPath,
  transformPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, fillGradient, fillPath, strokePath } from '../layers';
import { drawPanel, drawPanelBorder, drawStars } from './scenery';

const SUN = { x: 58, y: 84 };
const FAR_HILLS_PATH = 'M0 176Q30 146 66 164Q110 130 170 150L170 414L0 414Z';
const NEAR_HILLS_PATH = 'M0 226Q50 196 130 236L130 414L0 414Z';
const TRUNK_PATH = 'M-2 0Q0 -12 -1 -20L-8 -30L0 -23L1 -36L2 -22L9 -29L2 -18Q1.5 -8 3 0Z';
const GRASS_PATH = 'M0 0L0 -6M-1.5 0L-4 -4.5M1.5 0L4 -4.5';
const BIRDS = [
  { x: 84, y: 38, scale: 0.8 },
  { x: 62, y: 28, scale: 0.6 },
];

/** The plant on each terrace has more leaves than the one below: a seedling becomes a tree. */
function drawPlant(terrace, index, color) {
  const scale = 0.3 + index * 0.125;
  const base = translatePoint(terrace[0], [15, 1]);
  const crown = translatePoint(base, [0, -27 * scale]);
  const leaves = mapRange(2 + index * index, (leafIndex) => {
    const angle = ((50 + leafIndex * 137.5) % 222.5) - 111;
    return { ...getPolarPoint(crown, 3.1 * Math.sqrt(leafIndex), angle), angle, scale: 0.62 };
  });
  return [
    fillPath(transformPath(TRUNK_PATH, { ...base, scale }), hues.sand, 0.7),
    fillPath(copyPath(LEAF_PATH, leaves), color, 0.85),
  ];
}

function drawTerrace(terrace, color, backdrop) {
  const { x, y } = terrace[0];
  const slope = `L360 ${y + 60}L${x - 14} ${y + 60}Q${x - 12} ${y + 4} ${x} ${y}Z`;
  const shadeColor = mixColors(backdrop, colors.background, 0.55);
  return [
    fillGradient(
      createSmoothPath(terrace) + slope,
      [mixColors(color, backdrop, 0.24), 1],
      [shadeColor, 1],
    ),
    strokePath(transformPath(createSmoothPath(terrace), { y: 5 }), color, 0.14, 0.7),
    strokePath(createSmoothPath(terrace), color, 0.65, 1.3),
  ];
}

function createStairsPath(squares) {
  return repeatPath(7, (index) => {
    const treads = sampleCurve(10, (progress) =>
      interpolatePoint(squares[index * 4 + 3], squares[index * 4 + 4], progress),
    );
    return copyPath('M-7 0L7 0', treads);
  });
}

/** A terraced hillside in the colours of the seasons, with a stair at the end of each terrace. */
export default function drawEriksonBackdrop(layout, { accent, backdrop, cardTint, stageColors }) {
  const { terraces } = layout;
  const terraceLayers = terraces.map((terrace, index) =>
    drawTerrace(terrace, stageColors[index], backdrop),
  );
  const grass = terraces.flat().filter((_, index) => index % 3 === 2);
  return [
    drawPanel(
      layout,
      mixColors(backdrop, colors.card, 0.5),
      mixColors(hues.saffron, cardTint, 0.42),
      cardTint,
    ),
    drawStars(layout, 22, 70),
    createGlow(SUN, 110, hues.saffron, 0.45),
    fillGradient(createCirclePath(SUN, 20), [hues.sand, 1], [hues.saffron, 0.9]),
    fillPath(copyPath(BIRD_PATH, BIRDS), colors.text, 0.7),
    fillPath(FAR_HILLS_PATH, mixColors(hues.sand, cardTint, 0.14)),
    fillGradient(NEAR_HILLS_PATH, [cardTint, 1], [colors.background, 1]),
    ...terraceLayers.reverse().flat(),
    strokePath(copyPath(GRASS_PATH, grass), accent, 0.35, 0.7),
    ...terraces.flatMap((terrace, index) => drawPlant(terrace, index, stageColors[index])),
    strokePath(createStairsPath(layout.squares), hues.sand, 0.5, 2),
    drawPanelBorder(layout, accent),
  ];
}
