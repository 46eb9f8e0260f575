import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMoveJumpKind } from '../../game/journeyStatistics';
import useBoard from '../../hooks/useBoard';
import useHasElapsed from '../../hooks/useHasElapsed';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors, radii, shadows, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import FadeIn from '../common/FadeIn';
import IconTile from '../common/IconTile';

const VISIBLE_DURATION_MS = 4000;

/** Names an arrow or a snake for a few seconds, at the edge away from its target. */
function JumpBanner({ boardId, move }) {
  const { t } = useTranslation();
  const { board, boardText } = useBoard(boardId);
  const { squares } = boardText;
  const hasExpired = useHasElapsed(VISIBLE_DURATION_MS);
  const edgeStyle = move.jumpedTo > board.squareCount / 2 ? styles.bottom : styles.top;
  const jumpKind = getMoveJumpKind(move);
  const { icon, color } = JUMP_STYLES[jumpKind];

  if (hasExpired) {
    return null;
  }
  return (
    <FadeIn role="status" style={[styles.banner, edgeStyle, { borderColor: color }]}>
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="overline" color={color}>
          {t(`play.${jumpKind}_banner`, { from: move.landed, to: move.jumpedTo })}
        </AppText>
        <AppText variant="label">
          {t('play.jump_names', {
            from: squares[move.landed].name,
            to: squares[move.jumpedTo].name,
          })}
        </AppText>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    maxWidth: '94%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  bottom: { bottom: -spacing.xl },
  top: { top: 0 },
  texts: { flexShrink: 1 },
});

export default JumpBanner;
