// AsyncStorage writes one key atomically, but on iOS a batch can stop after any key. The entries of
// a transaction are therefore written to log records first. It is committed once all of them exist,
// and only then are they applied to their own records.

import { catchDecodeError } from './StorageError';

const LENGTH_NAME = 'log:length';

const getLogNames = (length) => Array.from({ length }, (_, index) => `log:${index}`);

async function applyEntries(recordStore, entries) {
  const removedNames = entries.filter(([, data]) => data === null).map(([name]) => name);
  await recordStore.removeRecords(removedNames);
  await recordStore.writeRecords(entries.filter(([, data]) => data !== null));
}

/**
 * Adds atomic writes to `recordStore`, and completes or discards an interrupted one. An entry is
 * `[name, data]`, where null `data` removes the record. Calls must not overlap a commit.
 */
export async function loadWriteAheadLog(recordStore) {
  let [storedLength] = (await catchDecodeError(recordStore.readRecords([LENGTH_NAME]))) ?? [];
  const storedNames = getLogNames(storedLength ?? 0);
  const storedEntries = await catchDecodeError(recordStore.readRecords(storedNames));
  let logNames = storedEntries?.every((entry) => entry === null) ? [] : storedNames;
  let unappliedEntries = storedEntries?.every(Boolean) ? storedEntries : [];

  async function flushLog() {
    await applyEntries(recordStore, unappliedEntries);
    unappliedEntries = [];
    await recordStore.removeRecords(logNames);
    logNames = [];
  }

  // A failed flush loses nothing: reads include `unappliedEntries`, and the next commit retries it.
  const tryFlushLog = () => Promise.allSettled([flushLog()]);

  async function writeLog(entries) {
    if (storedLength !== entries.length) {
      storedLength = null;
      await recordStore.writeRecords([[LENGTH_NAME, entries.length]]);
      storedLength = entries.length;
    }
    logNames = getLogNames(entries.length);
    await recordStore.writeRecords(entries.map((entry, index) => [logNames[index], entry]));
    unappliedEntries = entries;
  }

  /** Stores all of `entries`, or rejects and stores none. */
  async function commitEntries(entries) {
    await flushLog();
    await (entries.length === 1
      ? applyEntries(recordStore, entries)
      : writeLog(entries).finally(tryFlushLog));
  }

  async function readRecords(names) {
    const records = await recordStore.readRecords(names);
    const entries = names.map((name, index) => [name, records[index]]);
    const recordsByName = new Map([...entries, ...unappliedEntries]);
    return names.map((name) => recordsByName.get(name));
  }

  /** The result may include a name whose removal is not applied yet, and which reads as null. */
  async function listNames(prefix) {
    const unappliedNames = unappliedEntries.map(([name]) => name);
    const names = new Set([...(await recordStore.listNames(prefix)), ...unappliedNames]);
    return [...names].filter((name) => name.startsWith(prefix));
  }

  await tryFlushLog();
  return { commitEntries, readRecords, listNames };
}
