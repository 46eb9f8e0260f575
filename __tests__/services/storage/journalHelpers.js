import { createJournals } from '../../../src/services/storage/journals';
import { createMemoryStorage } from '../../../test/memoryStorage';

/** Opens a journal over a new storage instance, as a launch of the app does. */
export async function openJournal(entries, journalId = 'first') {
  const storage = createMemoryStorage(entries);
  return { storage, ...(await createJournals(storage).loadJournal(journalId)) };
}

export async function openJournalWith(...journeys) {
  const journal = await openJournal();
  for (const journey of journeys) {
    await journal.journeys.writeJourney(journey.id, () => journey);
  }
  return journal;
}

export function reopenJournal({ storage }) {
  return openJournal(storage.entries);
}

export async function readContents({ journeys, syncQueue, drafts }) {
  const summaries = journeys.listSummaries();
  return {
    summaries,
    journeys: await journeys.readJourneys(summaries.map(({ id }) => id)),
    queueItems: syncQueue.listItems(),
    drafts: drafts.getValue(),
  };
}
