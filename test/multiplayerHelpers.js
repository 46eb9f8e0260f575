import { createFeedPage, GUEST_USER } from './fakeApi';
import { pressControl, renderAsGuest, runAndSettle, typeText } from './renderApp';
import { SESSION_CODE } from './socketServer';

export const HOST_ID = 'host-1';

export async function joinLobby() {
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
export async function joinStartedGame() {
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
