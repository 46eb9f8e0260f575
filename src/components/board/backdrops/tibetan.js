import { resamplePolyline } from '../../../game/layouts/curves';
import { CENTER_X, sampleCurve } from '../../../game/layouts/geometry';
import {
  copyPath,
  createPolylinePath,
  createRectanglePath,
  joinPaths,
  mirrorPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { createGlow, fillGradient, fillPath, strokePath } from '../layers';
import { drawClouds, drawPanel, drawPanelBorder, drawStars } from './scenery';

const FAR_RANGE_PATH =
  'M0 226L14 208L22 214L44 178L62 210L72 204L110 260L250 260L288 200L298 206L322 166L342 204L350 198L360 214L360 414L0 414Z';
const SNOW_PATH =
  'M44 178L31 199L39 195L41 207L47 196L56 200ZM322 166L307 191L316 186L319 200L326 186L335 191Z';
const NEAR_RANGE_PATH =
  'M0 282L22 252L38 270L52 258L100 320L262 320L306 250L324 272L340 256L360 284L360 414L0 414Z';
const DOME_PATH =
  'M103 277C90 260 80 240 81 223C82 203 102 197 128 197L232 197C258 197 278 203 279 223C280 240 270 260 257 277Z';
const SPIRE_PATH = 'M135 173L156.5 47L203.5 47L225 173Z';
const FLAG_PATH = 'M0 -4L0 4Q5 5 10 3.4L10.4 -4.4Q5 -3 0 -4Z';
const FLAG_COLORS = [hues.azure, colors.text, hues.red, hues.green, hues.yellow];

function sampleFlagLine(drop) {
  const points = sampleCurve(16, (progress) => ({
    x: 153 * (1 - progress),
    y: 47 + drop * progress + 20 * Math.sin(Math.PI * progress),
  }));
  return resamplePolyline(points.reverse(), 11.5);
}

function drawFlags() {
  const lines = [26, 96].map(sampleFlagLine);
  const anchors = lines.flatMap((line) => line.slice(0, -1));
  return [
    strokePath(mirrorPath(joinPaths(lines, createPolylinePath), CENTER_X), colors.text, 0.4, 0.6),
    ...FLAG_COLORS.map((color, colorIndex) => {
      const colorAnchors = anchors.filter((_, index) => index % FLAG_COLORS.length === colorIndex);
      return fillPath(mirrorPath(copyPath(FLAG_PATH, colorAnchors), CENTER_X), color, 0.62);
    }),
  ];
}

function createRowPath({ length, bottom, height, cellWidths }, overhang, pathHeight) {
  const halfWidth = (length * cellWidths[1]) / 2 + overhang;
  return createRectanglePath(
    CENTER_X - halfWidth,
    bottom - height - 3.2,
    2 * halfWidth,
    pathHeight,
    1,
  );
}

/** A plain stupa outline before snow peaks, with blank flags. */
export default function drawTibetanBackdrop(layout, { accent, backdrop, cardTint }) {
  const walls = joinPaths(layout.corniceRows, (row) => createRowPath(row, 1.5, row.height + 6));
  const clouds = [
    { x: 52, y: 40 },
    { x: 304, y: 34, scaleX: -0.85, scale: 0.85 },
  ];
  return [
    drawPanel(layout, backdrop, mixColors(accent, cardTint, 0.36), backdrop),
    drawStars(layout, 44, 180),
    createGlow({ x: CENTER_X, y: 200 }, 190, hues.saffron, 0.3),
    fillGradient(
      FAR_RANGE_PATH,
      [mixColors(hues.indigo, backdrop, 0.22), 1],
      [backdrop, 1],
      [backdrop, 1],
    ),
    fillPath(SNOW_PATH, colors.text, 0.6),
    fillGradient(
      NEAR_RANGE_PATH,
      [mixColors(backdrop, colors.card, 0.6), 1],
      [colors.background, 1],
    ),
    ...drawClouds(clouds, cardTint, accent),
    ...drawFlags(),
    fillGradient(DOME_PATH, [hues.sand, 1], [mixColors(hues.sand, cardTint, 0.5), 1]),
    fillPath(walls, colors.background),
    fillPath(SPIRE_PATH, mixColors(colors.gold, cardTint, 0.6)),
    strokePath(SPIRE_PATH, colors.gold, 0.75),
    fillPath(
      joinPaths(layout.corniceRows, (row) => createRowPath(row, 5, 2.2)),
      colors.gold,
      0.75,
    ),
    drawPanelBorder(layout, accent),
  ];
}
