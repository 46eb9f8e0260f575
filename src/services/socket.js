import { ApiError } from './api/ApiError';

const ACK_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 15_000;
const HANDSHAKE_RETRY_DELAY_MS = 2000;

/** The one Socket.IO client. `createSocket` is socket.io-client's `io`. */
export function createSessionSocket({ url, getToken, createSocket }) {
  let socket = null;

  /**
   * Connects and returns the function that disconnects. `listeners` has `onEvent(name, payload)`,
   * `onConnect`, `onDisconnect`, `onTokenRejected`, and `onSilence`, which repeats while no event
   * arrives, because a broadcast can be lost without a disconnect.
   */
  function openConnection(listeners) {
    const connection = createSocket(url, {
      transports: ['websocket'],
      timeout: ACK_TIMEOUT_MS,
      forceNew: true,
      auth: (sendAuth) => sendAuth({ token: getToken() }),
    });
    let silenceTimer = null;
    let retryTimer = null;
    socket = connection;

    function restartSilenceTimer() {
      clearInterval(silenceTimer);
      silenceTimer = setInterval(listeners.onSilence, SILENCE_TIMEOUT_MS);
    }

    function handleFailure(reason) {
      clearInterval(silenceTimer);
      listeners.onDisconnect();
      if (reason === 'not_authenticated') {
        listeners.onTokenRejected();
      } else if (!connection.active) {
        // Socket.IO does not reconnect after the server refuses or closes the connection.
        retryTimer = setTimeout(() => connection.connect(), HANDSHAKE_RETRY_DELAY_MS);
      }
    }

    connection.on('connect', () => {
      restartSilenceTimer();
      listeners.onConnect();
    });
    connection.on('connect_error', (error) => handleFailure(error.message));
    connection.on('disconnect', handleFailure);
    connection.onAny((name, payload) => {
      restartSilenceTimer();
      listeners.onEvent(name, payload);
    });

    return () => {
      connection.disconnect();
      clearInterval(silenceTimer);
      clearTimeout(retryTimer);
    };
  }

  /** Resolves when the server has applied the event, or rejects with an `ApiError`. */
  async function emitEvent(name, payload = {}) {
    // Socket.IO would buffer the event and send it after a reconnect, when it may be stale.
    const acknowledgement = socket?.connected
      ? await socket
          .timeout(ACK_TIMEOUT_MS)
          .emitWithAck(name, payload)
          .catch(() => null)
      : null;
    if (!acknowledgement?.ok) {
      const code = acknowledgement?.code ?? 'network_error';
      throw new ApiError({ code, detail: `event=${name} was not applied` });
    }
  }

  return { openConnection, emitEvent };
}
