import { DIE_FACE_COUNT } from '../../game/applyRoll';
import {
  appendMove,
  canUndoLastMove,
  isJourneyEnded,
  removeLastMove,
  resolveRoll,
} from '../../game/journey';
import { getEntryPrompt } from '../../utils/entryPrompts';
import { editJourney } from './journeyThunks';
import { requestReading } from './readingThunks';

/**
 * Plays one roll: `enteredRoll` from a physical die, or else the app's die. Resolves to the move
 * once it is on the device, or to null when the journey accepts no roll. It waits for no request.
 * `reserveRoll(transaction)` runs in the move's transaction and returns whether to allow it.
 */
export function playRoll(journeyId, enteredRoll, reserveRoll = () => true) {
  return async (dispatch, getState, { clock, random }) => {
    const moveId = random.createId();

    function appendRoll(journey, transaction) {
      if (isJourneyEnded(journey) || !reserveRoll(transaction)) {
        return journey;
      }
      const move = resolveRoll(journey, enteredRoll ?? random.drawInteger(DIE_FACE_COUNT));
      const readingText =
        move.outcome === 'not_entered'
          ? getEntryPrompt(journey, { seq: journey.moves.length + 1 })
          : '';
      const now = clock.getTimestamp();
      return appendMove(journey, { ...move, readingText }, { id: moveId, now });
    }

    const journey = await dispatch(editJourney(journeyId, appendRoll));
    const move = journey?.moves.at(-1);
    if (move?.id !== moveId) {
      return null;
    }
    dispatch(requestReading(journey, move));
    return move;
  };
}

export function undoLastMove(journeyId) {
  return editJourney(journeyId, (journey) =>
    canUndoLastMove(journey) ? removeLastMove(journey) : journey,
  );
}
