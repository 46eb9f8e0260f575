import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../utils/theme';

/** A horizontally scrolling row that extends through the screen's padding. */
function ChipRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default ChipRow;
