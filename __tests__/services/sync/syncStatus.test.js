import { convertServerJourney } from '../../../src/services/sync/downloads';
import { getSyncStatus, hasUnsyncedWriting } from '../../../src/services/sync/syncStatus';
import { createPlayedJourney } from '../../../test/factories';

const syncedJourney = convertServerJourney(createPlayedJourney());

test.each([
  ['a reworded intention', true, { intention: 'Should I stay?' }],
  ['a reflection', true, { reflections: [{ text: 'Text' }] }],
  ["a player's message", true, { messages: [{ role: 'user' }] }],
  ["a guide's message", false, { messages: [{ role: 'guide' }] }],
  ['a move', false, { moves: [{ roll: 6 }] }],
])('hasUnsyncedWriting for %s is %s', (_, expected, changes) => {
  expect(hasUnsyncedWriting({ ...syncedJourney, ...changes })).toBe(expected);
});

test.each([
  ['a skipped download', 'synced', { isStale: true }],
  ['a deleted reflection', 'pending', { deletedReflectionIds: ['reflection'] }],
  ['an error code', 'rejected', { syncErrorCode: 'id_conflict' }],
])('the status of a journey with %s is %s', (_, expected, changes) => {
  expect(getSyncStatus({ ...syncedJourney, ...changes })).toBe(expected);
});
