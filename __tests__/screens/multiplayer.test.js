import { fireEvent, screen } from '@testing-library/react-native';
import { createFeedPage, GUEST_USER } from '../../test/fakeApi';
import { createFakeServices } from '../../test/fakeServices';
import {
  advanceTime,
  getLastAnnouncement,
  pressControl,
  renderAsGuest,
  rollDie,
  runAndSettle,
  typeText,
} from '../../test/renderApp';
import { SESSION_CODE } from '../../test/socketServer';

const HOST_ID = 'host-1';

async function joinLobby() {
  const services = await renderAsGuest();
  const { socketServer } = services;
  socketServer.handleEvent(HOST_ID, 'session:create', { boardId: 'classic', name: 'Mara' });
  socketServer.handleEvent(HOST_ID, 'session:ready', { ready: true, intention: 'Private' });
  await pressControl(/^Multiplayer/);
  await typeText('Your name', 'Jonas');
  await typeText('Game code', SESSION_CODE.toLowerCase());
  await pressControl('Join');
  return services;
}

/** Joins the game of a host named Mara, whose turn is first. */
async function joinStartedGame() {
  const services = await joinLobby();
  const { api, socketServer } = services;
  await pressControl('Write your question');
  await typeText('Your question', 'Should I move city?');
  await pressControl('I am ready');
  api.getCurrentSession.mockResolvedValue({
    session: { id: socketServer.session.id, code: SESSION_CODE, boardId: 'classic' },
  });
  api.listJourneyChanges.mockImplementation(async () =>
    createFeedPage([socketServer.journeys[GUEST_USER.id]]),
  );
  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'session:start'));
  return services;
}

async function rollAsHost({ random, socketServer }, roll) {
  random.nextIntegers.push(roll);
  await runAndSettle(() => socketServer.handleEvent(HOST_ID, 'turn:roll'));
}

test('fills in the code of an invitation link that arrived before onboarding', async () => {
  const services = createFakeServices();
  services.links.getInitialUrl.mockResolvedValue('aroha://join/k7mp4x');

  await renderAsGuest(services);

  expect(screen.getByLabelText('Game code')).toHaveDisplayValue('K7MP4X');
});

test('disables the lobby while offline', async () => {
  const { network } = await renderAsGuest();
  await pressControl(/^Multiplayer/);

  await runAndSettle(() => network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
});

describe('the host of a lobby', () => {
  async function createLobby() {
    const services = await renderAsGuest();
    await pressControl(/^Multiplayer/);
    await typeText('Your name', 'Mara');
    await pressControl('Create');
    return services;
  }

  test('copies the code', async () => {
    const { sharing } = await createLobby();

    await pressControl('Copy code');

    expect(sharing.copyText).toHaveBeenCalledWith('K7MP4X');
  });

  test('shares an invitation link', async () => {
    const { sharing } = await createLobby();

    await pressControl('Invite');

    expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('aroha://join/K7MP4X'));
  });
});

test('closes the question page when the host removes the player', async () => {
  const { socketServer } = await joinLobby();
  await pressControl('Write your question');

  await runAndSettle(() =>
    socketServer.handleEvent(HOST_ID, 'session:remove', { userId: GUEST_USER.id }),
  );

  expect(screen.queryByRole('button', { name: 'I am ready' })).toBeNull();
});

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

test('joins from the return key of the code input', async () => {
  await renderAsGuest();
  await pressControl(/^Multiplayer/);
  await typeText('Your name', 'Jonas');
  await typeText('Game code', 'ZZZZZZ');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Game code'), 'submitEditing'));

  expect(screen.getByRole('alert')).toHaveTextContent(/Session not found/);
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
