import { memo } from 'react';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { colors } from '../../utils/theme';
import { createBackdrop } from './backdrops';
import BoardCanvas from './BoardCanvas';
import BoardSquare from './BoardSquare';
import Drawing from './Drawing';
import { createGlow, strokePath } from './layers';

function SquareLayer({ layout, squareColors }) {
  const { goal } = layout;
  const glow = createGlow(goal, Math.min(40, goal.x, goal.y), colors.gold, 0.7);
  const innerBorder = strokePath(createSquarePath(goal, 0.84), colors.gold, 0.6, 0.6);
  return (
    <BoardCanvas layout={layout}>
      <Drawing layers={[...createBackdrop(layout), glow]} />
      {layout.squares.map((square, index) => (
        <BoardSquare
          key={square.number}
          square={square}
          fill={squareColors[index].fill}
          border={squareColors[index].border}
        />
      ))}
      {!goal.isConcave && <Drawing layers={[innerBorder]} />}
    </BoardCanvas>
  );
}

export default memo(SquareLayer);
