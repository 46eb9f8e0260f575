import { getBoardTheme } from '../../../utils/boardThemes';
import drawChristianBackdrop from './christian';
import drawClassicBackdrop from './classic';
import drawEriksonBackdrop from './erikson';
import drawJainBackdrop from './jain';
import drawJungianBackdrop from './jungian';
import drawMaslowBackdrop from './maslow';
import drawMokshaBackdrop from './moksha';
import drawPartsBackdrop from './parts';
import drawQuantumBackdrop from './quantum';
import drawSufiBackdrop from './sufi';
import drawTaoistBackdrop from './taoist';
import drawTibetanBackdrop from './tibetan';
import drawTreeOfLifeBackdrop from './treeOfLife';

const BACKDROP_RENDERERS = {
  christian: drawChristianBackdrop,
  classic: drawClassicBackdrop,
  erikson: drawEriksonBackdrop,
  jain: drawJainBackdrop,
  jungian: drawJungianBackdrop,
  maslow: drawMaslowBackdrop,
  moksha: drawMokshaBackdrop,
  parts: drawPartsBackdrop,
  quantum: drawQuantumBackdrop,
  sufi: drawSufiBackdrop,
  taoist: drawTaoistBackdrop,
  tibetan: drawTibetanBackdrop,
  tree_of_life: drawTreeOfLifeBackdrop,
};

/** Returns the layers that are drawn behind the squares of `layout`. */
export function createBackdrop(layout) {
  return BACKDROP_RENDERERS[layout.boardId](layout, getBoardTheme(layout.boardId));
}
