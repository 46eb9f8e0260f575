import { mapRange } from '../../../game/layouts/geometry';
import { CLOUD_CURL_PATH, CLOUD_PATH, SPARKLE_PATH } from '../../../game/layouts/motifs';
import {
  copyPath,
  createCirclePath,
  createRectanglePath,
  joinPaths,
  transformPath,
} from '../../../game/layouts/paths';
import { createSquarePath } from '../../../game/layouts/squareShapes';
import { colors } from '../../../utils/theme';
import { fillGradient, fillPath, strokePath } from '../layers';

export const PANEL_RADIUS = 16;

/** Returns `count` evenly scattered points from the R2 low-discrepancy sequence, with jitter. */
function scatterPoints(count, width, height) {
  return mapRange(count, (index) => ({
    x: ((0.3 + index * 0.7549) % 1) * width + 7 * Math.sin(index * index),
    y: ((0.1 + index * 0.5698) % 1) * height + 7 * Math.cos(index * index),
  }));
}

/** Fills the whole panel with a vertical gradient of opaque `gradientColors`. */
export function drawPanel(layout, ...gradientColors) {
  const stops = gradientColors.map((color) => [color, 1]);
  return fillGradient(createRectanglePath(0, 0, layout.width, layout.height), ...stops);
}

export function drawPanelBorder(layout, color) {
  const border = createRectanglePath(
    0.5,
    0.5,
    layout.width - 1,
    layout.height - 1,
    PANEL_RADIUS + 2,
  );
  return strokePath(border, color, 0.35);
}

export function drawStars(layout, count, height) {
  const path = joinPaths(scatterPoints(count, layout.width, height), (point, index) =>
    index % 8 === 0
      ? transformPath(SPARKLE_PATH, { ...point, scale: 0.7 })
      : createCirclePath(point, 0.4 + (index % 3) * 0.2),
  );
  return fillPath(path, colors.text, 0.5);
}

export function drawClouds(transforms, fillColor, lineColor) {
  return [
    fillPath(copyPath(CLOUD_PATH, transforms), fillColor),
    strokePath(copyPath(CLOUD_PATH + CLOUD_CURL_PATH, transforms), lineColor, 0.5, 0.7),
  ];
}

export function drawSquareShadows(layout) {
  const squaresPath = joinPaths(layout.squares, (square) => createSquarePath(square, 1.05));
  return fillPath(transformPath(squaresPath, { y: 2 }), colors.scrim, 0.45);
}
