import { fireEvent, screen } from '@testing-library/react-native';
import { GUEST_USER } from '../../test/fakeApi';
import { createFakeServices } from '../../test/fakeServices';
import { HOST_ID, joinLobby } from '../../test/multiplayerHelpers';
import { pressControl, renderAsGuest, runAndSettle, typeText } from '../../test/renderApp';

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

test('joins from the return key of the code input', async () => {
  await renderAsGuest();
  await pressControl(/^Multiplayer/);
  await typeText('Your name', 'Jonas');
  await typeText('Game code', 'ZZZZZZ');

  await runAndSettle(() => fireEvent(screen.getByLabelText('Game code'), 'submitEditing'));

  expect(screen.getByRole('alert')).toHaveTextContent(/Session not found/);
});
