import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getBoardTheme } from '../../utils/boardThemes';
import { createEmblemPath } from './emblems';

const VIEW_BOX_SIZE = 100;

/** `hasOpenCenter` leaves the middle 45% of the classic lotus empty; other boards ignore it. */
function BoardEmblem({ boardId, size, color, opacity = 1, hasOpenCenter = false }) {
  const strokeWidthPoints = 0.6 + size / 400;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Path
        d={createEmblemPath(boardId, hasOpenCenter)}
        fill="none"
        stroke={color ?? getBoardTheme(boardId).accent}
        strokeOpacity={opacity}
        strokeWidth={(strokeWidthPoints * VIEW_BOX_SIZE) / size}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export default memo(BoardEmblem);
