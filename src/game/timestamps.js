/**
 * Returns `now`, or one millisecond after `previousTimestamp` when the clock is not past it.
 * The server identifies and orders versions by timestamp, so each edit needs a later one.
 */
export function getNextTimestamp(previousTimestamp, now) {
  return new Date(Math.max(Date.parse(now), Date.parse(previousTimestamp) + 1)).toISOString();
}
