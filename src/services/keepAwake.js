import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'hands-free';

export const keepAwake = {
  acquireLock: () => activateKeepAwakeAsync(LOCK_TAG),
  releaseLock: () => deactivateKeepAwake(LOCK_TAG),
};
