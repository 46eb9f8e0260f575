import { memo } from 'react';
import Svg from 'react-native-svg';
import { getBoardLayout } from '../../game/layouts';
import { joinPaths } from '../../game/layouts/paths';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { getBoardTheme } from '../../utils/boardThemes';
import { colors } from '../../utils/theme';
import Drawing from './Drawing';
import { fillGradient, fillPath, strokePath } from './layers';

// At 40 points, tiles need wider gaps and separate markers need a larger area.
const TILE_SCALE = 0.78;
const MARKER_SCALE = 1.05;
const MARGIN = 4;

const layerCache = new Map();

function getThumbnailLayers(layout) {
  if (!layerCache.has(layout)) {
    const { accent } = getBoardTheme(layout.boardId);
    const scale = layout.isTiled ? TILE_SCALE : MARKER_SCALE;
    const squaresPath = joinPaths(layout.squares, (square) => createSquarePath(square, scale));
    layerCache.set(layout, [
      strokePath(layout.silhouettePath, accent, 0.6, 4),
      fillPath(squaresPath, colors.card),
      fillGradient(squaresPath, [accent, 1], [accent, 0.5]),
      fillPath(createSquarePath(layout.goal, scale * 1.1), colors.text),
    ]);
  }
  return layerCache.get(layout);
}

/** The silhouette of `board`, centered in a square of `size` points. */
function BoardThumbnail({ board, size }) {
  const layout = getBoardLayout(board);
  const viewBox = [-MARGIN, -MARGIN, layout.width + 2 * MARGIN, layout.height + 2 * MARGIN];
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox.join(' ')}>
      <Drawing layers={getThumbnailLayers(layout)} />
    </Svg>
  );
}

export default memo(BoardThumbnail);
