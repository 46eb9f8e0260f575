import { appendMove } from '../../../game/journey';
import { findPlayer } from '../../../game/session';
import { selectUserId } from '../../slices/accountSlice';
import {
  moveReceived,
  selectSession,
  sessionLeft,
  sessionReceived,
} from '../../slices/multiplayerSlice';
import { toastShown } from '../../slices/toastsSlice';
import { writeDraft } from '../draftThunks';
import { editJourney, loadJourney } from '../journeyThunks';
import { requestFullSync } from '../sync/syncThunks';
import { LOBBY_DRAFT_KEY, rejoinSession } from './sessionThunks';

/** Downloads the player's journey when the device lacks it, a move of it, or its end. */
function catchUpOwnJourney() {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    const { journeyId, lastMove } = findPlayer(session, selectUserId(getState()));
    if (!journeyId) {
      return;
    }
    const journey = await dispatch(loadJourney(journeyId));
    if (!journey || journey.moves.length < lastMove?.moveSeq || session.status === 'ended') {
      dispatch(requestFullSync());
    }
  };
}

function storeOwnMove(journeyId, { moveId, moveSeq, roll, from, landed, jumpedTo, outcome }) {
  return async (dispatch, getState, { clock }) => {
    const move = { roll, from, landed, jumpedTo, outcome };
    const journey = await dispatch(
      editJourney(journeyId, (stored) =>
        stored.moves.length + 1 === moveSeq
          ? appendMove(stored, move, { id: moveId, now: clock.getTimestamp() })
          : stored,
      ),
    );
    if (!journey || journey.moves.length < moveSeq) {
      dispatch(requestFullSync());
    }
  };
}

function handleState(session) {
  return async (dispatch, getState, { clock }) => {
    const knownSession = selectSession(getState());
    const isKnown = knownSession?.id === session.id;
    const isMember = findPlayer(session, selectUserId(getState())) !== undefined;
    if (!isMember || (isKnown && session.version < knownSession.version)) {
      return;
    }
    if (isKnown && session.seq < knownSession.seq) {
      await dispatch(rejoinSession());
      return;
    }
    dispatch(sessionReceived({ session, now: clock.getTimestamp() }));
    await dispatch(catchUpOwnJourney());
    if (session.status === 'playing' && knownSession?.status !== 'playing') {
      await dispatch(writeDraft(LOBBY_DRAFT_KEY, null));
    }
  };
}

function handleMove(event) {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session || event.seq <= session.seq) {
      return;
    }
    if (event.seq > session.seq + 1 || session.status === 'lobby') {
      await dispatch(rejoinSession());
      return;
    }
    dispatch(moveReceived(event));
    if (event.userId === selectUserId(getState())) {
      await dispatch(storeOwnMove(findPlayer(session, event.userId).journeyId, event));
    }
  };
}

// Every other reason is preceded by a state whose status is 'ended'.
function handleEnd({ id, reason }) {
  return (dispatch, getState) => {
    if (selectSession(getState())?.id !== id || (reason !== 'left' && reason !== 'removed')) {
      return;
    }
    dispatch(sessionLeft());
    dispatch(requestFullSync());
    if (reason === 'removed') {
      dispatch(toastShown({ messageKey: 'lobby.removed', tone: 'info', isPersistent: true }));
    }
  };
}

/** Thunk creators by server event. The other events repeat what these and the acks carry. */
export const SERVER_EVENT_HANDLERS = {
  'session:state': handleState,
  'turn:moved': handleMove,
  'session:ended': handleEnd,
};
