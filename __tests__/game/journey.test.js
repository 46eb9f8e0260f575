import {
  canUndoLastMove,
  removeLastMove,
  setEndedStatus,
  setIntention,
  setMoveReading,
} from '../../src/game/journey';
import { createPlayedJourney, ROLLS_TO_GOAL, TIMESTAMP } from '../../test/factories';

test('logs a failed entry without leaving position 0', () => {
  expect(createPlayedJourney({ rolls: [3] })).toMatchObject({
    position: 0,
    status: 'awaiting_entry',
    moves: [{ seq: 1, roll: 3, outcome: 'not_entered' }],
  });
});

test('completes when an arrow ends on the goal', () => {
  expect(createPlayedJourney({ rolls: ROLLS_TO_GOAL })).toMatchObject({
    position: 68,
    status: 'completed',
    endedAt: TIMESTAMP,
  });
});

test('awaits entry again after three sixes from position 0', () => {
  expect(createPlayedJourney({ rolls: [6, 6, 6] }).status).toBe('awaiting_entry');
});

test('counts sixes from zero after a cancellation', () => {
  expect(createPlayedJourney({ rolls: [6, 6, 6, 6] }).position).toBe(6);
});

test('reopens the journey when the goal move is undone', () => {
  expect(removeLastMove(createPlayedJourney({ rolls: ROLLS_TO_GOAL }))).toMatchObject({
    position: 50,
    status: 'in_progress',
    endedAt: null,
  });
});

test('keeps the reflection of an undone move on the journey', () => {
  const journey = createPlayedJourney({ rolls: [6], reflectionsBySeq: { 1: 'Keep this.' } });

  expect(removeLastMove(journey).reflections).toMatchObject([{ moveId: null, text: 'Keep this.' }]);
});

test('allows no undo after the journey was ended early', () => {
  const journey = setEndedStatus(createPlayedJourney({ rolls: [6] }), 'abandoned', TIMESTAMP);

  expect(canUndoLastMove(journey)).toBe(false);
});

test('never replaces a stored reading', () => {
  const journey = createPlayedJourney({ rolls: [6] });
  const moveId = journey.moves[0].id;

  const result = setMoveReading(setMoveReading(journey, moveId, { text: 'First' }), moveId, {
    text: 'Second',
  });

  expect(result.moves[0].readingText).toBe('First');
});

test('gives a reworded intention a later timestamp when the clock was set back', () => {
  const journey = setIntention(
    createPlayedJourney(),
    { intention: 'Why move?' },
    '2020-01-01T00:00:00.000Z',
  );

  expect(journey.intentionUpdatedAt).toBe('2027-01-08T12:00:00.001Z');
});
