import { Path } from 'react-native-svg';
import { createSquarePath } from '../../game/layouts/squareShapes';

function BoardSquare({ square, fill, border }) {
  return (
    <Path
      d={createSquarePath(square)}
      fill={fill}
      stroke={border}
      strokeWidth={square.isGoal ? 1.5 : 0.9}
    />
  );
}

export default BoardSquare;
