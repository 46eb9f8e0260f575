import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, sizes, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Banner from '../common/Banner';
import LotusFrame from '../common/LotusFrame';
import WeekStrip from './WeekStrip';

/** `status` is the result of `useDailyStatus`. */
function StreakSummary({ status: { streak, dates, today, hasStreakRestarted, isStreakVisible } }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isShortScreen = height < sizes.shortScreenHeight;
  const size = isShortScreen ? 72 : Math.min(height * 0.21, 200);
  if (!isStreakVisible) {
    return null;
  }
  return (
    <>
      <View style={isShortScreen ? styles.row : styles.column}>
        <LotusFrame size={size} color={colors.streak}>
          <AppText
            variant="term"
            allowFontScaling={false}
            style={{ fontSize: size / (streak < 100 ? 3.2 : 4.6), lineHeight: size / 2.6 }}
          >
            {streak}
          </AppText>
        </LotusFrame>
        <AppText variant="note" color={colors.textSecondary} isCentered style={styles.unit}>
          {t('daily.days_in_a_row', { count: streak })}
        </AppText>
      </View>
      <WeekStrip dates={dates} today={today} />
      {hasStreakRestarted && (
        <Banner icon="leaf-outline" color={colors.success} message={t('daily.streak_restarted')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  unit: { flexShrink: 1 },
});

export default StreakSummary;
