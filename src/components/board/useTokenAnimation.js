import { useLayoutEffect, useRef } from 'react';
import {
  Easing,
  Extrapolation,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  createKeyframe,
  createTimeline,
  createTokenKeyframes,
} from '../../game/layouts/tokenKeyframes';

const REPOSITION_DURATION_MS = 220;

function readTimeline(timeline, property, elapsedMs) {
  'worklet';
  return interpolate(elapsedMs, timeline.timesMs, timeline[property], Extrapolation.CLAMP);
}

function isSamePlacement(first, second) {
  return first?.x === second?.x && first?.y === second?.y;
}

/**
 * Returns the animated styles of a token that is laid out at the center of the board.
 * Keyframes are computed once per change; each frame only interpolates them on the UI thread.
 */
export default function useTokenAnimation({ layout, jumps, token, placement, pointsPerUnit }) {
  const { position, move } = token;
  const isMotionReduced = useReducedMotion();
  const initialKeyframes = [createKeyframe(placement, 0), createKeyframe(placement, 1)];
  const keyframesRef = useRef(initialKeyframes);
  const stateRef = useRef({ position, placement, move });
  const timeline = useSharedValue(createTimeline(initialKeyframes));
  const elapsedMs = useSharedValue(0);

  useLayoutEffect(() => {
    function playKeyframes(keyframes, startMs) {
      const nextTimeline = createTimeline(keyframes);
      keyframesRef.current = keyframes;
      elapsedMs.set(startMs);
      timeline.set(nextTimeline);
      elapsedMs.set(
        withTiming(nextTimeline.durationMs, {
          duration: nextTimeline.durationMs - startMs,
          easing: Easing.linear,
          // With reduced motion the keyframes are already a cross-fade, which must still play.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }

    const previous = stateRef.current;
    const next = { position, placement, move };
    stateRef.current = next;
    const keyframes = createTokenKeyframes({ layout, jumps, previous, next, isMotionReduced });
    if (keyframes) {
      playKeyframes(keyframes, 0);
    } else if (!isSamePlacement(previous.placement, placement)) {
      // Another token entered or left this square. Appending lets a running move finish first.
      const keyframe = createKeyframe(placement, isMotionReduced ? 1 : REPOSITION_DURATION_MS);
      playKeyframes([...keyframesRef.current, keyframe], elapsedMs.get());
    }
  }, [layout, jumps, position, placement, move, isMotionReduced, timeline, elapsedMs]);

  const [centerX, centerY] = [layout.width / 2, layout.height / 2];
  const tokenStyle = useAnimatedStyle(() => {
    const [frames, timeMs] = [timeline.get(), elapsedMs.get()];
    return {
      opacity: readTimeline(frames, 'opacity', timeMs),
      transform: [
        { translateX: (readTimeline(frames, 'x', timeMs) - centerX) * pointsPerUnit },
        { translateY: (readTimeline(frames, 'y', timeMs) - centerY) * pointsPerUnit },
        { scale: readTimeline(frames, 'scale', timeMs) },
      ],
    };
  });
  const numberStyle = useAnimatedStyle(() => ({
    opacity: readTimeline(timeline.get(), 'numberOpacity', elapsedMs.get()),
  }));
  return { tokenStyle, numberStyle };
}
