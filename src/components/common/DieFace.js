import { memo } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { colors } from '../../utils/theme';

// Cells of a 3 × 3 grid, numbered row by row from 0.
const PIP_CELLS = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};
const CELL_CENTERS = [27, 50, 73];

function DieFace({ value, size, faceColor = colors.text, pipColor = colors.textOnAccent }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={faceColor} />
      {PIP_CELLS[value].map((cell) => (
        <Circle
          key={cell}
          cx={CELL_CENTERS[cell % 3]}
          cy={CELL_CENTERS[Math.floor(cell / 3)]}
          r={8}
          fill={pipColor}
        />
      ))}
    </Svg>
  );
}

export default memo(DieFace);
