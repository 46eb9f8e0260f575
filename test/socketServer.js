import { EventEmitter } from 'node:events';
import { appendMove, isUncancelledSix, resolveRoll } from '../src/game/journey';
import { createPlayedJourney } from './factories';

export const SESSION_CODE = 'K7MP4X';

/** The part of socket.io-client's Socket that the app uses. The token is the user's id. */
function createClientSocket(auth, handleEvent) {
  const socket = new EventEmitter();
  let userId;
  auth(({ token }) => {
    userId = token;
  });

  function setConnected(isConnected) {
    socket.connected = isConnected;
    socket.emit(isConnected ? 'connect' : 'disconnect');
  }

  Promise.resolve().then(() => setConnected(true));
  return Object.assign(socket, {
    active: true,
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    onAny: (listener) => socket.on('any', listener),
    timeout: () => ({ emitWithAck: async (name, payload) => handleEvent(userId, name, payload) }),
  });
}

/** An in-memory server with one session. `handleEvent` also lets a test act as another player. */
export function createSocketServer({ createId, drawInteger }) {
  const server = {
    sockets: [],
    session: null,
    journeys: {},
    isBroadcasting: true,
    createSocket,
    handleEvent,
  };
  const findPlayer = (userId) => server.session.players.find((player) => player.userId === userId);

  function broadcastEvent(name, payload) {
    const recipients = server.sockets.filter((socket) => socket.connected && server.isBroadcasting);
    recipients.forEach((socket) => socket.emit('any', name, JSON.parse(JSON.stringify(payload))));
  }

  function addPlayer(userId, name) {
    server.session.players.push({ userId, name, position: 0, ready: false, isConnected: true });
  }

  function passTurn() {
    server.session.currentTurn = (server.session.currentTurn + 1) % server.session.players.length;
  }

  function playTurn(userId) {
    const { session } = server;
    const move = resolveRoll(server.journeys[userId], drawInteger());
    const moveId = createId();
    const journey = appendMove(server.journeys[userId], move, {
      id: moveId,
      now: session.serverTime,
    });
    server.journeys[userId] = journey;
    session.seq += 1;
    if (!isUncancelledSix(move)) {
      passTurn();
    }
    const lastMove = { ...move, moveId, moveSeq: journey.moves.length, seq: session.seq };
    Object.assign(findPlayer(userId), { position: journey.position, lastMove });
    broadcastEvent('turn:moved', { ...lastMove, userId, currentTurn: session.currentTurn });
  }

  const stateChanges = {
    'session:create'(hostId, { boardId, name }) {
      const counters = { seq: 0, version: 0, currentTurn: 0 };
      server.session = {
        id: createId(),
        code: SESSION_CODE,
        status: 'lobby',
        players: [],
        boardId,
        hostId,
        ...counters,
      };
      addPlayer(hostId, name);
    },
    'session:join': (userId, { name }) => findPlayer(userId) ?? addPlayer(userId, name),
    'session:ready'(userId, { ready, intention }) {
      findPlayer(userId).ready = ready;
      server.journeys[userId] = ready && createPlayedJourney({ mode: 'multiplayer', intention });
    },
    'session:remove'(hostId, { userId }) {
      server.session.players = server.session.players.filter((player) => player.userId !== userId);
      broadcastEvent('session:ended', { id: server.session.id, reason: 'removed' });
    },
    'session:start'() {
      server.session.status = 'playing';
      for (const player of server.session.players) {
        player.journeyId = server.journeys[player.userId].id;
      }
    },
    'session:end'() {
      server.session.status = 'ended';
    },
    'turn:skip'() {
      server.session.seq += 1;
      passTurn();
    },
    disconnect(userId) {
      Object.assign(findPlayer(userId), {
        isConnected: false,
        disconnectedAt: new Date().toISOString(),
      });
    },
  };

  function handleEvent(userId, name, payload = {}) {
    if (payload.code && payload.code !== server.session?.code) {
      return { ok: false, code: 'session_not_found' };
    }
    if (name === 'turn:roll') {
      playTurn(userId);
    } else {
      stateChanges[name](userId, payload);
      server.session.version += 1;
      server.session.serverTime = new Date().toISOString();
      broadcastEvent('session:state', server.session);
    }
    return { ok: true };
  }

  function createSocket(url, { auth }) {
    server.sockets.push(createClientSocket(auth, handleEvent));
    return server.sockets.at(-1);
  }

  return server;
}
