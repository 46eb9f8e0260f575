import { memo } from 'react';
import { G } from 'react-native-svg';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { colors } from '../../utils/theme';
import BoardCanvas from './BoardCanvas';
import Drawing from './Drawing';
import { drawActiveJump } from './jumpDrawings';
import { fillPath } from './layers';

function HighlightLayer({ layout, jump, pressedSquare }) {
  if (!jump && !pressedSquare) return null;
  return (
    <BoardCanvas layout={layout}>
      {pressedSquare && (
        <Drawing layers={[fillPath(createSquarePath(pressedSquare), colors.text, 0.22)]} />
      )}
      {jump && (
        <G testID={`active-${jump.type}-${jump.source.number}`}>
          <Drawing layers={drawActiveJump(jump)} />
        </G>
      )}
    </BoardCanvas>
  );
}

export default memo(HighlightLayer);
