import { appendMove, setEndedStatus, setMoveReading } from '../../game/journey';
import { ApiError } from '../../services/api/ApiError';
import { selectJourney } from '../slices/journalSlice';
import { selectLanguage } from '../slices/settingsSlice';
import { editJourney, startJourney } from './journeyThunks';
import { selectCanRequestReadings } from './readingThunks';

/** Resolves to the personal reading of a square without storing it, or to null when unavailable. */
export function requestUnsavedReading({ boardId, squareNumber, intention, topic }) {
  return async (dispatch, getState, { api }) => {
    if (!selectCanRequestReadings(getState())) {
      return null;
    }
    try {
      const language = selectLanguage(getState());
      // `seq` selects the reading's opening, so different cards open differently.
      const seq = squareNumber;
      return await api.createReading({ boardId, squareNumber, intention, topic, language, seq });
    } catch (error) {
      if (error instanceof ApiError) {
        return null;
      }
      throw error;
    }
  };
}

/** Saves a drawn card as a completed journey with one move, and resolves to the journey's id. */
export function saveCard({ squareNumber, reading, ...journeyFields }) {
  return (dispatch, getState, { random }) => {
    const move = {
      roll: null,
      from: 0,
      landed: squareNumber,
      jumpedTo: null,
      outcome: 'drawn',
      readingText: reading?.text ?? '',
      requiresSupportMessage: reading?.requiresSupportMessage ?? false,
    };

    function completeWithCard(journey) {
      const now = journey.startedAt;
      return setEndedStatus(
        appendMove(journey, move, { id: random.createId(), now }),
        'completed',
        now,
      );
    }

    return dispatch(startJourney({ ...journeyFields, mode: 'card' }, completeWithCard));
  };
}

/** Adds `reading` to a saved card that has none. */
export function saveCardReading(journeyId, reading) {
  return async (dispatch, getState) => {
    const move = selectJourney(getState(), journeyId)?.moves[0];
    if (move && !move.readingText) {
      await dispatch(
        editJourney(journeyId, (journey) => setMoveReading(journey, move.id, reading)),
      );
    }
  };
}
