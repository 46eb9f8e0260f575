import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import FadeIn from '../common/FadeIn';
import TextLink from '../common/TextLink';

const SKELETON_LINE_WIDTHS = ['100%', '92%', '60%'];

function PersonalReading({ text, isLoading, onRetry }) {
  const { t } = useTranslation();
  if (!text && !isLoading) {
    return (
      <Banner icon="cloud-offline-outline" message={t('reading.unavailable')}>
        <TextLink label={t('common.retry')} onPress={onRetry} />
      </Banner>
    );
  }
  return (
    <View style={styles.section}>
      <AppText variant="overline" color={colors.textSecondary}>
        {t('reading.for_your_question')}
      </AppText>
      {text ? (
        <FadeIn>
          <AppText variant="reading">{text}</AppText>
        </FadeIn>
      ) : (
        <View accessible role="progressbar" aria-label={t('reading.loading')}>
          {SKELETON_LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.skeletonLine, { width }]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  skeletonLine: {
    height: 12,
    marginVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});

export default PersonalReading;
