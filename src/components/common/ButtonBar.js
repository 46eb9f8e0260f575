import { StyleSheet, View } from 'react-native';
import { spacing } from '../../utils/theme';

/** A `secondary` button at its own width, beside the main button in `children`. */
function ButtonBar({ secondary, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.secondary}>{secondary}</View>
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  secondary: { maxWidth: '50%' },
  main: { flex: 1 },
});

export default ButtonBar;
