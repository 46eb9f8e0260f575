import { mapRange, sampleCurve } from '../geometry';
import { createSmoothPath, joinPaths } from '../paths';
import { mapAlternatingRows } from '../rows';
import { createPolygonShape } from '../squareShapes';

const TERRACE_COUNT = 8;
const LEAF_OUTLINE = '-17 -13, 16 -13, 17 -13, 17 -12, 17 13, -16 13, -17 13, -17 12';

function getSquareX(rowIndex, columnOffset) {
  return 158 + rowIndex * 14 + columnOffset * (72 - rowIndex * 3.3);
}

/** Returns the y of the contour line on which the squares of `rowIndex` stand. */
function getContourY(rowIndex, x) {
  return 394 - rowIndex * 45.5 + 4.5 * Math.sin(x / 52 + rowIndex * 0.55);
}

function createTerrace(rowIndex) {
  const left = getSquareX(rowIndex, -1.5) - 50 - rowIndex * 2;
  return sampleCurve(12, (progress) => {
    const x = left + (360 - left) * progress;
    return { x, y: getContourY(rowIndex, x) };
  });
}

/** Eight terraces of four leaf-shaped squares that step up a hillside. */
export default function createEriksonLayout() {
  const shapes = mapAlternatingRows(Array(TERRACE_COUNT).fill(4), ({ rowIndex, columnOffset }) => {
    const x = getSquareX(rowIndex, columnOffset);
    return createPolygonShape({ x, y: getContourY(rowIndex, x) - 15 }, LEAF_OUTLINE, 14);
  });
  const terraces = mapRange(TERRACE_COUNT, createTerrace);
  return { height: 414, shapes, terraces, silhouettePath: joinPaths(terraces, createSmoothPath) };
}
