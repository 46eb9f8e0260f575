import { fireEvent, screen } from '@testing-library/react-native';
import { GUEST_USER } from '../../test/fakeApi';
import { HOST_ID, joinStartedGame } from '../../test/multiplayerHelpers';
import {
  advanceTime,
  getLastAnnouncement,
  pressControl,
  rollDie,
  runAndSettle,
} from '../../test/renderApp';
import { SESSION_CODE } from '../../test/socketServer';

async function rollAsHost({ random, socketServer }, roll) {
  random.nextIntegers.push(roll);
  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'turn:roll'));
}

test('shows the personal reading of the own move', async () => {
  const services = await joinStartedGame();
  await rollAsHost(services, 2);

  await rollDie(services, 6);

  expect(screen.getByText('Personal reading for square 6.')).toBeOnTheScreen();
});

test('sends one roll for a double tap', async () => {
  const services = await joinStartedGame();
  await rollAsHost(services, 2);
  services.random.nextIntegers.push(6, 6);
  const button = screen.getByRole('button', { name: 'Roll' });

  await runAndSettle(() => [fireEvent.press(button), fireEvent.press(button)]);

  expect(services.socketServer.journeys[GUEST_USER.id].moves).toHaveLength(1);
});

test('catches up on moves missed while disconnected', async () => {
  const services = await joinStartedGame();
  const [socket] = services.socketServer.sockets;
  await runAndSettle(socket.disconnect);
  await rollAsHost(services, 6);

  await runAndSettle(socket.connect);

  expect(screen.getByLabelText('Mara, Square 6')).toBeOnTheScreen();
});

test('rejoins when a move reveals a gap in seq', async () => {
  const services = await joinStartedGame();
  services.socketServer.isBroadcasting = false;
  await rollAsHost(services, 6);
  services.socketServer.isBroadcasting = true;

  await rollAsHost(services, 1);

  expect(screen.getByLabelText('Mara, Square 7')).toBeOnTheScreen();
});

test('recovers a lost broadcast after a long silence', async () => {
  const services = await joinStartedGame();
  services.socketServer.isBroadcasting = false;
  await rollAsHost(services, 2);
  services.socketServer.isBroadcasting = true;

  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Roll' })).toBeEnabled();
});

test.each([
  [58_000, 0],
  [60_000, 1],
])(
  '%i ms after the current player disconnects, a guest has %i skip buttons',
  async (elapsedMs, expectedCount) => {
    const { socketServer } = await joinStartedGame();
    await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'disconnect'));

    await advanceTime(elapsedMs);

    expect(screen.queryAllByRole('button', { name: 'Skip this turn' })).toHaveLength(expectedCount);
  },
);

test('leads to the own journey when the host ends the game', async () => {
  const { socketServer } = await joinStartedGame();

  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'session:end'));

  expect(screen.getByRole('button', { name: 'See your journey' })).toBeOnTheScreen();
});

test('returns to sign-in when the handshake rejects the token', async () => {
  const { socketServer } = await joinStartedGame();

  await runAndSettle(() =>
    socketServer.sockets[0].emit('connect_error', new Error('not_authenticated')),
  );

  expect(screen.getByText(/Your guest access has ended/)).toBeOnTheScreen();
});

test('ignores a state that does not list the player', async () => {
  const { socketServer } = await joinStartedGame();
  socketServer.session.players.pop();

  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'session:join'));

  expect(screen.getByRole('button', { name: 'Reflect' })).toBeOnTheScreen();
});

test('announces no move while another screen covers the board', async () => {
  const services = await joinStartedGame();
  await pressControl('Reflect');

  await rollAsHost(services, 2);

  expect(getLastAnnouncement()).not.toContain('Rolled 2');
});

test('stays on the board for an invitation link to the own session', async () => {
  const { links } = await joinStartedGame();

  await runAndSettle(() => links.openUrl(`aroha://join/${SESSION_CODE}`));

  expect(screen.getByRole('button', { name: 'Reflect' })).toBeOnTheScreen();
});

test('returns to the board from an invitation link to another session', async () => {
  const { links } = await joinStartedGame();
  await runAndSettle(() => links.openUrl('aroha://join/ZZZZZZ'));

  await pressControl(/^Return to your game/);

  expect(screen.getByRole('button', { name: 'Reflect' })).toBeOnTheScreen();
});

test('shows no join form while a member is rejoining', async () => {
  const { socketServer } = await joinStartedGame();
  await pressControl('Back');
  socketServer.isBroadcasting = false;

  await pressControl(/^Return to your game/);

  expect(screen.queryByLabelText('Game code')).toBeNull();
});

test('closes the board when its journey is deleted after the game', async () => {
  const { socketServer } = await joinStartedGame();
  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'session:end'));

  for (const name of ['See your journey', 'Delete journey', 'Delete']) {
    await pressControl(name);
  }

  expect(screen.getByRole('button', { name: 'Start Quest' })).toBeOnTheScreen();
});

test('offers no return to the game after its journey is deleted', async () => {
  const { api } = await joinStartedGame();
  api.deleteJourney.mockImplementation(async () => {
    api.getCurrentSession.mockResolvedValue({ session: null });
  });

  for (const name of ['Back', 'Journal', /^Should I move/, 'Delete journey', 'Delete', 'Back']) {
    await pressControl(name);
  }

  expect(screen.queryByRole('button', { name: /^Return to your game/ })).toBeNull();
});
