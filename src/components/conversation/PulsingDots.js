import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../utils/theme';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 500;

function PulsingDot({ color, delayMs }) {
  const opacity = useSharedValue(0.35);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true)),
    );
  }, [delayMs, opacity]);

  return <Animated.View style={[styles.dot, { backgroundColor: color }, style]} />;
}

function PulsingDots({ color }) {
  return (
    <View aria-hidden style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} color={color} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 22, flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});

export default PulsingDots;
