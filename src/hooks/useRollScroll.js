import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { hasReachedGoal } from '../game/journey';

const HEADER_AND_FOOTER_HEIGHT = 220;
const MIN_READING_HEIGHT = 200;
const READING_SCROLL_DELAY_MS = 900;

/**
 * Scrolls to the top for a roll, and afterwards until the start of the reading is visible. Returns
 * the `scrollRef` for the screen and the `onReadingLayout` for its reading panel.
 */
export default function useRollScroll(journey, { isRolling, landedMove, readingMove }) {
  const scrollRef = useRef(null);
  const readingTopRef = useRef(0);
  const animated = !useReducedMotion();
  const spareHeight = useWindowDimensions().height - HEADER_AND_FOOTER_HEIGHT - MIN_READING_HEIGHT;
  const heightAboveReading = readingMove?.requiresSupportMessage ? 0 : spareHeight;
  const revealedMoveId = !isRolling && !hasReachedGoal(journey) && landedMove?.id;

  useEffect(() => {
    if (isRolling) {
      scrollRef.current?.scrollTo({ y: 0, animated });
    }
  }, [animated, isRolling]);

  useEffect(() => {
    if (!revealedMoveId || readingTopRef.current <= heightAboveReading) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        scrollRef.current?.scrollTo({ y: readingTopRef.current - heightAboveReading, animated }),
      READING_SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [animated, heightAboveReading, revealedMoveId]);

  function onReadingLayout({ nativeEvent }) {
    readingTopRef.current = nativeEvent.layout.y;
  }

  return { scrollRef, onReadingLayout };
}
