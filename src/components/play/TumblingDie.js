import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { DIE_TUMBLE_DURATION_MS } from '../../hooks/useRollSequence';
import DieFace from '../common/DieFace';

const FACE_SEQUENCE = [2, 6, 3, 5, 1, 4];

function SequenceFace({ index, progress, ...faceProps }) {
  const style = useAnimatedStyle(() => ({
    opacity: progress.get() * FACE_SEQUENCE.length >= index ? 1 : 0,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <DieFace value={FACE_SEQUENCE[index]} {...faceProps} />
    </Animated.View>
  );
}

/** A die that jumps, spins and changes faces once, starting on mount. */
function TumblingDie({ size, ...faceProps }) {
  const progress = useSharedValue(0);
  const style = useAnimatedStyle(() => {
    const height = Math.sin(progress.get() * Math.PI);
    return {
      transform: [
        { translateY: -14 * height },
        { scale: 1 + 0.3 * height },
        { rotate: `${progress.get() * 720}deg` },
      ],
    };
  });

  useEffect(() => {
    const easing = Easing.out(Easing.quad);
    progress.set(withTiming(1, { duration: DIE_TUMBLE_DURATION_MS, easing }));
  }, [progress]);

  return (
    <Animated.View style={[{ width: size, height: size }, style]}>
      {FACE_SEQUENCE.map((value, index) => (
        <SequenceFace key={value} index={index} progress={progress} size={size} {...faceProps} />
      ))}
    </Animated.View>
  );
}

export default TumblingDie;
