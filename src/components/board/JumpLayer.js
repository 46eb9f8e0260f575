import { memo } from 'react';
import BoardCanvas from './BoardCanvas';
import Drawing from './Drawing';
import { drawInactiveJumps } from './jumpDrawings';

function JumpLayer({ layout, jumps }) {
  return (
    <BoardCanvas layout={layout} testID="board-jumps">
      <Drawing layers={drawInactiveJumps(jumps)} />
    </BoardCanvas>
  );
}

export default memo(JumpLayer);
