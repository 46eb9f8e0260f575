import { getBoardTheme } from '../../../utils/boardThemes';
import drawClassicBackdrop from './classic';

const BACKDROP_RENDERERS = {
  classic: drawClassicBackdrop,
};

/** Returns the layers that are drawn behind the squares of `layout`. */
export function createBackdrop(layout) {
  return BACKDROP_RENDERERS[layout.boardId](layout, getBoardTheme(layout.boardId));
}
