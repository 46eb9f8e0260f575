import { CENTER_X, mapRange } from '../geometry';
import { mirrorPath } from '../paths';
import { mapAlternatingRows } from '../rows';
import { createPolygonShape, createTrapezoidShape, offsetLabel } from '../squareShapes';

const HALF_GAP = 1.1;
const JEWEL_OUTLINE = '0 -23, 5 -15, 16 -6, 17 8, 8 16, -8 16, -17 8, -16 -6, -5 -15';

const STEP_ROWS = mapRange(4, (index) => ({
  length: 8 - index,
  bottom: 402 - index * 32,
  height: 28,
  cellWidths: [41.5, 41.5],
}));
const DOME_ROWS = [
  { length: 4, bottom: 273, height: 30, cellWidths: [36.5, 42.5] },
  { length: 5, bottom: 241, height: 30, cellWidths: [34.2, 35.6] },
];
const PLATFORM_ROW = { length: 3, bottom: 200, height: 25, cellWidths: [38, 38] };
const SPIRE_ROWS = mapRange(5, (index) => ({
  length: 2,
  bottom: 170 - index * 24.6,
  height: 22.6,
  cellWidths: [42 - index * 4, 38.3 - index * 4],
}));
const ROWS = [...STEP_ROWS, ...DOME_ROWS, PLATFORM_ROW, ...SPIRE_ROWS];

function createTile({ rowIndex, columnOffset }) {
  const { bottom, height, cellWidths } = ROWS[rowIndex];
  const [bottomSpan, topSpan] = cellWidths.map((cellWidth) => [
    CENTER_X + (columnOffset - 0.5) * cellWidth + HALF_GAP,
    CENTER_X + (columnOffset + 0.5) * cellWidth - HALF_GAP,
  ]);
  const shape = createTrapezoidShape({ bottom, height, bottomSpan, topSpan, cornerRadius: 4 });
  return SPIRE_ROWS.includes(ROWS[rowIndex]) ? shape : offsetLabel(shape, [-7, -5]);
}

/** A stupa: four steps, a widening dome, a platform, a spire and a jewel. */
export default function createTibetanLayout() {
  const rowLengths = ROWS.map((row) => row.length);
  const jewel = createPolygonShape({ x: CENTER_X, y: 27 }, JEWEL_OUTLINE, 6);
  return {
    height: 414,
    shapes: [...mapAlternatingRows(rowLengths, createTile), jewel],
    isTiled: true,
    fontSize: 11.5,
    tokenRadius: 12.5,
    corniceRows: [...STEP_ROWS, PLATFORM_ROW, SPIRE_ROWS[4]],
    silhouettePath: mirrorPath('M146 48Q96 132 0 150', CENTER_X),
  };
}
