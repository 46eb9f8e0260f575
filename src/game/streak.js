import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const WEEK_LENGTH = 7;

/** Returns the device's calendar date at `timestamp`, as 'yyyy-MM-dd'. */
export function getLocalDate(timestamp) {
  return lightFormat(new Date(timestamp), 'yyyy-MM-dd');
}

export function shiftDate(date, dayCount) {
  return getLocalDate(addDays(parseISO(date), dayCount));
}

function countConsecutiveDates(recordedDates, firstDate, step) {
  let dateCount = 0;
  while (recordedDates.has(shiftDate(firstDate, dateCount * step))) {
    dateCount += 1;
  }
  return dateCount;
}

/**
 * Returns the length of the run of recorded `dates` that reaches yesterday or today. The run can
 * extend past `today` after travel west or a clock set back.
 */
export function calculateStreak(dates, today) {
  const recordedDates = new Set(dates);
  return (
    countConsecutiveDates(recordedDates, shiftDate(today, -1), -1) +
    countConsecutiveDates(recordedDates, today, 1)
  );
}

/** Returns the seven dates that end with `today`. */
export function listWeekDates(today) {
  return Array.from({ length: WEEK_LENGTH }, (_, index) =>
    shiftDate(today, index + 1 - WEEK_LENGTH),
  );
}
