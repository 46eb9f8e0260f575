import { catchDecodeError } from './StorageError';

/** Mirrors the record `name` in memory. The value changes only when its transaction commits. */
export function createStoredValue(database, name, initialValue) {
  let value = initialValue;

  function stageValue(transaction, updater) {
    const currentValue = transaction.getStagedRecord(name) ?? value;
    const nextValue = updater(currentValue);
    if (nextValue !== currentValue) {
      transaction.stageRecord(name, nextValue);
      transaction.addCommitListener(() => {
        value = nextValue;
      });
    }
  }

  function updateValue(updater) {
    return database.runTransaction((transaction) => stageValue(transaction, updater));
  }

  return { getValue: () => value, stageValue, updateValue };
}

/**
 * Loads the record `name`. An undecodable one is backed up and replaced by `defaultValue`, so that
 * it cannot prevent the journal from opening.
 */
export async function loadStoredValue(database, name, defaultValue) {
  const records = await catchDecodeError(database.readRecords([name]));
  if (!records) {
    await database.backUpRecord(name);
  }
  return createStoredValue(database, name, records?.[0] ?? defaultValue);
}
