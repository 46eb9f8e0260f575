// formatVersion1.json is the storage of a device that format version 1 wrote. Never regenerate it:
// every later release must open it without loss.

import { getDrafts } from '../../src/redux/thunks/draftThunks';
import { createJourneyUpload } from '../../src/services/sync/uploads';
import { createMemoryStorage } from '../../test/memoryStorage';
import storedEntries from './formatVersion1.json';
import { launchStore, readJourneys } from './storeHelpers';

const createSequence = (label, length) =>
  Array.from({ length }, (_, index) => `${label} ${index + 1}`);
const listTexts = (items) => items.map(({ text }) => text);
let app;
let journeysByMode;

beforeEach(async () => {
  app = await launchStore(createMemoryStorage(new Map(Object.entries(storedEntries))));
  journeysByMode = Object.fromEntries(
    (await readJourneys(app)).map((journey) => [journey.mode, journey]),
  );
});

test('restores the account, settings, unlocks and practice dates', () => {
  expect(app.getState()).toMatchObject({
    account: { status: 'signed_in', user: { email: 'ann@example.com' } },
    settings: { language: 'en', boardId: 'taoist', reminderTime: '08:30' },
    unlocks: { boardIds: ['taoist'], pendingReceipts: [{ productId: 'aroha.board.sufi' }] },
    daily: { dates: ['2026-03-01'] },
  });
});

test('restores the token and the feed cursor', () => {
  expect(app.credentials.getCredentials().token).toBe('fixture-token');
  expect(app.journals.getActive().cursor.getValue()).toBe('fixture-cursor');
});

test('reads every page of a long journey', () => {
  const { intention, moves, reflections, messages } = journeysByMode.conversation;

  expect(intention).toBe('هل أنتقل؟ {city} 🌱');
  expect(moves.map(({ readingText }) => readingText)).toEqual(createSequence('Reading', 21));
  expect(listTexts(reflections)).toEqual(createSequence('Reflection', 21));
  expect(listTexts(messages)).toEqual(createSequence('Message', 21));
});

test('keeps the queued uploads and the queued deletion', () => {
  expect(app.journals.getActive().syncQueue.listItems()).toMatchObject([
    { operation: 'upload', journeyId: journeysByMode.companion.id },
    { operation: 'delete' },
    { operation: 'upload', journeyId: journeysByMode.daily.id },
  ]);
});

test('keeps an unsynced undo and the roll that followed it', () => {
  expect(createJourneyUpload(journeysByMode.companion)).toMatchObject({
    deletedMoveIds: [expect.any(String)],
    moves: [{ seq: 2, roll: 3 }],
  });
});

test('keeps an unsynced edit and saves the reflection that was being typed', () => {
  expect(journeysByMode.companion.reflections).toMatchObject([
    { text: 'Edited offline', isSynced: false, baseUpdatedAt: '2026-03-01T11:00:00.000Z' },
    { text: 'Half a thought' },
  ]);
});

test('keeps the draft of an intention', () => {
  expect(app.dispatch(getDrafts())).toEqual({ intention: { intention: 'What if', topic: null } });
});

test('applies the roll that exists only in the write-ahead log', () => {
  expect(journeysByMode.daily.moves).toMatchObject([{ roll: 6, landed: 6 }]);
});

test("opens another account's retained journal", async () => {
  const [{ journalId }] = app.getState().account.retainedJournals;

  const { journeys } = await app.journals.loadJournal(journalId);

  expect(journeys.listSummaries()).toMatchObject([{ intention: 'Retained question' }]);
});
