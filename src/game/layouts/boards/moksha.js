import { CENTER_X } from '../geometry';
import { repeatPath, transformPath } from '../paths';
import { mapAlternatingRows } from '../rows';
import { createPolygonShape, offsetLabel } from '../squareShapes';

const CELL_SIZE = 34;
const GRID_TOP = 42;
const OCTAGON_OUTLINE =
  '-10.5 -16.2, 10.5 -16.2, 16.2 -10.5, 16.2 10.5, 10.5 16.2, -10.5 16.2, -16.2 10.5, -16.2 -10.5';
const PENNANT_PATH = 'M-17 0C-15 9 -5 9 0 17C5 9 15 9 17 0Z';

/** A hanging cloth of 10 × 10 octagons, with a rod above and pennants below. */
export default function createMokshaLayout() {
  const shapes = mapAlternatingRows(Array(10).fill(10), ({ rowIndex, columnOffset }) => {
    const center = {
      x: CENTER_X + columnOffset * CELL_SIZE,
      y: GRID_TOP + (9.5 - rowIndex) * CELL_SIZE,
    };
    return offsetLabel(createPolygonShape(center, OCTAGON_OUTLINE, 1), [-5, -7]);
  });
  const pennantsPath = repeatPath(10, (index) =>
    transformPath(PENNANT_PATH, { x: shapes[index].x, y: 388 }),
  );
  return {
    height: 414,
    shapes,
    isTiled: true,
    fontSize: 11.5,
    tokenRadius: 13,
    cellSize: CELL_SIZE,
    pennantsPath,
    silhouettePath: `M2 30L358 30M60 30L180 5L300 30${pennantsPath}`,
  };
}
