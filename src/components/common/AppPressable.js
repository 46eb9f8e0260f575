import { Pressable, StyleSheet } from 'react-native';
import useServices from '../../hooks/useServices';

/** The base of every control: it has a role and a label, dims when pressed and gives a haptic. */
function AppPressable({ label, role = 'button', onPress, isDisabled = false, style, ...props }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});

export default AppPressable;
