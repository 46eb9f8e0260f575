import { removeLastMove } from '../../../src/game/journey';
import { convertServerJourney } from '../../../src/services/sync/downloads';
import { createPlayedJourney } from '../../../test/factories';
import { openJournalWith, reopenJournal } from './journalHelpers';

const journey = createPlayedJourney({
  rolls: Array(45).fill(1),
  reflectionsBySeq: { 1: 'Private' },
});

test('reads a journey of several pages after a restart', async () => {
  const { journeys } = await reopenJournal(await openJournalWith(journey));

  expect(await journeys.readJourney(journey.id)).toEqual(journey);
});

test('does not rewrite unchanged pages', async () => {
  const { journeys, storage } = await reopenJournal(await openJournalWith(journey));

  await journeys.updateJourney(journey.id, removeLastMove);

  expect(storage.writtenKeys.filter((key) => key.includes(':page:'))).toEqual([]);
});

test('applies concurrent updates one after another', async () => {
  const { journeys } = await openJournalWith(journey);

  await Promise.all([1, 2, 3].map(() => journeys.updateJourney(journey.id, removeLastMove)));

  expect((await journeys.readJourney(journey.id)).moves).toHaveLength(42);
});

test('queues one upload for several changes to a journey', async () => {
  const { journeys, syncQueue } = await openJournalWith(journey);

  await journeys.updateJourney(journey.id, removeLastMove);

  expect(syncQueue.listItems()).toEqual([{ journeyId: journey.id, operation: 'upload' }]);
});

test('dequeues a journey that has nothing left to upload', async () => {
  const { journeys, syncQueue } = await openJournalWith(journey);

  await journeys.updateJourney(journey.id, convertServerJourney);

  expect(syncQueue.listItems()).toEqual([]);
});

test('replaces a queued upload by the deletion', async () => {
  const { journeys, syncQueue } = await openJournalWith(journey);

  await journeys.deleteJourney(journey.id);

  expect(syncQueue.listItems()).toEqual([{ journeyId: journey.id, operation: 'delete' }]);
});

test('ignores a write to a journey whose deletion is queued', async () => {
  const { journeys } = await openJournalWith(journey);
  await journeys.deleteJourney(journey.id);

  await journeys.writeJourney(journey.id, () => journey);

  expect(await journeys.readJourney(journey.id)).toBeNull();
});

test('leaves no move, text or draft of a deleted journey in storage', async () => {
  const { journeys, drafts, storage } = await openJournalWith(journey);
  await drafts.updateValue(() => ({ message: { journeyId: journey.id, text: 'Unsent' } }));

  await journeys.deleteJourney(journey.id);

  expect([...storage.entries.values()].join()).not.toMatch(/not_entered|move city|Private|Unsent/);
});

test('writes nothing when the stored journey cannot be read', async () => {
  const { journeys, storage } = await reopenJournal(await openJournalWith(journey));
  storage.failReads();

  await expect(journeys.writeJourney(journey.id, () => null)).rejects.toMatchObject({
    operation: 'read',
  });
  expect(storage.writtenKeys).toEqual([]);
});

describe.each([
  ['truncated JSON', `journey:${journey.id}`, '{"version":1,"da'],
  ['an unknown format version', `journey:${journey.id}`, '{"version":2,"data":{}}'],
  ['a missing page', `page:${journey.id}:moves:0`, null],
])('a journey with %s', (_, recordName, json) => {
  let journeys;

  beforeEach(async () => {
    const journal = await openJournalWith(journey);
    journal.storage.entries.set(`journal:first:${recordName}`, json);
    ({ journeys } = await reopenJournal(journal));
  });

  test('is not overwritten', async () => {
    await expect(journeys.writeJourney(journey.id, () => journey)).rejects.toMatchObject({
      operation: 'decode',
    });
  });

  test('is null in a batch read', async () => {
    expect(await journeys.readJourneys([journey.id])).toEqual([null]);
  });

  test('can be deleted', async () => {
    await journeys.deleteJourney(journey.id);

    expect(journeys.listSummaries()).toEqual([]);
  });
});
