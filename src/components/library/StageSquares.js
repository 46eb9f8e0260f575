import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getJumpKind } from '../../game/boards';
import useBoard from '../../hooks/useBoard';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionLabel from '../common/SectionLabel';

function StageSquares({ boardId, stageIndex, onSquarePress }) {
  const { t } = useTranslation();
  const { board, boardText } = useBoard(boardId);
  const { firstSquare, lastSquare } = board.stages[stageIndex];

  function renderSquare({ number, jumpTo }) {
    const jumpKind = getJumpKind(number, jumpTo);
    const { name } = boardText.squares[number];
    const jumpText =
      jumpKind &&
      t(`square.${jumpKind}_to`, { number: jumpTo, name: boardText.squares[jumpTo].name });
    return (
      <ListRow
        key={number}
        label={[t('square.number', { number }), name, jumpText].filter(Boolean).join(', ')}
        title={name}
        subtitle={jumpText}
        leading={
          <AppText
            variant="heading"
            color={JUMP_STYLES[jumpKind]?.color ?? colors.textSecondary}
            isCentered
            style={styles.number}
          >
            {number}
          </AppText>
        }
        onPress={() => onSquarePress(number)}
      />
    );
  }

  return (
    <View style={styles.stage}>
      <SectionLabel>{boardText.stages[stageIndex]}</SectionLabel>
      <ListCard>{board.squares.slice(firstSquare - 1, lastSquare).map(renderSquare)}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.md },
  number: { minWidth: 32 },
});

export default StageSquares;
