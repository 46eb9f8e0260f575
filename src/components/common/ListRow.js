import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** A pressable row. `leading` replaces the icon and `trailing` replaces the chevron. */
function ListRow({
  title,
  subtitle,
  icon,
  iconColor = colors.textSecondary,
  titleColor,
  isCompact = false,
  leading = icon && <Icon name={icon} size={22} color={iconColor} />,
  trailing = <Icon name="chevron-forward" size={18} color={colors.textMuted} />,
  ...props
}) {
  return (
    <AppPressable
      label={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, isCompact && styles.compact]}
      {...props}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" maxFontSizeMultiplier={1.6} color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" maxFontSizeMultiplier={1.6} color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  texts: { flex: 1 },
});

export default ListRow;
