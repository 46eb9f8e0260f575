import { openDatabase } from './database';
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
    const database = await openDatabase(recordStore);
    const [index, cursor, drafts, dailyRecords] = await Promise.all([
      loadJournalIndex(database),
      loadStoredValue(database, 'cursor', null),
      loadStoredValue(database, 'drafts', {}),
      loadStoredValue(database, 'dailyRecords', {}),
    ]);
    const syncQueue = await loadSyncQueue(database, index.listSummaries());
    const { eraseRecords } = recordStore;
    const journal = { id: journalId, syncQueue, cursor, drafts, dailyRecords, eraseRecords };
    const onChange = (change) => {
      if (journal === activeJournal) {
        onJourneyChange(change);
      }
    };
    journal.journeys = createJourneyStore({ database, index, syncQueue, drafts, onChange });
    return journal;
  }

  async function activateJournal(journalId, onJourneyChange) {
    activeJournal = await loadJournal(journalId, onJourneyChange);
    return activeJournal;
  }

  async function eraseJournal(journalId) {
    if (activeJournal?.id === journalId) {
      await activeJournal.eraseRecords();
      activeJournal = null;
    } else {
      await getRecordStore(journalId).eraseRecords();
    }
  }

  return { getActive: () => activeJournal, loadJournal, activateJournal, eraseJournal };
}
