import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../utils/theme';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

function TextLink({ label, icon, color = colors.gold, style, ...props }) {
  return (
    <AppPressable label={label} style={[styles.link, style]} {...props}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});

export default TextLink;
