import { tokenRejected } from '../../slices/accountSlice';
import { selectSession, socketClosed, socketStatusChanged } from '../../slices/multiplayerSlice';
import { showErrorToast } from '../../slices/toastsSlice';
import { SERVER_EVENT_HANDLERS } from './eventThunks';
import { rejoinSession } from './sessionThunks';

/**
 * Connects the socket and returns the function that closes it. With `resumesMembership` the player
 * returns to their live session; without it they are about to enter another.
 */
export function openSocket({ resumesMembership }) {
  return (dispatch, getState, { lifecycle, socket }) => {
    async function handleEvent(name, payload) {
      try {
        if (name in SERVER_EVENT_HANDLERS) {
          await dispatch(SERVER_EVENT_HANDLERS[name](payload));
        }
      } catch (error) {
        dispatch(showErrorToast(error));
      }
    }

    function refreshSession() {
      if (selectSession(getState()) || resumesMembership) {
        dispatch(rejoinSession());
      }
    }

    const unsubscribe = lifecycle.subscribeToAppState((isActive) => isActive && refreshSession());
    const closeConnection = socket.openConnection({
      onEvent: handleEvent,
      onConnect() {
        dispatch(socketStatusChanged('connected'));
        refreshSession();
      },
      onDisconnect: () => dispatch(socketStatusChanged('disconnected')),
      onSilence: refreshSession,
      onTokenRejected: () => dispatch(tokenRejected()),
    });

    return () => {
      unsubscribe();
      closeConnection();
      dispatch(socketClosed());
    };
  };
}
