import { catchDecodeError } from '../storage/StorageError';
import { copyJourney } from './conflicts';

function markDailyRecordsUnsynced(records) {
  return Object.fromEntries(Object.keys(records).map((date) => [date, { journeyId: null }]));
}

/** Gives every journey new ids, so that an account other than its first owner can upload it. */
export async function reassignJournalIds({ journeys, dailyRecords }, createId) {
  const createFork = (journey) => ({ copy: copyJourney(journey, createId) });
  for (const { id } of journeys.listSummaries()) {
    await catchDecodeError(journeys.forkJourney(id, createFork));
  }
  await dailyRecords.updateValue(markDailyRecordsUnsynced);
}

/** Copies what `target` lacks from `source`, including queued uploads and deletions. Idempotent. */
export async function importJournal(source, target) {
  for (const { id } of source.journeys.listSummaries()) {
    const journey = await catchDecodeError(source.journeys.readJourney(id));
    await target.journeys.writeJourney(id, (storedJourney) => storedJourney ?? journey);
  }
  for (const { journeyId, operation } of source.syncQueue.listItems()) {
    if (operation === 'delete') {
      await target.journeys.deleteJourney(journeyId);
    }
  }
  for (const name of ['drafts', 'dailyRecords']) {
    await target[name].updateValue((value) => ({ ...source[name].getValue(), ...value }));
  }
}
