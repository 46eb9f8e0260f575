import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSquare } from '../../game/boards';
import useBoard from '../../hooks/useBoard';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';

/** A square's number, original term and name. `trailing` ends the first line. */
function SquareHeading({ boardId, squareNumber, trailing }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(boardId);
  const { term } = getSquare(board, squareNumber);
  return (
    <View>
      <View style={styles.firstLine}>
        <View style={styles.labels}>
          <AppText variant="overline" color={boardTheme.accent}>
            {t('square.number', { number: squareNumber })}
          </AppText>
          {term && (
            <AppText variant="term" color={colors.textSecondary}>
              {term}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      <AppText role="heading" variant="title">
        {boardText.squares[squareNumber].name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

export default SquareHeading;
