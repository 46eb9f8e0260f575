import { memo } from 'react';
import { createSquarePath } from '../../game/layouts/squareShapes';
import { colors } from '../../utils/theme';
import { createBackdrop } from './backdrops';
import BoardCanvas from './BoardCanvas';
import BoardSquare from './BoardSquare';
import Drawing from './Drawing';
import { createGlow, strokePath } from './layers';

function SquareLayer({ layout, squareColors }) {
  const goalLayers = [
    createGlow(layout.goal, Math.min(40, layout.goal.y), colors.gold, 0.4),
    strokePath(createSquarePath(layout.goal, 0.82), colors.gold, 0.6, 0.6),
  ];
  return (
    <BoardCanvas layout={layout}>
      <Drawing layers={createBackdrop(layout)} />
      {layout.squares.map((square, index) => (
        <BoardSquare
          key={square.number}
          square={square}
          fill={squareColors[index].fill}
          border={squareColors[index].border}
        />
      ))}
      <Drawing layers={goalLayers} />
    </BoardCanvas>
  );
}

export default memo(SquareLayer);
