import Svg, { Circle, Line, Path } from 'react-native-svg';
import { getPositionAfterMove } from '../../game/applyRoll';
import { getBoard } from '../../game/boards';
import { getMoveJumpKind } from '../../game/journeyStatistics';
import { colors } from '../../utils/theme';

const HEIGHT = 108;
const INSET = 8;
const MAX_DOTTED_MOVE_COUNT = 40;
const SEGMENT_STYLES = [
  { jumpKind: null, color: colors.textMuted },
  { jumpKind: 'arrow', color: colors.gold },
  { jumpKind: 'snake', color: colors.snake },
];

/** Plots the position after each move. The dashed line is the goal. */
function PathChart({ journey, width }) {
  const { squareCount, goalSquare } = getBoard(journey.boardId);
  const { moves } = journey;
  const getY = (position) => HEIGHT - INSET - (position / squareCount) * (HEIGHT - 2 * INSET);
  const points = [0, ...moves.map(getPositionAfterMove)].map((position, index) => ({
    x: INSET + (index / moves.length) * (width - 2 * INSET),
    y: getY(position),
  }));
  const coordinates = points.map(({ x, y }) => `${x},${y}`);

  function createSegmentPath(jumpKind) {
    return moves
      .map((move, index) =>
        getMoveJumpKind(move) === jumpKind
          ? `M${coordinates[index]}L${coordinates[index + 1]}`
          : '',
      )
      .join('');
  }

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Line
        x1={INSET}
        x2={width - INSET}
        y1={getY(goalSquare)}
        y2={getY(goalSquare)}
        stroke={colors.borderGold}
        strokeDasharray="2 5"
      />
      <Path d={`M${coordinates.join('L')}V${getY(0)}Z`} fill={colors.violet} fillOpacity={0.06} />
      {SEGMENT_STYLES.map(({ jumpKind, color }) => (
        <Path
          key={color}
          d={createSegmentPath(jumpKind)}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      {moves.length <= MAX_DOTTED_MOVE_COUNT &&
        points.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={2.2} fill={colors.text} />)}
      <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={5} fill={colors.gold} />
    </Svg>
  );
}

export default PathChart;
