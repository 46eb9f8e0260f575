import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { getSquare } from '../../game/boards';
import useBoard from '../../hooks/useBoard';
import { applyOpacity, colors, radii, shadows, spacing } from '../../utils/theme';
import BoardEmblem from '../board/BoardEmblem';
import AppText from '../common/AppText';

const HEIGHT_RATIO = 1.5;
const WIDE_CARD_WIDTH = 240;

/** A card in the board's style: the back, or with `squareNumber` the front. */
function CardFace({ boardId, squareNumber, width }) {
  const { board, boardText, boardTheme } = useBoard(boardId);
  const { accent, cardTint } = boardTheme;
  const emblem = <BoardEmblem boardId={boardId} size={width * 0.66} />;
  const term = squareNumber && getSquare(board, squareNumber).term;
  return (
    <LinearGradient
      colors={[cardTint, colors.card]}
      style={[styles.card, { width, minHeight: width * HEIGHT_RATIO, borderColor: accent }]}
    >
      <View style={[styles.frame, { borderColor: applyOpacity(accent, 0.35) }]}>
        {squareNumber ? (
          <>
            <View>
              <AppText variant="overline" color={accent} isCentered maxFontSizeMultiplier={1.2}>
                {boardText.title}
              </AppText>
              <AppText variant="title" isCentered>
                {squareNumber}
              </AppText>
            </View>
            {emblem}
            <View>
              <AppText
                role="heading"
                variant={width < WIDE_CARD_WIDTH ? 'headingSmall' : 'title'}
                isCentered
                maxFontSizeMultiplier={1}
              >
                {boardText.squares[squareNumber].name}
              </AppText>
              {term && (
                <AppText variant="term" color={colors.textSecondary} isCentered>
                  {term}
                </AppText>
              )}
            </View>
          </>
        ) : (
          emblem
        )}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, borderRadius: 20, borderWidth: 1, boxShadow: shadows.goldGlow },
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.small,
    borderWidth: 1,
  },
});

export default CardFace;
