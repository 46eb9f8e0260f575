import { StyleSheet, View } from 'react-native';
import useIsNarrow from '../../hooks/useIsNarrow';
import { spacing } from '../../utils/theme';
import Button from './Button';

/** A secondary button with the `Button` props in `secondary`, beside the main one in `children`. */
function ButtonBar({ secondary: { icon, ...secondaryProps }, children }) {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.bar}>
      <Button
        variant="secondary"
        icon={!isNarrow && icon}
        style={styles.secondary}
        {...secondaryProps}
      />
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
