import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import PulsingDots from './PulsingDots';

const PHASE_COLORS = { listening: colors.danger, speaking: colors.violet };

/** Says that the microphone is open, that the guide is speaking, or why there is no microphone. */
function VoiceStatus({ voice: { phase, availability } }) {
  const { t } = useTranslation();
  const color = PHASE_COLORS[phase];
  const isUnavailable = availability === 'denied' || availability === 'unsupported';
  useAnnouncement(isUnavailable && t(`voice.${availability}`));
  if (!color && !isUnavailable) {
    return null;
  }
  return (
    <View role="status" style={styles.status}>
      {color && <PulsingDots color={color} />}
      <AppText
        variant="caption"
        color={color ?? colors.textMuted}
        maxFontSizeMultiplier={1.4}
        style={styles.text}
      >
        {t(`voice.${color ? phase : availability}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  text: { flex: 1 },
});

export default VoiceStatus;
