import { memo } from 'react';
import BoardCanvas from './BoardCanvas';
import Drawing from './Drawing';
import { drawInactiveJump } from './jumpDrawings';

// Arrows are thinner than snakes, so they are drawn last.
const DRAW_ORDER = ['snake', 'arrow'];

function JumpLayer({ layout, jumps }) {
  const orderedJumps = DRAW_ORDER.flatMap((type) => jumps.filter((jump) => jump.type === type));
  return (
    <BoardCanvas layout={layout}>
      <Drawing layers={orderedJumps.flatMap(drawInactiveJump)} />
    </BoardCanvas>
  );
}

export default memo(JumpLayer);
