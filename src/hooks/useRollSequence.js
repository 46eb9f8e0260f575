import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getMoveTiming } from '../game/layouts/moveTiming';
import useAsyncAction from './useAsyncAction';
import useServices from './useServices';

export const DIE_TUMBLE_DURATION_MS = 600;

// Without an animation a roll is over in milliseconds, so a double tap would roll twice.
const MIN_ROLL_INTERVAL_MS = 400;
const NEXT_PHASES = { tumbling: 'stepping', stepping: 'jumping', jumping: 'idle' };

function getPhaseDurationMs(phase, move, isBoardVisible) {
  if (phase === 'tumbling') {
    return DIE_TUMBLE_DURATION_MS;
  }
  if (!isBoardVisible) {
    return 0;
  }
  const { stepDurationMs, jumpDurationMs } = getMoveTiming(move);
  return phase === 'stepping' ? stepDurationMs : jumpDurationMs;
}

/**
 * Reveals a roll in phases: saving, tumbling, stepping, jumping, idle. `saveRoll` resolves to the
 * stored move, or to null when there is none, so the animation only shows what is on the device.
 */
export default function useRollSequence(journey, saveRoll, { isBoardVisible = true } = {}) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const [sequence, setSequence] = useState({ phase: 'idle' });
  const { phase, move, previousMove } = sequence;
  const lastMove = journey.moves.at(-1);

  const [startRoll, isRollPending] = useAsyncAction(async (enteredRoll) => {
    let savedMove = null;
    setSequence({ phase: 'saving', previousMove: lastMove });
    try {
      savedMove = await saveRoll(enteredRoll);
    } finally {
      const firstPhase = enteredRoll ? 'stepping' : 'tumbling';
      const isAnimated = savedMove && !isMotionReduced;
      setSequence({
        phase: isAnimated ? firstPhase : 'idle',
        move: savedMove,
        previousMove: lastMove,
      });
    }
    await new Promise((resolve) => setTimeout(resolve, MIN_ROLL_INTERVAL_MS));
  });

  useEffect(() => {
    if (!NEXT_PHASES[phase]) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSequence((current) => ({ ...current, phase: NEXT_PHASES[phase] })),
      getPhaseDurationMs(phase, move, isBoardVisible),
    );
    return () => clearTimeout(timer);
  }, [isBoardVisible, move, phase]);

  const hasDieSettled = phase !== 'saving' && phase !== 'tumbling';
  useEffect(() => {
    if (move && hasDieSettled) {
      haptics.playImpact();
    }
  }, [haptics, hasDieSettled, move]);

  const hasTokenLanded = phase === 'jumping' || phase === 'idle';
  return {
    startRoll,
    canRoll: phase === 'idle' && !isRollPending,
    isRolling: phase !== 'idle',
    isDieTumbling: phase === 'tumbling',
    /** The move that the die and the token show. */
    tokenMove: hasDieSettled ? lastMove : previousMove,
    /** The move that the reading shows. */
    readingMove: phase === 'idle' ? lastMove : previousMove,
    /** The move just rolled on this screen, once its token has landed. */
    landedMove: hasTokenLanded && move?.id === lastMove?.id ? move : null,
  };
}
