import { memo } from 'react';
import Svg from 'react-native-svg';
import { getBoardLayout } from '../../game/layouts';
import { joinPaths } from '../../game/layouts/paths';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { getBoardTheme } from '../../utils/boardThemes';
import { colors } from '../../utils/theme';
import Drawing from './Drawing';
import { fillGradient, fillPath, strokePath } from './layers';

// Squares are reduced so that the gaps between them remain visible at 40 points.
const SQUARE_SCALE = 0.76;
const MARGIN = 4;

const layerCache = new Map();

function getThumbnailLayers(layout) {
  if (!layerCache.has(layout)) {
    const { accent } = getBoardTheme(layout.boardId);
    const squaresPath = joinPaths(layout.squares, (square) =>
      createSquarePath(square, SQUARE_SCALE),
    );
    layerCache.set(layout, [
      strokePath(layout.silhouettePath, accent, 0.55, 3.5),
      fillPath(squaresPath, colors.card),
      fillGradient(squaresPath, [accent, 1], [accent, 0.5]),
      fillPath(createSquarePath(layout.goal, 0.9), colors.text),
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
