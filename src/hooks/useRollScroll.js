import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { getBoard } from '../game/boards';
import { hasReachedGoal } from '../game/journey';
import { getBoardAspectRatio } from '../game/layouts';
import useContentWidth from './useContentWidth';

const HEADER_AND_FOOTER_HEIGHT = 190;
const MIN_READING_HEIGHT = 200;
const READING_SCROLL_DELAY_MS = 900;

/**
 * Returns the ref for a screen that scrolls a board above a reading. A roll scrolls to the board;
 * afterwards a short screen scrolls until the start of the reading is visible.
 */
export default function useRollScroll(journey, { isRolling, landedMove }) {
  const scrollRef = useRef(null);
  const animated = !useReducedMotion();
  const boardHeight = useContentWidth() / getBoardAspectRatio(getBoard(journey.boardId));
  const viewportHeight = useWindowDimensions().height - HEADER_AND_FOOTER_HEIGHT;
  const readingOffset = hasReachedGoal(journey)
    ? 0
    : boardHeight + MIN_READING_HEIGHT - viewportHeight;
  const landedMoveId = landedMove?.id;

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated });
    if (isRolling || !landedMoveId || readingOffset <= 0) {
      return undefined;
    }
    const timer = setTimeout(
      () => scrollRef.current?.scrollTo({ y: readingOffset, animated }),
      READING_SCROLL_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [animated, isRolling, landedMoveId, readingOffset]);

  return scrollRef;
}
