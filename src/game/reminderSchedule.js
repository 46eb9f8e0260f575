import { parseISO } from 'date-fns/parseISO';
import { getLocalDate, shiftDate } from './streak';

// A repeating notification cannot skip a day, so each day gets its own. iOS keeps at most 64.
const SCHEDULED_DAY_COUNT = 30;

/** Returns the future instants at local `time` ('HH:mm') on the dates that have no roll. */
export function listReminderInstants({ time, recordedDates, now }) {
  const today = getLocalDate(now);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) => shiftDate(today, dayIndex))
    .filter((date) => !recordedDates.includes(date))
    .map((date) => parseISO(`${date}T${time}`))
    .filter((instant) => instant > new Date(now));
}
