import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listWeekDates } from '../../game/streak';
import { formatDate } from '../../utils/formatDate';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

function WeekDay({ date, isRecorded, isToday }) {
  const { t, i18n } = useTranslation();
  const fullDate = formatDate(parseISO(date), 'weekdayDate', i18n.language);
  const label = `${fullDate}, ${t(isRecorded ? 'daily.day_done' : 'daily.day_not_done')}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <AppText variant="caption" color={isToday ? colors.text : colors.textSecondary}>
        {formatDate(parseISO(date), 'weekdayInitial', i18n.language)}
      </AppText>
      <View
        style={[
          styles.circle,
          isRecorded && styles.recorded,
          isToday && styles.today,
          isToday && isRecorded && styles.recordedToday,
        ]}
      >
        {isRecorded && (
          <Icon name="checkmark" size={17} color={isToday ? colors.textOnAccent : colors.streak} />
        )}
      </View>
    </View>
  );
}

function WeekStrip({ dates, today }) {
  return (
    <View style={styles.strip}>
      {listWeekDates(today).map((date) => (
        <WeekDay
          key={date}
          date={date}
          isRecorded={dates.includes(date)}
          isToday={date === today}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-around', marginBottom: spacing.xs },
  day: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  recorded: { borderWidth: 0, backgroundColor: applyOpacity(colors.streak, 0.18) },
  today: { borderColor: colors.streak },
  recordedToday: { backgroundColor: colors.streak },
});

export default WeekStrip;
