import { CENTER_X, translatePoint } from '../../../game/layouts/geometry';
import {
  createCirclePath,
  createRectanglePath,
  createStarPath,
  joinPaths,
  mirrorPath,
} from '../../../game/layouts/paths';
import { hues, mixColors } from '../../../utils/boardThemes';
import { colors } from '../../../utils/theme';
import { dotPath, fillGradient, fillPath, strokePath } from '../layers';

const GARLAND_PATH = 'M60 29Q92 34 120 17.5Q152 34 180 7';

/** An embroidered cloth that hangs from a garlanded rod. */
export default function drawMokshaBackdrop(layout, { accent, backdrop, cardTint }) {
  const cloth = createRectanglePath(4, 34, 352, 354, 2);
  const halfCell = layout.cellSize / 2;
  const innerCorners = layout.squares
    .map((square) => translatePoint(square, [halfCell, halfCell]))
    .filter(({ x, y }) => x < layout.width - halfCell && y < layout.squares[0].y);
  const columns = layout.squares.slice(0, 10);
  const garland = mirrorPath(GARLAND_PATH, CENTER_X);
  const rodEnds = joinPaths([4, 356], (x) => createCirclePath({ x, y: 30 }, 3.8));
  return [
    strokePath(
      `M60 29L180 6L300 29${createCirclePath({ x: CENTER_X, y: 4 }, 3)}`,
      colors.gold,
      0.8,
    ),
    dotPath(garland, hues.orange, 0.9, 3.6, 4),
    dotPath(garland, hues.yellow, 1, 1.6, 4),
    fillGradient(createRectanglePath(4, 28, 352, 4) + rodEnds, [hues.sand, 1], [colors.gold, 0.7]),
    fillPath(
      joinPaths(columns, ({ x }) => createRectanglePath(x - 5, 27, 10, 9, 2)),
      mixColors(accent, cardTint, 0.4),
    ),
    fillGradient(layout.pennantsPath, [cardTint, 1], [accent, 0.6]),
    strokePath(layout.pennantsPath, accent, 0.7, 0.8),
    fillPath(
      joinPaths(
        columns,
        ({ x }) =>
          createCirclePath({ x, y: 408 }, 2.2) + createStarPath({ x, y: 394 }, 4, 3.4, 1.4),
      ),
      colors.gold,
      0.9,
    ),
    fillPath(cloth, mixColors(backdrop, colors.background, 0.7)),
    strokePath(cloth, accent, 0.7, 0.9),
    dotPath(createRectanglePath(7.4, 38, 345.2, 347), colors.gold, 0.7, 1.4, 4),
    fillPath(
      joinPaths(innerCorners, (corner) => createStarPath(corner, 4, 4.4, 1.7)),
      accent,
      0.55,
    ),
  ];
}
