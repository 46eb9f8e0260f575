import { removeLastMove } from '../../../src/game/journey';
import { applyServerJourney } from '../../../src/services/sync/downloads';
import { requiresSync } from '../../../src/services/sync/syncStatus';
import { createPlayedJourney } from '../../../test/factories';

const serverJourney = createPlayedJourney({ rolls: [6, 1], reflectionsBySeq: { 1: 'Text' } });
const syncedJourney = applyServerJourney(null, serverJourney);

test("does not upload a downloaded journey or the server's move tombstones", () => {
  expect(requiresSync(applyServerJourney(null, removeLastMove(serverJourney)))).toBe(false);
});

test('replaces a journey that has no unsynced changes', () => {
  expect(applyServerJourney(syncedJourney, removeLastMove(serverJourney)).position).toBe(6);
});

test('keeps a journey with unsynced changes and marks it stale', () => {
  expect(applyServerJourney(removeLastMove(syncedJourney), serverJourney)).toMatchObject({
    position: 6,
    isStale: true,
  });
});
