/**
 * Returns `now`, or `incrementMs` after `previousTimestamp` when the clock is not past it.
 * The server identifies and orders versions by timestamp, so each edit needs a later one.
 */
export function getNextTimestamp(previousTimestamp, now, incrementMs = 1) {
  const previousMs = Date.parse(previousTimestamp);
  return previousMs >= Date.parse(now) ? new Date(previousMs + incrementMs).toISOString() : now;
}
