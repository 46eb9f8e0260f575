import { CENTER_X, interpolatePoint } from '../geometry';
import { createPolylinePath, joinPaths } from '../paths';
import { createCircleShape, createRegularShape } from '../squareShapes';

const [LEFT_X, RIGHT_X] = [58, 302];

const SEFIRAH_CENTERS = {
  1: { x: CENTER_X, y: 385 },
  3: { x: CENTER_X, y: 317 },
  6: { x: LEFT_X, y: 274 },
  10: { x: RIGHT_X, y: 274 },
  14: { x: CENTER_X, y: 219 },
  17: { x: LEFT_X, y: 174 },
  21: { x: RIGHT_X, y: 174 },
  24: { x: LEFT_X, y: 74 },
  28: { x: RIGHT_X, y: 74 },
  32: { x: CENTER_X, y: 30 },
};

/** Progress along the line for the letters that avoid a crossing or leave room for a jump. */
const LETTER_PROGRESS = {
  9: 0.34,
  11: 0.45,
  12: 0.35,
  13: 0.55,
  15: 0.64,
  18: 0.36,
  20: 0.84,
  22: 0.64,
  23: 0.58,
  25: 0.36,
  26: 0.58,
  27: 0.36,
  29: 0.54,
};

/** Ten sefirot on three pillars, with each letter on the line between its `connectedSquares`. */
export default function createTreeOfLifeLayout(board) {
  const getLine = (square) => square.connectedSquares.map((number) => SEFIRAH_CENTERS[number]);
  const shapes = board.squares.map((square) => {
    if (!square.connectedSquares) {
      return createCircleShape(SEFIRAH_CENTERS[square.number], 19.5);
    }
    const center = interpolatePoint(...getLine(square), LETTER_PROGRESS[square.number] ?? 0.5);
    return createRegularShape(center, 8, 12, 2);
  });
  const letters = board.squares.filter((square) => square.connectedSquares);
  return {
    height: 414,
    shapes,
    sefirahCenters: Object.values(SEFIRAH_CENTERS),
    silhouettePath: joinPaths(letters.map(getLine), createPolylinePath),
  };
}
