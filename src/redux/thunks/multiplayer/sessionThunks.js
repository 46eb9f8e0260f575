import { normalizeText } from '../../../game/text';
import { ApiError } from '../../../services/api/ApiError';
import {
  membershipReceived,
  selectMembership,
  selectSession,
  sessionLeft,
} from '../../slices/multiplayerSlice';
import { showErrorToast } from '../../slices/toastsSlice';
import { selectCurrentBoardId } from '../../slices/unlocksSlice';
import { loadJourney } from '../journeyThunks';
import { changeDisplayName } from '../settingsThunks';
import { requestFullSync } from '../sync/syncThunks';

export const LOBBY_DRAFT_KEY = 'lobby';

const STALE_STATE_CODES = ['stale_seq', 'not_your_turn'];

export function emitSessionEvent(name, payload) {
  return (dispatch, getState, { socket }) => socket.emitEvent(name, payload);
}

/** Asks for the state of the player's session, if there is one. The next silence retries it. */
export function rejoinSession() {
  return async (dispatch, getState, { api }) => {
    try {
      if (!selectSession(getState())) {
        const { session: liveSession } = await api.getCurrentSession();
        // Without a live session the known membership stays, so that the join reports how it ended.
        dispatch(membershipReceived(liveSession ?? selectMembership(getState())));
      }
      const membership = selectMembership(getState());
      const session = selectSession(getState()) ?? membership;
      if (session && session.status !== 'ended') {
        await dispatch(emitSessionEvent('session:join', { sessionId: session.id }));
      }
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      if (error.code === 'session_not_found') {
        dispatch(sessionLeft());
        dispatch(showErrorToast(error));
        dispatch(requestFullSync());
      }
    }
  };
}

/** Joins the session with `code`, or without one creates a session on the current board. */
export function enterSession({ name, code }) {
  return async (dispatch, getState) => {
    const [eventName, fields] = code
      ? ['session:join', { code }]
      : ['session:create', { boardId: selectCurrentBoardId(getState()) }];
    dispatch(changeDisplayName(name));
    await dispatch(emitSessionEvent(eventName, { ...fields, name: normalizeText(name) }));
  };
}

/** Emits 'turn:roll' or 'turn:skip', and resolves to whether the server applied it. */
export function emitTurnEvent(eventName) {
  return async (dispatch, getState) => {
    try {
      await dispatch(emitSessionEvent(eventName, { expectedSeq: selectSession(getState()).seq }));
      return true;
    } catch (error) {
      if (!STALE_STATE_CODES.includes(error.code)) {
        throw error;
      }
      await dispatch(rejoinSession());
      return false;
    }
  };
}

/** Has the server roll. Resolves to the move once it is on the device, or to null. */
export function playLiveRoll(journeyId) {
  return async (dispatch) => {
    if (!(await dispatch(emitTurnEvent('turn:roll')))) {
      return null;
    }
    // `turn:moved` precedes the acknowledgement, so its write is queued before this read.
    return (await dispatch(loadJourney(journeyId)))?.moves.at(-1) ?? null;
  };
}
