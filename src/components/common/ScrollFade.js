import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { applyOpacity, spacing } from '../../utils/theme';

/** Fades the bottom edge of a sibling scroll view into `color`. */
function ScrollFade({ color }) {
  return <LinearGradient colors={[applyOpacity(color, 0), color]} style={styles.fade} />;
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});

export default ScrollFade;
