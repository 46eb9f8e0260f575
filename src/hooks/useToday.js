import { parseISO } from 'date-fns/parseISO';
import { useEffect, useState } from 'react';
import { getLocalDate, shiftDate } from '../game/streak';
import useServices from './useServices';

/** Returns the local date, and updates it at midnight and on foregrounding. */
export default function useToday() {
  const { clock, lifecycle } = useServices();
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);

  useEffect(() => {
    const refreshTimestamp = () => setTimestamp(clock.getTimestamp());
    const midnight = parseISO(shiftDate(getLocalDate(timestamp), 1));
    const timer = setTimeout(refreshTimestamp, midnight - new Date(timestamp));
    const unsubscribe = lifecycle.subscribeToAppState(refreshTimestamp);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, timestamp]);

  return getLocalDate(timestamp);
}
