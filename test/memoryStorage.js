/**
 * An in-memory AsyncStorage over the Map `entries`, with fault injection. Each key of a batch is a
 * separate write, because a batch is not atomic on iOS.
 *
 * A process that is killed at write n is `failWrites({ from: n })`, followed by a new instance over
 * the same `entries`.
 */
export function createMemoryStorage(entries = new Map()) {
  let writeCount = 0;
  let isWriteFailing = () => false;
  let isReadFailing = () => false;

  function readKey(key) {
    if (isReadFailing(key)) {
      throw new Error(`Injected read failure for key=${key}`);
    }
    return entries.get(key) ?? null;
  }

  function writeKey(key, value) {
    writeCount += 1;
    if (isWriteFailing(key)) {
      storage.failedWriteCount += 1;
      throw new Error(`Injected write failure for key=${key}`);
    }
    storage.writtenKeys.push(key);
    if (value === null) {
      entries.delete(key);
    } else {
      entries.set(key, value);
    }
  }

  const storage = {
    getItem: async (key) => readKey(key),
    setItem: async (key, value) => writeKey(key, value),
    removeItem: async (key) => writeKey(key, null),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readKey(key)]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => writeKey(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeKey(key, null)),

    entries,
    writtenKeys: [],
    failedWriteCount: 0,

    /** Fails `count` writes, starting at number `from` (1 is the next), if their key matches. */
    failWrites({ from = 1, count = Infinity, keyPattern = /./ } = {}) {
      const firstNumber = writeCount + from;
      isWriteFailing = (key) =>
        writeCount >= firstNumber && writeCount < firstNumber + count && keyPattern.test(key);
    },
    failReads(keyPattern = /./) {
      isReadFailing = (key) => keyPattern.test(key);
    },
    clearFaults() {
      isWriteFailing = () => false;
      isReadFailing = () => false;
    },
  };
  return storage;
}

/**
 * Calls `runScenario(writeNumber)` with 1, 2, 3… until its operation needs fewer writes than that.
 * `runScenario` resolves to the storage in which it injected the failure.
 */
export async function forEachWriteNumber(runScenario) {
  let writeNumber = 1;
  while ((await runScenario(writeNumber)).failedWriteCount > 0) {
    writeNumber += 1;
  }
  if (writeNumber === 1) {
    throw new Error('runScenario made no write, so no failure was injected');
  }
}
