import { Mutex } from 'async-mutex';
import { requiresSync } from '../sync/syncStatus';
import { createSummary } from './journalIndex';
import { readJourneyRecords, removeJourneyRecords, writeJourneyRecords } from './journeyRecords';
import { catchDecodeError } from './StorageError';

/**
 * Reads and writes journeys, one write at a time, and keeps `index` and `syncQueue` consistent
 * with them. `onChange({ journeyId, journey, summary })` follows each write; `journey` and
 * `summary` are null after a removal.
 */
export function createJourneyStore({ recordStore, index, syncQueue, onChange }) {
  const mutex = new Mutex();
  let cachedJourney = null;

  async function readThroughCache(journeyId) {
    if (cachedJourney?.id !== journeyId) {
      cachedJourney = await readJourneyRecords(recordStore, journeyId);
    }
    return cachedJourney;
  }

  async function publishChange(journeyId, journey) {
    const summary = journey && createSummary(journey);
    cachedJourney = journey;
    onChange({ journeyId, journey, summary });
    await index.writeSummary(journeyId, summary);
    if (!journey || !requiresSync(journey)) {
      await syncQueue.dequeueItem(journeyId, 'upload');
    }
  }

  // The queue is written first: if the process dies midway, its last item names the journey
  // whose index entry needs repair, and no stored change is left without an upload.
  async function commitJourney(journeyId, journey, storedJourney) {
    cachedJourney = null;
    if (journey && requiresSync(journey)) {
      await syncQueue.enqueueItem(journeyId, 'upload');
    }
    if (journey) {
      await writeJourneyRecords(recordStore, journey, storedJourney);
    } else {
      await removeJourneyRecords(recordStore, journeyId);
    }
    await publishChange(journeyId, journey);
  }

  function readJourney(journeyId) {
    return mutex.runExclusive(() => readThroughCache(journeyId));
  }

  /** Resolves to the journeys, with null for an undecodable one. AsyncStorage batches the reads. */
  function readJourneys(journeyIds) {
    const readOne = (journeyId) => catchDecodeError(readJourneyRecords(recordStore, journeyId));
    return mutex.runExclusive(() => Promise.all(journeyIds.map(readOne)));
  }

  /**
   * Stores `updater(storedJourney)` and resolves to it. Null stands for no journey, as argument
   * and as result. A journey whose deletion is queued stays deleted.
   */
  function writeJourney(journeyId, updater) {
    return mutex.runExclusive(async () => {
      if (syncQueue.getOperation(journeyId) === 'delete') {
        return null;
      }
      const storedJourney = await readThroughCache(journeyId);
      const journey = updater(storedJourney);
      if (journey !== storedJourney) {
        await commitJourney(journeyId, journey, storedJourney);
      }
      return journey;
    });
  }

  /** Like `writeJourney`, but resolves to null without calling `updater` when none is stored. */
  function updateJourney(journeyId, updater) {
    return writeJourney(journeyId, (journey) => journey && updater(journey));
  }

  /**
   * Stores `createCopy(journey)`, then replaces the journey by `createReplacement(journey)`, with
   * no other write in between. Resolves to the copy.
   */
  function forkJourney(journeyId, createCopy, createReplacement = () => null) {
    return mutex.runExclusive(async () => {
      const journey = await readThroughCache(journeyId);
      if (!journey) {
        return null;
      }
      const copy = createCopy(journey);
      await commitJourney(copy.id, copy, null);
      await commitJourney(journeyId, createReplacement(journey), journey);
      return copy;
    });
  }

  /** Removes a journey from the device and queues its deletion on the server. */
  function deleteJourney(journeyId) {
    return mutex.runExclusive(async () => {
      await syncQueue.enqueueItem(journeyId, 'delete');
      await commitJourney(journeyId, null);
    });
  }

  /** Derives the index entry and queue membership from the stored journey again. */
  function reindexJourney(journeyId) {
    return mutex.runExclusive(async () =>
      publishChange(journeyId, await readThroughCache(journeyId)),
    );
  }

  return {
    listSummaries: index.listSummaries,
    readJourney,
    readJourneys,
    writeJourney,
    updateJourney,
    forkJourney,
    deleteJourney,
    reindexJourney,
  };
}
