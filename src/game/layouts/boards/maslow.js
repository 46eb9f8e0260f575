import { CENTER_X } from '../geometry';
import { mapAlternatingRows } from '../rows';
import { createPolygonShape, createTrapezoidShape, offsetLabel } from '../squareShapes';

const ROW_LENGTHS = [8, 7, 6, 5, 4, 3, 2];
const CELL_WIDTH = 40;
const HALF_GAP = 1.2;
/** Horizontal displacement of a row's outer corners, which aligns the sides of all rows. */
const SLOPE_OFFSET = 9.4;

function createBlock({ rowIndex, columnOffset }) {
  const getSpan = (slopeOffset) =>
    [-1, 1].map((side) => {
      const isOuterEdge = side * columnOffset === (ROW_LENGTHS[rowIndex] - 1) / 2;
      const halfWidth = CELL_WIDTH / 2 + (isOuterEdge ? slopeOffset : -HALF_GAP);
      return CENTER_X + columnOffset * CELL_WIDTH + side * halfWidth;
    });
  const shape = createTrapezoidShape({
    bottom: 364 - rowIndex * 39,
    height: 36.6,
    bottomSpan: getSpan(SLOPE_OFFSET),
    topSpan: getSpan(-SLOPE_OFFSET),
    cornerRadius: 3,
  });
  return offsetLabel(shape, [0, -5]);
}

/** A pyramid of blocks under a triangular capstone. */
export default function createMaslowLayout() {
  const capstone = createPolygonShape({ x: CENTER_X, y: 74 }, '0 -40, 29.4 17, -29.4 17', 3);
  return {
    height: 386,
    shapes: [...mapAlternatingRows(ROW_LENGTHS, createBlock), capstone],
    isTiled: true,
    silhouettePath: 'M180 27L355 367.5L5 367.5Z',
  };
}
