import christian from '../../content/boards/christian.json';
import classic from '../../content/boards/classic.json';
import erikson from '../../content/boards/erikson.json';
import jain from '../../content/boards/jain.json';
import jungian from '../../content/boards/jungian.json';
import maslow from '../../content/boards/maslow.json';
import moksha from '../../content/boards/moksha.json';
import parts from '../../content/boards/parts.json';
import quantum from '../../content/boards/quantum.json';
import sufi from '../../content/boards/sufi.json';
import taoist from '../../content/boards/taoist.json';
import tibetan from '../../content/boards/tibetan.json';
import treeOfLife from '../../content/boards/tree_of_life.json';

export const DEFAULT_BOARD_ID = classic.id;

export const ALL_BOARDS_PRODUCT_ID = 'aroha.boards.all';

export const BOARDS = [
  christian,
  classic,
  erikson,
  jain,
  jungian,
  maslow,
  moksha,
  parts,
  quantum,
  sufi,
  taoist,
  tibetan,
  treeOfLife,
].sort((first, second) => first.order - second.order);

export function getBoard(boardId) {
  const board = BOARDS.find(({ id }) => id === boardId);
  if (!board) {
    throw new RangeError(`boardId=${boardId} is not a bundled board`);
  }
  return board;
}

export function listProductBoards(productId) {
  return BOARDS.filter((board) => [ALL_BOARDS_PRODUCT_ID, board.productId].includes(productId));
}

export function getSquare(board, squareNumber) {
  return board.squares[squareNumber - 1];
}

export function getStageIndex(board, squareNumber) {
  return board.stages.findIndex(({ lastSquare }) => squareNumber <= lastSquare);
}

/** Returns 'arrow', 'snake', or null when `targetSquare` is absent. */
export function getJumpKind(sourceSquare, targetSquare) {
  if (!targetSquare) {
    return null;
  }
  return targetSquare > sourceSquare ? 'arrow' : 'snake';
}
