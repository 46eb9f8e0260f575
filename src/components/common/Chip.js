import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** With `isSelected` given it is one option of a group; without it, a small button. */
function Chip({ label, icon, color = colors.text, isSelected, ...props }) {
  const contentColor = isSelected ? colors.textOnAccent : color;
  return (
    <AppPressable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, props.isDisabled && styles.disabled]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} color={contentColor} />}
      <AppText variant="chip" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.gold, borderColor: colors.gold },
  disabled: { opacity: 0.45 },
});

export default Chip;
