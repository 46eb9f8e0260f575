import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns `[remainingSeconds, restartCountdown]`. Time spent in the background counts. */
export default function useCountdown(durationSeconds) {
  const [startTime, setStartTime] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTime) / TICK_INTERVAL_MS);
      setRemainingSeconds(Math.max(durationSeconds - elapsedSeconds, 0));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [durationSeconds, startTime]);

  function restartCountdown() {
    setStartTime(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return [remainingSeconds, restartCountdown];
}
