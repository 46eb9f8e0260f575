import { loadJournalIndex } from './journalIndex';
import { createJourneyStore } from './journeyStore';
import { createRecordStore } from './recordStore';
import { loadStoredValue } from './storedValue';
import { loadSyncQueue } from './syncQueue';

/**
 * A journal is everything that one account has stored on this device. One journal is active; the
 * others belong to accounts whose token was rejected and that have not signed in again.
 */
export function createJournals(storage) {
  const getRecordStore = (journalId) => createRecordStore(storage, `journal:${journalId}:`);
  let activeJournal = null;

  async function loadJournal(journalId, onJourneyChange) {
    const recordStore = getRecordStore(journalId);
    const [index, syncQueue, cursor, drafts, dailyRecords] = await Promise.all([
      loadJournalIndex(recordStore),
      loadSyncQueue(recordStore),
      loadStoredValue(recordStore, 'cursor', null),
      loadStoredValue(recordStore, 'drafts', {}),
      loadStoredValue(recordStore, 'dailyRecords', {}),
    ]);
    const journal = { syncQueue, cursor, drafts, dailyRecords, erase: recordStore.eraseRecords };
    const onChange = (change) => {
      if (journal === activeJournal) {
        onJourneyChange(change);
      }
    };
    journal.journeys = createJourneyStore({ recordStore, index, syncQueue, onChange });
    return journal;
  }

  async function activateJournal(journalId, onJourneyChange) {
    activeJournal = await loadJournal(journalId, onJourneyChange);
    return activeJournal;
  }

  async function eraseActiveJournal() {
    await activeJournal?.erase();
    activeJournal = null;
  }

  return {
    getActive: () => activeJournal,
    loadJournal,
    activateJournal,
    eraseActiveJournal,
    eraseInactiveJournal: (journalId) => getRecordStore(journalId).eraseRecords(),
  };
}
