import { Mutex } from 'async-mutex';

/** Loads one record into memory. The value changes only after its write has succeeded. */
export async function loadStoredValue(recordStore, name, initialValue) {
  const [storedValue] = await recordStore.readRecords([name]);
  const mutex = new Mutex();
  let value = storedValue ?? initialValue;

  function updateValue(updater) {
    return mutex.runExclusive(async () => {
      const nextValue = updater(value);
      if (nextValue !== value) {
        await recordStore.writeRecords([[name, nextValue]]);
        value = nextValue;
      }
    });
  }

  return { getValue: () => value, updateValue };
}
