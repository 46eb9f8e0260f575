import { CENTER_X } from '../geometry';
import { createLotusPath } from '../motifs';
import { mapAlternatingRows } from '../rows';
import { createRectangleShape, offsetLabel } from '../squareShapes';

/** A 9 × 8 grid of rounded tiles under a lotus. */
export default function createClassicLayout() {
  const shapes = mapAlternatingRows(Array(8).fill(9), ({ rowIndex, columnOffset }) => {
    const center = { x: CENTER_X + columnOffset * 38.6, y: 305 - rowIndex * 37 };
    return offsetLabel(createRectangleShape(center, 36.4, 34.8, 8), [-8, -9]);
  });
  return {
    height: 330,
    shapes,
    isTiled: true,
    fontSize: 11.5,
    tokenRadius: 13.5,
    silhouettePath: createLotusPath({ x: CENTER_X, y: 23, scale: 0.56 }),
  };
}
