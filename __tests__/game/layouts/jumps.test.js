import { BOARDS } from '../../../src/game/boards';
import { findNearestSquare, getBoardLayout } from '../../../src/game/layouts';
import jumpRoutes from '../../../src/game/layouts/jumpRoutes.json';
import { createJumps } from '../../../src/game/layouts/jumps';

const DIGIT_WIDTH_EM = 0.6;
const DIGIT_HEIGHT_EM = 0.72;

function isOnNumber(point, { label, number }, fontSize) {
  return (
    Math.abs(point.x - label.x) < (String(number).length * DIGIT_WIDTH_EM * fontSize) / 2 &&
    Math.abs(point.y - label.y) < (DIGIT_HEIGHT_EM * fontSize) / 2
  );
}

describe.each(BOARDS)('$id jumps', (board) => {
  const layout = getBoardLayout(board);
  const jumps = createJumps(layout);
  const sourceSquares = board.squares.filter((square) => square.jumpTo);

  test('have exactly one route each', () => {
    expect(Object.keys(jumpRoutes[board.id]).map(Number)).toEqual(
      sourceSquares.map(({ number }) => number),
    );
  });

  test('start and end on the squares that the rules name', () => {
    const drawnEnds = jumps.map(({ points }) =>
      [points[0], points.at(-1)].map((point) => findNearestSquare(layout, point)),
    );

    expect(drawnEnds).toEqual(sourceSquares.map(({ number, jumpTo }) => [number, jumpTo]));
  });

  test('have center lines that cross no number', () => {
    const crossings = jumps.flatMap(({ source, points }) =>
      layout.squares
        .filter((square) => points.some((point) => isOnNumber(point, square, layout.fontSize)))
        .map((square) => `jump ${source.number} crosses number ${square.number}`),
    );

    expect(crossings).toEqual([]);
  });
});
