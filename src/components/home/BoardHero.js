import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useBoard from '../../hooks/useBoard';
import useContentWidth from '../../hooks/useContentWidth';
import { colors, radii, spacing } from '../../utils/theme';
import BoardEmblem from '../board/BoardEmblem';
import AppText from '../common/AppText';

const MIN_ONE_LINE_WIDTH = 320;

/** The card of the current board. `children` are its buttons. */
function BoardHero({ boardId, children }) {
  const { t } = useTranslation();
  const { board, boardText, boardTheme } = useBoard(boardId);
  const contentWidth = useContentWidth();
  const emblemSize = Math.min(contentWidth * 0.53, 190);
  const facts = [boardText.tradition, t('boards.square_count', { count: board.squareCount })];
  return (
    <LinearGradient
      colors={[boardTheme.cardTint, colors.card]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.emblem}>
        <BoardEmblem boardId={boardId} size={emblemSize} opacity={0.45} />
      </View>
      <View style={styles.texts}>
        <AppText variant="overline" color={boardTheme.accent}>
          {t('home.your_board')}
        </AppText>
        <AppText role="heading" variant="display">
          {boardText.title}
        </AppText>
        <AppText
          variant="note"
          color={colors.textSecondary}
          style={{ maxWidth: contentWidth - emblemSize + spacing.md }}
        >
          {facts.join(contentWidth < MIN_ONE_LINE_WIDTH ? '\n' : ' · ')}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 236,
    justifyContent: 'space-between',
    gap: spacing.xl,
    padding: 18,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderGold,
    overflow: 'hidden',
  },
  emblem: { position: 'absolute', top: -34, end: -28 },
  texts: { maxWidth: 230, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});

export default BoardHero;
