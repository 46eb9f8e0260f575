import { BOARDS, getBoard } from '../../../src/game/boards';
import { findNearestSquare, getBoardAspectRatio, getBoardLayout } from '../../../src/game/layouts';
import { resamplePolyline } from '../../../src/game/layouts/curves';
import { getDistance, getDistanceToPolygon } from '../../../src/game/layouts/geometry';

const POINTS_PER_UNIT = 288 / 360;

function getNumbers(squares) {
  return squares.map((square) => square.number);
}

function getBoundingRadius(square) {
  return Math.max(...square.outline.map((vertex) => getDistance(square, vertex)));
}

function hasOverlap(first, second) {
  if (getDistance(first, second) > getBoundingRadius(first) + getBoundingRadius(second) + 1) {
    return false;
  }
  const perimeter = resamplePolyline([...first.outline, first.outline[0]], 2);
  return perimeter.some(
    (point) => getDistanceToPolygon(point, second.outline) * POINTS_PER_UNIT < 0.5,
  );
}

function getExtent(square, axis) {
  const values = square.outline.map((vertex) => vertex[axis]);
  return (Math.max(...values) - Math.min(...values)) * POINTS_PER_UNIT;
}

describe.each(BOARDS)('$id layout', (board) => {
  const layout = getBoardLayout(board);
  const { squares } = layout;

  test('has one position per square', () => {
    expect(new Set(squares.map(({ x, y }) => `${x} ${y}`)).size).toBe(board.squareCount);
  });

  test('is between 0.85 and 1.15 high per unit of width', () => {
    const heightPercent = Math.round(100 / getBoardAspectRatio(board));

    expect(heightPercent).toBeGreaterThanOrEqual(85);
    expect(heightPercent).toBeLessThanOrEqual(115);
  });

  test('keeps every square inside the bounds', () => {
    const isInside = ({ x, y }) => x >= 0 && x <= layout.width && y >= 0 && y <= layout.height;

    expect(getNumbers(squares.filter((square) => !square.outline.every(isInside)))).toEqual([]);
  });

  test('has no overlapping squares at 288 points', () => {
    const overlappingPairs = squares.flatMap((square, index) =>
      squares
        .slice(index + 1)
        .filter((other) => hasOverlap(square, other))
        .map((other) => [square.number, other.number]),
    );

    expect(overlappingPairs).toEqual([]);
  });

  test('has no square smaller than 17 points at 288 points', () => {
    const smallSquares = squares.filter(
      (square) => Math.min(getExtent(square, 'x'), getExtent(square, 'y')) < 17,
    );

    expect(getNumbers(smallSquares)).toEqual([]);
  });

  test('finds each square from the position of its number', () => {
    expect(squares.map((square) => findNearestSquare(layout, square.label))).toEqual(
      getNumbers(board.squares),
    );
  });
});

test.each([
  [{ x: 0, y: 330 }, 1],
  [{ x: 400, y: 400 }, 9],
  [{ x: 180, y: 0 }, 68],
  [{ x: -5, y: -5 }, 72],
])('maps the point %j outside the classic grid to square %i', (point, expectedNumber) => {
  expect(findNearestSquare(getBoardLayout(getBoard('classic')), point)).toBe(expectedNumber);
});

test('prefers the square that contains the point to one with a nearer center', () => {
  expect(findNearestSquare(getBoardLayout(getBoard('jungian')), { x: 208, y: 312 })).toBe(1);
});

test('puts Chesed on the right pillar and Gevurah on the left', () => {
  const { squares } = getBoardLayout(getBoard('tree_of_life'));

  expect([squares[20].x, squares[16].x]).toEqual([302, 58]);
});

test('rejects a board without a layout', () => {
  expect(() => getBoardLayout({ id: 'chess' })).toThrow('board.id=chess has no layout');
});
