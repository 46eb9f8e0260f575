import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { spacing } from '../../utils/theme';
import FadeIn from '../common/FadeIn';
import CardFace from './CardFace';

export const FLIP_DURATION_MS = 900;

const PERSPECTIVE = 1000;
const MAX_CARD_WIDTH = 256;

/** A card that turns from its back to its front on mount. */
function FlippingCard({ boardId, squareNumber }) {
  const width = Math.min(useWindowDimensions().height / 2.8, MAX_CARD_WIDTH);
  const angle = useSharedValue(0);
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));
  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.get() < 90 ? 0 : 1,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get() - 180}deg` }],
  }));

  useEffect(() => {
    angle.set(withTiming(180, { duration: FLIP_DURATION_MS }));
  }, [angle]);

  return (
    <FadeIn style={styles.container}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backStyle]}>
        <CardFace boardId={boardId} width={width} />
      </Animated.View>
      <Animated.View style={frontStyle}>
        <CardFace boardId={boardId} squareNumber={squareNumber} width={width} />
      </Animated.View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginVertical: spacing.md },
});

export default FlippingCard;
