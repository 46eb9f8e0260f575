import * as Crypto from 'expo-crypto';

const UINT32_RANGE = 2 ** 32;

/** Returns a uniformly distributed integer from 1 to `max`, from the secure random source. */
function drawInteger(max) {
  // Values in the incomplete last multiple of `max` would favour low results.
  const acceptedRange = UINT32_RANGE - (UINT32_RANGE % max);
  const [value] = Crypto.getRandomValues(new Uint32Array(1));
  return value < acceptedRange ? (value % max) + 1 : drawInteger(max);
}

export const random = { createId: () => Crypto.randomUUID(), drawInteger };
