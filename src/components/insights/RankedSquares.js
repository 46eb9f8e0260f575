import { useTranslation } from 'react-i18next';
import { getJumpKind, getSquare } from '../../game/boards';
import useBoard from '../../hooks/useBoard';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors } from '../../utils/theme';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionLabel from '../common/SectionLabel';

const MAX_ROW_COUNT = 6;
const VISIT_STYLE = { icon: 'repeat', color: colors.violet };

/** The most frequent of `tallies` ({ squareNumber, count, journeyCount }). */
function RankedSquares({ boardId, title, tallies, showsJumps = false, onSquarePress }) {
  const { t } = useTranslation();
  const { board, boardText } = useBoard(boardId);

  function renderTally({ squareNumber, count, journeyCount }) {
    const { jumpTo } = getSquare(board, squareNumber);
    const jumpKind = showsJumps && getJumpKind(squareNumber, jumpTo);
    const style = JUMP_STYLES[jumpKind] ?? VISIT_STYLE;
    const location = jumpKind
      ? t(`play.${jumpKind}_banner`, { from: squareNumber, to: jumpTo })
      : t('square.number', { number: squareNumber });
    const { name } = boardText.squares[squareNumber];
    const subtitle = `${location} · ${t('insights.in_journeys', { count: journeyCount })}`;
    const frequency = t('insights.times', { count });
    return (
      <ListRow
        key={squareNumber}
        label={`${name}, ${subtitle}, ${frequency}`}
        title={name}
        subtitle={subtitle}
        leading={<IconTile {...style} />}
        trailing={<Badge label={frequency} color={style.color} />}
        onPress={() => onSquarePress(squareNumber)}
      />
    );
  }

  if (tallies.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>{tallies.slice(0, MAX_ROW_COUNT).map(renderTally)}</ListCard>
    </>
  );
}

export default RankedSquares;
