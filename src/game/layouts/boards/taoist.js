import { CENTER_X, getPolarPoint, mapRange } from '../geometry';
import { createSmoothPath } from '../paths';
import { mapAlternatingRows } from '../rows';
import { createCircleShape } from '../squareShapes';

const ROW_LENGTHS = [6, 6, 5, 5, 4, 4, 3, 2];
const COLUMN_SPACINGS = [57, 52, 56, 50, 54, 47, 48, 50];
const STONE_VERTEX_COUNT = 7;

/** The irregular outline is a deterministic function of `center`. */
function createStone(center) {
  const outline = mapRange(STONE_VERTEX_COUNT, (index) => {
    const radius = 14.9 + 1.1 * Math.sin(center.x + center.y + index * 2.4);
    const vertex = getPolarPoint(center, radius, center.x + (index * 360) / STONE_VERTEX_COUNT);
    return {
      x: center.x + (vertex.x - center.x) * 1.14,
      y: center.y + (vertex.y - center.y) * 0.94,
    };
  });
  return { ...center, outline, cornerRadius: 8 };
}

/** Eight narrowing switchbacks of stones, with the goal on the summit. */
export default function createTaoistLayout() {
  const stones = mapAlternatingRows(ROW_LENGTHS, ({ rowIndex, direction, columnOffset }) =>
    createStone({
      x: CENTER_X + columnOffset * COLUMN_SPACINGS[rowIndex],
      y: 376 - rowIndex * 42 - (direction * columnOffset * 10) / (ROW_LENGTHS[rowIndex] - 1),
    }),
  );
  const shapes = [...stones, createCircleShape({ x: CENTER_X, y: 36 }, 17)];
  const trailPath = createSmoothPath(shapes);
  return {
    height: 408,
    shapes,
    trailPath,
    silhouettePath: `${trailPath}M0 300L34 170L62 214M360 270L324 140L294 200`,
  };
}
