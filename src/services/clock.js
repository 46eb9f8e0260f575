export const clock = {
  /** Returns the current time as an ISO 8601 string in UTC. */
  getTimestamp: () => new Date().toISOString(),
};
