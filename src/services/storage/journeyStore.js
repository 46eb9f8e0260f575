import { requiresSync } from '../sync/syncStatus';
import { moveJourneyDrafts } from './drafts';
import { createSummary } from './journalIndex';
import { listJourneyRecordNames, readJourneyRecords, stageJourneyRecords } from './journeyRecords';
import { catchDecodeError } from './StorageError';

/**
 * Reads and writes journeys. Each write is one transaction that also updates `index`, `syncQueue`
 * and `drafts`. `onChange({ journeyId, journey, summary })` follows its commit; `journey` and
 * `summary` are null after a removal.
 */
export function createJourneyStore({ database, index, syncQueue, drafts, onChange }) {
  const { runTransaction } = database;
  let cachedJourney = null;

  async function readThroughCache(journeyId) {
    if (cachedJourney?.id !== journeyId) {
      cachedJourney = await readJourneyRecords(database, journeyId);
    }
    return cachedJourney;
  }

  function stageDerivedRecords(transaction, journeyId, journey) {
    const summary = journey && createSummary(journey);
    const operation = journey && requiresSync(journey) ? 'upload' : null;
    index.stageSummary(transaction, journeyId, summary);
    syncQueue.stageOperation(transaction, journeyId, operation);
    transaction.addCommitListener(() => {
      cachedJourney = journey;
      onChange({ journeyId, journey, summary });
    });
  }

  function stageJourney(transaction, journey, storedJourney) {
    stageJourneyRecords(transaction, journey, storedJourney);
    stageDerivedRecords(transaction, journey.id, journey);
  }

  async function stageRemoval(transaction, journeyId, copyId = null) {
    const names = await listJourneyRecordNames(database, journeyId);
    names.forEach((name) => transaction.stageRecord(name, null));
    drafts.stageValue(transaction, (value) => moveJourneyDrafts(value, journeyId, copyId));
    stageDerivedRecords(transaction, journeyId, null);
  }

  function readJourney(journeyId) {
    return runTransaction(() => readThroughCache(journeyId));
  }

  /** Resolves to the journeys, with null for an undecodable one. AsyncStorage batches the reads. */
  function readJourneys(journeyIds) {
    const readOne = (journeyId) => catchDecodeError(readJourneyRecords(database, journeyId));
    return runTransaction(() => Promise.all(journeyIds.map(readOne)));
  }

  /**
   * Stores `updater(storedJourney, transaction)` and resolves to it. Null stands for no journey, as
   * argument and as result. A journey whose deletion is queued stays deleted.
   */
  function writeJourney(journeyId, updater) {
    return runTransaction(async (transaction) => {
      if (syncQueue.getOperation(journeyId) === 'delete') {
        return null;
      }
      const storedJourney = await readThroughCache(journeyId);
      const journey = updater(storedJourney, transaction);
      if (journey && journey !== storedJourney) {
        stageJourney(transaction, journey, storedJourney);
      } else if (!journey && storedJourney) {
        await stageRemoval(transaction, journeyId);
      }
      return journey;
    });
  }

  /** Like `writeJourney`, but resolves to null without calling `updater` when none is stored. */
  function updateJourney(journeyId, updater) {
    return writeJourney(
      journeyId,
      (journey, transaction) => journey && updater(journey, transaction),
    );
  }

  /**
   * Stores the `{ copy, replacement }` that `createFork(journey)` returns, and resolves to the copy
   * or null. Without a replacement the journey is removed, and its drafts move to the copy.
   */
  function forkJourney(journeyId, createFork) {
    return runTransaction(async (transaction) => {
      const journey = await readThroughCache(journeyId);
      if (!journey) {
        return null;
      }
      const { copy = null, replacement } = createFork(journey);
      if (copy) {
        stageJourney(transaction, copy, null);
      }
      if (replacement) {
        stageJourney(transaction, replacement, journey);
      } else {
        await stageRemoval(transaction, journeyId, copy.id);
      }
      return copy;
    });
  }

  /** Removes a journey and its drafts from the device, and queues its deletion on the server. */
  function deleteJourney(journeyId) {
    return runTransaction(async (transaction) => {
      await stageRemoval(transaction, journeyId);
      syncQueue.stageOperation(transaction, journeyId, 'delete');
    });
  }

  return {
    listSummaries: index.listSummaries,
    readJourney,
    readJourneys,
    writeJourney,
    updateJourney,
    forkJourney,
    deleteJourney,
  };
}
