import { useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Fades its children in on mount. A fade is also the reduced-motion form of every transition. */
function FadeIn({ durationMs = 350, style, ...props }) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationMs, reduceMotion: ReduceMotion.Never }));
  }, [durationMs, opacity]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

export default FadeIn;
