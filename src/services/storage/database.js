import { Mutex } from 'async-mutex';
import { loadWriteAheadLog } from './writeAheadLog';

/** Provides serialized, atomic transactions over `recordStore`. */
export async function openDatabase(recordStore) {
  const { commitEntries, readRecords, listNames } = await loadWriteAheadLog(recordStore);
  const mutex = new Mutex();

  /**
   * Runs `operation(transaction)`, commits the records that it staged, and resolves to its result.
   * Transactions cannot be nested.
   */
  function runTransaction(operation) {
    return mutex.runExclusive(async () => {
      const stagedRecords = new Map();
      const commitListeners = [];
      const result = await operation({
        getStagedRecord: (name) => stagedRecords.get(name),
        stageRecord: (name, data) => stagedRecords.set(name, data),
        addCommitListener: (listener) => commitListeners.push(listener),
      });
      if (stagedRecords.size > 0) {
        await commitEntries([...stagedRecords]);
      }
      commitListeners.forEach((listener) => listener());
      return result;
    });
  }

  return { runTransaction, readRecords, listNames, backUpRecord: recordStore.backUpRecord };
}
