import { removeLastMove, setEndedStatus, setMoveReading } from '../../../src/game/journey';
import { convertServerJourney } from '../../../src/services/sync/downloads';
import { getSyncStatus } from '../../../src/services/sync/syncStatus';
import {
  confirmJourneyUpload,
  confirmReflectionUpload,
  createJourneyUpload,
} from '../../../src/services/sync/uploads';
import { createPlayedJourney, TIMESTAMP } from '../../../test/factories';

const journey = createPlayedJourney({ rolls: [6, 1] });
const addReading = (target) => setMoveReading(target, journey.moves[1].id, { text: 'Reading' });
const abandonJourney = (target) => setEndedStatus(target, 'abandoned', TIMESTAMP);

test('uploads only the unconfirmed moves', () => {
  const upload = createJourneyUpload(addReading(convertServerJourney(journey)));

  expect(upload.moves).toMatchObject([{ seq: 2, readingText: 'Reading' }]);
});

test('sends the ended status only with the last batch of moves', () => {
  const longJourney = abandonJourney(createPlayedJourney({ rolls: Array(61).fill(1) }));

  const firstUpload = createJourneyUpload(longJourney);
  const lastUpload = createJourneyUpload(confirmJourneyUpload(longJourney, firstUpload));

  expect(firstUpload).toMatchObject({ status: 'awaiting_entry', endedAt: null });
  expect(lastUpload).toMatchObject({ status: 'abandoned', moves: [{ seq: 61 }] });
});

test('marks a journey as synced once its upload is confirmed', () => {
  expect(getSyncStatus(confirmJourneyUpload(journey, createJourneyUpload(journey)))).toBe('synced');
});

test.each([
  ['a reading', addReading],
  ['an undo', removeLastMove],
  ['a status change', abandonJourney],
])('leaves %s that followed the upload pending', (_, changeJourney) => {
  const upload = createJourneyUpload(journey);

  expect(getSyncStatus(confirmJourneyUpload(changeJourney(journey), upload))).toBe('pending');
});

test('bases a reflection that was edited during its upload on the uploaded version', () => {
  const reflections = [{ id: 'reflection', updatedAt: '2027-01-08T12:00:05.000Z' }];

  const result = confirmReflectionUpload(
    { reflections },
    { id: 'reflection', updatedAt: TIMESTAMP },
  );

  expect(result.reflections).toMatchObject([{ baseUpdatedAt: TIMESTAMP, isSynced: false }]);
});
