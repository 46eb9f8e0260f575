import { io } from 'socket.io-client';
import { API_URL } from '../support/environment';
import { createLobby, joinLobby, playTurn, setReady } from '../support/multiplayer';
import { captureScreen, test } from './capture';

const NAMES = ['Jonas', 'Amal', 'Priya', 'Kenji', 'Sofía', 'Oleksandr', 'Élodie'];
const ROUND_COUNT = 8;
const GOAL_SQUARE = 68;

/** Connects a ready player without a screen, who rolls on their turn while `isRolling` is true. */
async function connectScriptedPlayer(name, code) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`${API_URL}/auth/anonymous`, {
    method: 'POST',
    headers,
    body: '{"language":"en"}',
  });
  const { token, user } = await response.json();
  const socket = io(API_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  const player = { name, socket, isRolling: true, position: 0, session: null };

  function rollOnOwnTurn({ seq, currentTurn }) {
    if (player.isRolling && player.session.turnOrder[currentTurn] === user.id) {
      socket.emit('turn:roll', { expectedSeq: seq });
    }
  }

  socket.on('session:state', (session) => Object.assign(player, { session }));
  socket.on('turn:moved', (move) => {
    if (move.userId === user.id) {
      player.position = move.jumpedTo ?? move.landed;
    }
    rollOnOwnTurn(move);
  });
  await socket.emitWithAck(code ? 'session:join' : 'session:create', {
    name,
    code,
    boardId: 'classic',
  });
  await socket.emitWithAck('session:ready', { ready: true, intention: 'A private question' });
  return player;
}

test('joining', async ({ guest }) => {
  const { t } = guest;
  await guest.pressButtons(t('multiplayer.title'));
  await captureScreen(guest, 'lobby-entry');
  await guest.returnHome();
  await joinLobby(guest, 'Mara', 'ZZZZZZ');
  await captureScreen(guest, 'lobby-not-found');
  const host = await connectScriptedPlayer('Noor');
  const players = await Promise.all(
    NAMES.map((name) => connectScriptedPlayer(name, host.session.code)),
  );
  await guest.getField(t('multiplayer.code_label')).fill(host.session.code);
  await guest.pressButtons(t('multiplayer.join'));
  await captureScreen(guest, 'lobby-full');
  await Promise.all(players.map(({ socket }) => socket.emitWithAck('session:leave', {})));
  await guest.pressButtons(t('multiplayer.join'));
  await guest.getControl(t('lobby.write_question')).waitFor();
  await host.socket.emitWithAck('session:leave', {});
  await captureScreen(guest, 'lobby-new-host');
  [host, ...players].forEach(({ socket }) => socket.disconnect());
});

test('live board', async ({ guest }) => {
  const { t } = guest;
  const code = await createLobby(guest, 'Mara');
  await setReady(guest, t('intention.examples.decision'));
  await captureScreen(guest, 'lobby-waiting');
  const players = [];
  for (const name of NAMES) {
    players.push(await connectScriptedPlayer(name, code));
  }
  await captureScreen(guest, 'lobby-eight-players');
  await guest.pressButtons(t('lobby.start'));
  for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
    await guest.pressButtons(t('play.roll'));
  }
  await guest.getControl(t('play.roll')).waitFor();
  await captureScreen(guest, 'live-own-turn');
  const nextPlayer = players.find(({ position }) => position !== GOAL_SQUARE);
  nextPlayer.isRolling = false;
  await playTurn(guest, nextPlayer.name);
  await captureScreen(guest, 'live-their-turn');
  nextPlayer.socket.disconnect();
  await captureScreen(guest, 'live-player-away');
  await guest.setOffline(true);
  await captureScreen(guest, 'live-offline');
  await guest.setOffline(false);
  await guest.getControl(t('live.skip')).waitFor();
  await guest.pressButtons(t('live.menu'));
  await guest.answerDialog(t('multiplayer.end'));
  await guest.answerDialog(t('multiplayer.end'));
  await captureScreen(guest, 'live-ended');
  players.forEach(({ socket }) => socket.disconnect());
});

test('reconnecting', async ({ guest }) => {
  await guest.page.routeWebSocket(/socket\.io/, (webSocket) => webSocket.close());
  await guest.page.reload();
  await guest.pressButtons(guest.t('multiplayer.title'));
  await guest.getText(guest.t('multiplayer.reconnecting')).waitFor();
  await captureScreen(guest, 'lobby-reconnecting');
});
