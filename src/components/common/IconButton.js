import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../utils/theme';
import AppPressable from './AppPressable';
import Icon from './Icon';

function IconButton({ icon, color = colors.text, isDisabled, style, ...props }) {
  return (
    <AppPressable
      isDisabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={21} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.translucentSurface,
  },
  disabled: { opacity: 0.4 },
});

export default IconButton;
