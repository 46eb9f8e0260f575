import Ionicons from '@react-native-vector-icons/ionicons';
import { StyleSheet } from 'react-native';
import useLanguage from '../../hooks/useLanguage';
import { colors } from '../../utils/theme';

const DIRECTIONAL_ICONS = [
  'arrow-undo-outline',
  'chevron-back',
  'chevron-forward',
  'list-outline',
  'log-out-outline',
];

function Icon({ name, size = 20, color = colors.text }) {
  const { direction } = useLanguage();
  const isMirrored = direction === 'rtl' && DIRECTIONAL_ICONS.includes(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

export default Icon;
