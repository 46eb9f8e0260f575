import { CENTER_X, sampleCurve } from '../geometry';
import { copyPath, mirrorPath } from '../paths';
import { mapAlternatingRows } from '../rows';
import { createPolygonShape, offsetLabel } from '../squareShapes';

const NICHE_OUTLINE =
  '-18 15.4, -18 -7, -13 -12.6, -5 -14, 0 -16.2, 5 -14, 13 -12.6, 18 -7, 18 15.4';
const TOWER_PATH = 'M-20 0C-20 -20 -16 -36 -7 -47L7 -47C16 -36 20 -20 20 0Z';
const TOWERS = [
  { x: 27, y: 103, scale: 0.72, scaleX: 0.9 },
  { x: 68, y: 103, scale: 0.92, scaleX: 1.02 },
  { x: 114, y: 103, scale: 1.12, scaleX: 1.14 },
];

function createNiche(x, y) {
  return offsetLabel(createPolygonShape({ x, y }, NICHE_OUTLINE, 2.5), [0, -6]);
}

function createCrescent(x, y) {
  const sampleArc = (depth, direction) =>
    sampleCurve(16, (progress) => {
      const radians = direction * (progress - 0.5) * 2.6;
      const depthRatio = (Math.cos(radians) - Math.cos(1.3)) / (1 - Math.cos(1.3));
      return { x: x + 40 * Math.sin(radians), y: y - 23 + depth * depthRatio };
    }).slice(1);
  const outline = [...sampleArc(34, 1), ...sampleArc(12, -1)];
  return { x, y, outline, cornerRadius: 3, isConcave: true };
}

/** A temple front of 9 × 9 arched niches, with two more in the spire below the crescent. */
export default function createJainLayout() {
  const gridShapes = mapAlternatingRows(Array(9).fill(9), ({ rowIndex, columnOffset }) =>
    createNiche(CENTER_X + columnOffset * 38.6, 390 - rowIndex * 33),
  );
  const spireShapes = [89, 56].map((y) => createNiche(CENTER_X, y));
  return {
    height: 414,
    shapes: [...gridShapes, ...spireShapes, createCrescent(CENTER_X, 26)],
    isTiled: true,
    fontSize: 11.5,
    tokenRadius: 13,
    towers: TOWERS,
    silhouettePath: mirrorPath(copyPath(TOWER_PATH, TOWERS), CENTER_X),
  };
}
