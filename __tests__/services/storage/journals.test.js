import { createJournals } from '../../../src/services/storage/journals';
import { createPlayedJourney } from '../../../test/factories';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { openJournal, openJournalWith, readContents, reopenJournal } from './journalHelpers';

const journey = createPlayedJourney({ rolls: [6] });
let journal;
let entries;

beforeEach(async () => {
  journal = await openJournalWith(journey);
  ({ entries } = journal.storage);
});

test('opens without reading a journey or writing a record', async () => {
  const storage = createMemoryStorage(entries);
  storage.failReads(/:journey:/);

  const { journeys } = await createJournals(storage).loadJournal('first');

  expect(journeys.listSummaries()).toMatchObject([{ position: 6, syncStatus: 'pending' }]);
  expect(storage.writtenKeys).toEqual([]);
});

describe.each(['index:0', 'syncQueue', 'cursor', 'drafts', 'dailyRecords', 'log:length'])(
  'the record %s',
  (name) => {
    test('loses no journey or upload when it is undecodable', async () => {
      entries.set(`journal:first:${name}`, '{');

      expect(await readContents(await reopenJournal(journal))).toMatchObject({
        journeys: [journey],
        queueItems: [{ journeyId: journey.id, operation: 'upload' }],
      });
    });

    test('is not treated as empty when its read fails', async () => {
      journal.storage.failReads(new RegExp(name));

      await expect(createJournals(journal.storage).loadJournal('first')).rejects.toMatchObject({
        operation: 'read',
      });
    });
  },
);

test('backs up undecodable drafts before they are replaced', async () => {
  entries.set('journal:first:drafts', '{"text":"Half a sent');
  const { drafts } = await reopenJournal(journal);

  await drafts.updateValue(() => ({ intention: { intention: 'New' } }));

  expect(entries.get('journal:first:backup:drafts')).toBe('{"text":"Half a sent');
});

test('rebuilds a missing index from the journeys', async () => {
  await journal.storage.multiRemove([...entries.keys()].filter((key) => key.includes(':index:')));

  const { journeys } = await reopenJournal(journal);

  expect(journeys.listSummaries()).toMatchObject([{ intention: 'Should I move city?' }]);
});

test('rejects a value that Android could not read back', async () => {
  const oversizedDrafts = { message: { text: '字'.repeat(700_000) } };

  await expect(journal.drafts.updateValue(() => oversizedDrafts)).rejects.toMatchObject({
    operation: 'write',
  });
  expect(journal.drafts.getValue()).toEqual({});
});

test('erases one journal and keeps another', async () => {
  await (await openJournal(entries, 'second')).cursor.updateValue(() => 'cursor');

  await createJournals(journal.storage).eraseJournal('first');

  expect([...entries.keys()]).toEqual(['journal:second:cursor']);
});

test('discards a write that was waiting when the active journal was erased', async () => {
  const journals = createJournals(journal.storage);
  const { drafts } = await journals.activateJournal('first', jest.fn());

  await Promise.all([
    drafts.updateValue(() => ({ intention: {} })),
    journals.eraseJournal('first'),
  ]);

  expect([...entries.keys()]).toEqual([]);
});
