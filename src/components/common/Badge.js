import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, spacing } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

function Badge({ label, icon, color, style }) {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.12) }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});

export default Badge;
