import { getPositionAfterMove } from '../../game/applyRoll';
import { setMoveReading } from '../../game/journey';
import { getEarlierVisits, isVisit } from '../../game/journeyStatistics';
import { ApiError } from '../../services/api/ApiError';
import { selectAccount } from '../slices/accountSlice';
import { selectJourney } from '../slices/journalSlice';
import { readingRequested, readingSettled, selectIsReadingLoading } from '../slices/readingsSlice';
import { selectLanguage } from '../slices/settingsSlice';
import { selectIsOnline } from '../slices/syncSlice';
import { showErrorToast } from '../slices/toastsSlice';
import { editJourney } from './journeyThunks';

function createReadingRequest(journey, move, language) {
  return {
    boardId: journey.boardId,
    squareNumber: getPositionAfterMove(move),
    language,
    intention: journey.intention,
    topic: journey.topic,
    seq: move.seq,
    jumpedFrom: move.jumpedTo ? move.landed : undefined,
    visitCount: getEarlierVisits(journey, move).length + 1,
  };
}

function isReadingMissing(state, move) {
  return isVisit(move) && !move.readingText && !selectIsReadingLoading(state, move.id);
}

export function selectCanRequestReadings(state) {
  return selectIsOnline(state) && selectAccount(state).user !== null;
}

/** Fetches and stores the personal reading of `move`. Resolves to whether one was stored. */
export function requestReading(journey, move) {
  return async (dispatch, getState, { api }) => {
    if (!selectCanRequestReadings(getState()) || !isReadingMissing(getState(), move)) {
      return false;
    }
    dispatch(readingRequested(move.id));
    try {
      const request = createReadingRequest(journey, move, selectLanguage(getState()));
      const reading = await api.createReading(request);
      const editedJourney = await dispatch(
        editJourney(journey.id, (stored) => setMoveReading(stored, move.id, reading)),
      );
      return Boolean(editedJourney && reading.text);
    } catch (error) {
      // The reading panel reports a failed request itself.
      if (!(error instanceof ApiError)) {
        dispatch(showErrorToast(error));
      }
      return false;
    } finally {
      dispatch(readingSettled(move.id));
    }
  };
}

/** Fetches the readings that a loaded journey lacks, newest first, until a request fails. */
export function requestMissingReadings(journeyId) {
  return async (dispatch, getState) => {
    const journey = selectJourney(getState(), journeyId);
    const move = journey?.moves.findLast((candidate) => isReadingMissing(getState(), candidate));
    if (move && (await dispatch(requestReading(journey, move)))) {
      await dispatch(requestMissingReadings(journeyId));
    }
  };
}
