import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { SKIP_DELAY_MS } from '../game/session';
import { selectClockOffsetMs } from '../redux/slices/multiplayerSlice';
import useServices from './useServices';

/** Returns whether a player has been disconnected long enough for anyone to skip their turn. */
export default function useIsSkippable(disconnectedAt) {
  const { clock } = useServices();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [expiredDisconnectedAt, setExpiredDisconnectedAt] = useState(null);

  useEffect(() => {
    if (!disconnectedAt) {
      return undefined;
    }
    const elapsedMs = Date.parse(clock.getTimestamp()) + clockOffsetMs - Date.parse(disconnectedAt);
    const timer = setTimeout(
      () => setExpiredDisconnectedAt(disconnectedAt),
      SKIP_DELAY_MS - elapsedMs,
    );
    return () => clearTimeout(timer);
  }, [clock, clockOffsetMs, disconnectedAt]);

  return Boolean(disconnectedAt) && disconnectedAt === expiredDisconnectedAt;
}
