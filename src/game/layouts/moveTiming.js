const SQUARE_STEP_DURATION_MS = 200;
const ARROW_DURATION_MS = 950;
const SNAKE_DURATION_MS = 1350;
const OUTCOME_DURATIONS_MS = { entered: 450, cancelled: 700, overshoot: 600 };

function getJumpDuration({ landed, jumpedTo }) {
  if (!jumpedTo) {
    return 0;
  }
  return jumpedTo > landed ? ARROW_DURATION_MS : SNAKE_DURATION_MS;
}

/**
 * Returns how long the token takes to reach `move.landed` (`stepDurationMs`) and from there
 * `move.jumpedTo` (`jumpDurationMs`). A phase that `move` does not have lasts 0 ms.
 */
export function getMoveTiming(move) {
  const stepDurationMs =
    move.outcome === 'moved'
      ? (move.landed - move.from) * SQUARE_STEP_DURATION_MS
      : (OUTCOME_DURATIONS_MS[move.outcome] ?? 0);
  return { stepDurationMs, jumpDurationMs: getJumpDuration(move) };
}
