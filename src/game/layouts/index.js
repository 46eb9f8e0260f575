import { getJumpKind, getStageIndex } from '../boards';
import createChristianLayout from './boards/christian';
import createClassicLayout from './boards/classic';
import createEriksonLayout from './boards/erikson';
import createJainLayout from './boards/jain';
import createJungianLayout from './boards/jungian';
import createMaslowLayout from './boards/maslow';
import createMokshaLayout from './boards/moksha';
import createPartsLayout from './boards/parts';
import createQuantumLayout from './boards/quantum';
import createSufiLayout from './boards/sufi';
import createTaoistLayout from './boards/taoist';
import createTibetanLayout from './boards/tibetan';
import createTreeOfLifeLayout from './boards/treeOfLife';
import { BOARD_WIDTH, getDistanceToPolygon } from './geometry';

const LAYOUT_FACTORIES = {
  christian: createChristianLayout,
  classic: createClassicLayout,
  erikson: createEriksonLayout,
  jain: createJainLayout,
  jungian: createJungianLayout,
  maslow: createMaslowLayout,
  moksha: createMokshaLayout,
  parts: createPartsLayout,
  quantum: createQuantumLayout,
  sufi: createSufiLayout,
  taoist: createTaoistLayout,
  tibetan: createTibetanLayout,
  tree_of_life: createTreeOfLifeLayout,
};

const LAYOUT_DEFAULTS = { width: BOARD_WIDTH, fontSize: 12.5, tokenRadius: 14, isTiled: false };

const layoutCache = new Map();

function createSquare(board, { number, jumpTo }, shape) {
  const isGoal = number === board.goalSquare;
  return {
    ...shape,
    label: shape.label && !isGoal ? shape.label : { x: shape.x, y: shape.y },
    number,
    isGoal,
    jumpTo,
    jumpKind: getJumpKind(number, jumpTo),
    stageIndex: getStageIndex(board, number),
  };
}

function createLayout(board) {
  const createBoardLayout = LAYOUT_FACTORIES[board.id];
  if (!createBoardLayout) {
    throw new RangeError(`board.id=${board.id} has no layout`);
  }

  const { shapes, ...layout } = createBoardLayout(board);
  const squares = shapes.map((shape, index) => createSquare(board, board.squares[index], shape));
  const goal = squares[board.goalSquare - 1];
  return { ...LAYOUT_DEFAULTS, ...layout, boardId: board.id, squares, goal };
}

/**
 * Returns `{ boardId, width, height, squares, goal, fontSize, tokenRadius, silhouettePath }` in
 * layout units, plus the geometry that the board's backdrop needs. `isTiled` means that adjacent
 * squares share edges. The result is cached by `board.id`, which lets components memoize on it.
 */
export function getBoardLayout(board) {
  if (!layoutCache.has(board.id)) {
    layoutCache.set(board.id, createLayout(board));
  }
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
