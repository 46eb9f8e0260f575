export function createFakeKeepAwake() {
  const keepAwake = {
    isLocked: false,
    acquireLock() {
      keepAwake.isLocked = true;
    },
    releaseLock() {
      keepAwake.isLocked = false;
    },
  };
  return keepAwake;
}
