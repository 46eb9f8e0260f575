import { memo } from 'react';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { colors } from '../../utils/theme';
import BoardCanvas from './BoardCanvas';
import Drawing from './Drawing';
import { drawActiveJump } from './jumpDrawings';
import { fillPath } from './layers';

function HighlightLayer({ layout, jump, pressedSquare }) {
  if (!jump && !pressedSquare) {
    return null;
  }
  return (
    <BoardCanvas
      layout={layout}
      testID={jump ? `active-${jump.kind}-${jump.source.number}` : undefined}
    >
      {pressedSquare && (
        <Drawing layers={[fillPath(createSquarePath(pressedSquare), colors.text, 0.22)]} />
      )}
      {jump && <Drawing layers={drawActiveJump(jump)} />}
    </BoardCanvas>
  );
}

export default memo(HighlightLayer);
