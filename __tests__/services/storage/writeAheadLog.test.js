import { randomUUID } from 'node:crypto';
import { removeLastMove } from '../../../src/game/journey';
import { removeReflection } from '../../../src/game/reflections';
import { copyJourney } from '../../../src/services/sync/conflicts';
import { convertServerJourney } from '../../../src/services/sync/downloads';
import { createPlayedJourney } from '../../../test/factories';
import { forEachWriteNumber } from '../../../test/memoryStorage';
import { openJournalWith, readContents, reopenJournal } from './journalHelpers';

// Two full pages of moves and two of reflections.
const journey = convertServerJourney(
  createPlayedJourney({ rolls: Array(40).fill(1), reflectionsBySeq: Array(41).fill('Private') }),
);
const copy = copyJourney(journey, randomUUID);

const OPERATIONS = {
  'creating a journey': (journeys) => journeys.writeJourney(copy.id, () => copy),
  'undoing the last move of a page': (journeys) =>
    journeys.updateJourney(journey.id, removeLastMove),
  'removing a reflection from the first page': (journeys) =>
    journeys.updateJourney(journey.id, (stored) =>
      removeReflection(stored, journey.reflections[0].id),
    ),
  'forking a journey': (journeys) =>
    journeys.forkJourney(journey.id, (stored) => ({ copy, replacement: removeLastMove(stored) })),
  'replacing a journey by its copy': (journeys) =>
    journeys.forkJourney(journey.id, () => ({ copy })),
  'deleting a journey': (journeys) => journeys.deleteJourney(journey.id),
};

async function openJournalWithDraft() {
  const journal = await openJournalWith(journey);
  await journal.drafts.updateValue(() => ({ message: { journeyId: journey.id, text: 'Private' } }));
  return journal;
}

describe.each(Object.entries(OPERATIONS))('%s', (_, runOperation) => {
  test.each([
    ['every later write fails', Infinity],
    ['only that write fails', 1],
  ])('is atomic at each write when %s', async (__, count) => {
    const referenceJournal = await openJournalWithDraft();
    const expectedContents = { rejected: await readContents(referenceJournal) };
    await runOperation(referenceJournal.journeys);
    expectedContents.fulfilled = await readContents(referenceJournal);

    await forEachWriteNumber(async (from) => {
      const journal = await openJournalWithDraft();
      journal.storage.failWrites({ from, count });

      const [{ status }] = await Promise.allSettled([runOperation(journal.journeys)]);

      expect(await readContents(journal)).toEqual(expectedContents[status]);
      expect(await readContents(await reopenJournal(journal))).toEqual(expectedContents[status]);
      return journal.storage;
    });
  });
});

describe('a committed transaction that could not be applied', () => {
  async function openJournalWithUnappliedUndo() {
    const journal = await openJournalWith(journey);
    journal.storage.failWrites({ keyPattern: /:journey:/ });
    await journal.journeys.updateJourney(journey.id, removeLastMove);
    return journal;
  }

  test('is applied before the next transaction', async () => {
    const journal = await openJournalWithUnappliedUndo();
    journal.storage.clearFaults();

    await journal.journeys.writeJourney(copy.id, () => copy);

    const { journeys } = await reopenJournal(journal);
    expect((await journeys.readJourney(journey.id)).moves).toHaveLength(39);
  });

  test('leaves no log entry after the next launch', async () => {
    const { storage } = await reopenJournal(await openJournalWithUnappliedUndo());

    expect([...storage.entries.keys()].filter((key) => /:log:\d/.test(key))).toEqual([]);
  });
});
