import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useHasElapsed from '../../hooks/useHasElapsed';
import useServices from '../../hooks/useServices';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import BoardEmblem from '../board/BoardEmblem';
import AppText from '../common/AppText';
import FadeIn from '../common/FadeIn';

const ANIMATION_DURATION_MS = 1800;
const BRIEF_DURATION_MS = 5000;

/** Covers the board with its emblem at the goal; with `isBrief`, only for a few seconds. */
function GoalOverlay({ journey, emblemSize, isBrief }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const hasElapsed = useHasElapsed(BRIEF_DURATION_MS);
  const progress = useSharedValue(0);
  const emblemStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.4 + 0.6 * progress.get() },
      { rotate: `${(progress.get() - 1) * 45}deg` },
    ],
  }));

  useEffect(() => {
    haptics.playSuccess();
    progress.set(
      withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [haptics, progress]);

  if (isBrief && hasElapsed) {
    return null;
  }
  return (
    <FadeIn
      durationMs={ANIMATION_DURATION_MS / 2}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Animated.View style={[styles.emblem, emblemStyle]}>
        <BoardEmblem boardId={journey.boardId} size={emblemSize} color={colors.gold} />
      </Animated.View>
      <AppText role="heading" variant="title" isCentered>
        {t('play.goal_title')}
      </AppText>
      <AppText variant="note" maxFontSizeMultiplier={1.3} color={colors.textSecondary} isCentered>
        {t('play.goal_rolls', { count: journey.moves.length })}
      </AppText>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.borderGold,
    backgroundColor: applyOpacity(colors.background, 0.9),
  },
  emblem: { marginBottom: spacing.md },
});

export default GoalOverlay;
