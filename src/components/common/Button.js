import { ActivityIndicator, StyleSheet } from 'react-native';
import { applyOpacity, colors, radii, sizes, spacing } from '../../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

const MAX_FONT_SCALE = 1.4;
const CONTENT_COLORS = {
  primary: colors.textOnAccent,
  secondary: colors.text,
  accent: colors.gold,
  muted: colors.textSecondary,
  text: colors.textSecondary,
  danger: colors.danger,
};

/** `leading` is an element that takes the place of `icon`. */
function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  isDimmed = isDisabled,
  style,
  ...props
}) {
  const color = CONTENT_COLORS[variant];
  const leadingElement = icon ? <Icon name={icon} color={color} /> : leading;
  return (
    <AppPressable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], styles[size], isDimmed && styles.dimmed, style]}
      {...props}
    >
      {isLoading ? <ActivityIndicator color={color} /> : leadingElement}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  dimmed: { opacity: 0.45 },
  small: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.playButton },
  primary: { backgroundColor: colors.gold },
  secondary: { borderWidth: 1, borderColor: colors.borderGold },
  accent: { borderWidth: 1, borderColor: colors.borderGold },
  muted: { backgroundColor: colors.input },
  danger: { backgroundColor: applyOpacity(colors.danger, 0.12) },
});

export default Button;
