import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from './AppText';

function SectionLabel({ style, children }) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color={colors.textSecondary}
      style={[styles.label, style]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
});

export default SectionLabel;
