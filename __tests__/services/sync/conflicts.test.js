import { randomUUID } from 'node:crypto';
import { removeLastMove } from '../../../src/game/journey';
import {
  copyConflictingJourney,
  copyJourney,
  resolveJourneyConflict,
  resolveReflectionConflict,
} from '../../../src/services/sync/conflicts';
import { convertServerJourney } from '../../../src/services/sync/downloads';
import { createPlayedJourney, TIMESTAMP } from '../../../test/factories';

const context = { createId: randomUUID, now: TIMESTAMP };
const serverJourney = createPlayedJourney({ rolls: [6, 1], reflectionsBySeq: { 2: 'Original' } });
const localJourney = convertServerJourney(serverJourney);
const [reflection] = serverJourney.reflections;

describe('a copy', () => {
  const copy = copyJourney(localJourney, randomUUID);

  test('shares no id with its source', () => {
    const sourceIds = [localJourney, ...localJourney.moves, reflection].map(({ id }) => id);

    expect(sourceIds.filter((id) => JSON.stringify(copy).includes(id))).toEqual([]);
  });

  test('keeps each reflection on its move', () => {
    expect(copy.reflections).toMatchObject([{ moveId: copy.moves[1].id, text: 'Original' }]);
  });

  test('has no sync state', () => {
    expect(JSON.stringify(copy)).not.toMatch(/isSynced|confirmedHeader|baseUpdatedAt/);
  });

  test('of a multiplayer journey is a solo journey', () => {
    expect(copyJourney({ ...localJourney, mode: 'multiplayer' }, randomUUID).mode).toBe('full');
  });

  test('of a conflicting daily journey is abandoned', () => {
    expect(copyConflictingJourney({ ...localJourney, mode: 'daily' }, context)).toMatchObject({
      status: 'abandoned',
      endedAt: TIMESTAMP,
    });
  });
});

describe('resolveJourneyConflict', () => {
  const divergentJourney = { ...serverJourney, moves: createPlayedJourney({ rolls: [3] }).moves };

  test("copies the local moves and adopts the server's", () => {
    expect(resolveJourneyConflict(localJourney, divergentJourney, context)).toMatchObject({
      copy: { moves: [{ roll: 6 }, { roll: 1 }] },
      replacement: { id: localJourney.id, moves: [{ roll: 3 }] },
    });
  });

  test("gives the copy the server's text of a reflection that is unchanged locally", () => {
    const editedJourney = { ...divergentJourney, reflections: [{ ...reflection, text: 'Edited' }] };

    const { copy } = resolveJourneyConflict(localJourney, editedJourney, context);

    expect(copy.reflections).toMatchObject([{ text: 'Edited' }]);
  });

  test('withdraws a refused undo without a copy', () => {
    const fork = resolveJourneyConflict(removeLastMove(localJourney), serverJourney, context);

    expect(fork).toEqual({
      replacement: expect.objectContaining({ deletedMoveIds: [], isStale: true }),
    });
  });
});

describe('resolveReflectionConflict', () => {
  function resolveEdit(replacedVersions) {
    const journey = { reflections: [{ ...reflection, text: 'Edited', replacedVersions }] };
    const createId = () => 'new-id';
    return resolveReflectionConflict(journey, reflection.id, { serverJourney, createId })
      .reflections;
  }

  test("gives the text a new id when the server's version is from another device", () => {
    expect(resolveEdit([])).toMatchObject([{ id: 'new-id', text: 'Edited' }]);
  });

  test("keeps the id when the server's version is from this device", () => {
    expect(resolveEdit([TIMESTAMP])).toMatchObject([
      { id: reflection.id, baseUpdatedAt: TIMESTAMP },
    ]);
  });
});
