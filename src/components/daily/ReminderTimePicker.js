import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { formatDate, parseTimeOfDay } from '../../utils/formatDate';
import { spacing } from '../../utils/theme';
import Chip from '../common/Chip';

const SUGGESTED_TIMES = ['07:00', '08:00', '12:30', '19:00', '21:30'];

/** Suggested times, and the system's picker for any other. Times are 'HH:mm'. */
function ReminderTimePicker({ time, onChange }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const times = [...new Set([...SUGGESTED_TIMES, time])];

  function handlePickerChange(event, date) {
    // The picker is a dialog on Android, which reports once, and an inline wheel on iOS.
    setIsPickerOpen(Platform.OS === 'ios');
    onChange(lightFormat(date, 'HH:mm'));
  }

  return (
    <>
      <View style={styles.chips}>
        {times.map((option) => (
          <Chip
            key={option}
            label={formatDate(parseTimeOfDay(option), 'time', language.code)}
            isSelected={option === time}
            onPress={() => onChange(option)}
          />
        ))}
        <Chip
          icon="time-outline"
          label={t('reminder.other_time')}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant="dark"
          locale={language.speechTag}
          value={parseTimeOfDay(time)}
          onValueChange={handlePickerChange}
          onDismiss={() => setIsPickerOpen(false)}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  picker: { alignSelf: 'center' },
});

export default ReminderTimePicker;
