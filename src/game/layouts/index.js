import createClassicLayout from './boards/classic';
import { BOARD_WIDTH, getDistanceToPolygon } from './geometry';

const LAYOUT_FACTORIES = {
  classic: createClassicLayout,
};

const layoutCache = new Map();

function createLayout(board) {
  const createBoardLayout = LAYOUT_FACTORIES[board.id];
  if (!createBoardLayout) throw new RangeError(`board.id=${board.id} has no layout`);

  const { shapes, ...layout } = createBoardLayout(board);
  const squares = shapes.map((shape, index) => ({
    label: { x: shape.x, y: shape.y },
    ...shape,
    number: index + 1,
    jumpTo: board.squares[index].jumpTo ?? null,
    isGoal: index + 1 === board.goalSquare,
    stageIndex: board.stages.findIndex((stage) => index < stage.lastSquare),
  }));
  const goal = squares[board.goalSquare - 1];
  return { ...layout, boardId: board.id, width: BOARD_WIDTH, squares, goal };
}

/**
 * Returns `{ boardId, width, height, squares, goal, fontSize, tokenRadius, silhouettePath }` in
 * layout units. The result is cached by `board.id`, so memoized components can compare it.
 */
export function getBoardLayout(board) {
  if (!layoutCache.has(board.id)) layoutCache.set(board.id, createLayout(board));
  return layoutCache.get(board.id);
}

/** Returns width divided by height. */
export function getBoardAspectRatio(board) {
  const { width, height } = getBoardLayout(board);
  return width / height;
}

/** Returns the number of the square whose outline is nearest to `point` (in layout units). */
export function findNearestSquare(layout, point) {
  const distances = layout.squares.map((square) => getDistanceToPolygon(point, square.outline));
  return distances.indexOf(Math.min(...distances)) + 1;
}
