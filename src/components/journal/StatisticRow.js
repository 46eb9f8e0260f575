import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from '../common/AppText';

/** `statistics` is a list of `{ value, label, color? }`. */
function StatisticRow({ statistics }) {
  return (
    <View style={styles.row}>
      {statistics.map(({ value, label, color }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.statistic}>
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: { flexGrow: 1, alignItems: 'center' },
});

export default StatisticRow;
