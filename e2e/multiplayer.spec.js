import { expect, test } from './support/fixtures';
import { createLobby, joinLobby, playTurn, setReady } from './support/multiplayer';

/** Starts a game hosted by Mara and returns the device of Jonas, who follows her link. */
async function startGame(host, openDevice) {
  const friend = await openDevice(`/join/${await createLobby(host, 'Mara')}`);
  await friend.continueAsGuest();
  await friend.getField('Your name').fill('Jonas');
  await friend.pressButtons('Join');
  await setReady(host, 'The question of Mara');
  await setReady(friend, 'The question of Jonas');
  await host.pressButtons('Start');
  return friend;
}

async function endGame(host) {
  await host.pressButtons('Game options');
  await host.answerDialog('End game');
  await host.answerDialog('End game');
  await expect(host.getText('This game has ended.')).toBeVisible();
}

test('the host sees a guest join with the code', async ({ guest: host, openDevice }) => {
  const code = await createLobby(host, 'Mara');
  const friend = await openDevice();
  await friend.continueAsGuest();

  await joinLobby(friend, 'Jonas', code.toLowerCase());

  await expect(host.getText(/^Jonas$/)).toBeVisible();
});

test('the die of the host is disabled on the turn of the guest', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await startGame(host, openDevice);

  await playTurn(host, 'Jonas');

  await expect(host.getControl('Jonas’s turn')).toBeDisabled();
  await expect(friend.getControl('Roll')).toBeEnabled();
});

test('the code ZZZZZZ shows "Session not found"', async ({ guest }) => {
  await joinLobby(guest, 'Jonas', 'ZZZZZZ');

  await expect(guest.getText('Session not found')).toBeVisible();
});

test('after a restart Home leads back into the game, with the missed turn applied', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await startGame(host, openDevice);
  await expect(friend.getControl('Mara’s turn')).toBeVisible();
  await friend.page.goto('/');
  await playTurn(host, 'Jonas');

  await friend.pressButtons('Return to your game');

  await expect(friend.getControl('Roll')).toBeEnabled();
});

test('the guest becomes host and gets the turn when the host leaves', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await startGame(host, openDevice);

  await host.pressButtons('Game options');
  await host.answerDialog('Leave game');
  await host.answerDialog('Leave game');

  await expect(friend.getText('You are the host now.')).toBeVisible();
  await expect(friend.getControl('Roll')).toBeEnabled();
});

test('a removed player is told so', async ({ guest: host, openDevice }) => {
  const friend = await openDevice();
  await friend.continueAsGuest();
  await joinLobby(friend, 'Jonas', await createLobby(host, 'Mara'));

  await host.pressButtons('Remove player, Jonas');
  await host.answerDialog('Remove player');

  await expect(friend.getText('The host removed you from the lobby.')).toBeVisible();
});

test('an ended game leaves the player their own journey with its reflection', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await startGame(host, openDevice);
  await playTurn(host, 'Jonas');
  await playTurn(friend, 'Mara');
  await friend.writeReflection('Only mine.');

  await endGame(host);
  await friend.pressButtons('See your journey');

  await expect(friend.getText('Abandoned')).toBeVisible();
  await expect
    .poll(() => friend.fetchServerJourneys())
    .toMatchObject([
      {
        mode: 'multiplayer',
        intention: 'The question of Jonas',
        reflections: [{ text: 'Only mine.' }],
      },
    ]);
});

test('a player who returns to a game that ended meanwhile is told so', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await startGame(host, openDevice);
  await expect(friend.getControl('Mara’s turn')).toBeVisible();
  await friend.returnHome();
  await expect(host.getText(/^Away$/)).toBeVisible();
  await endGame(host);

  await friend.pressButtons('Return to your game');

  await expect(friend.getText('This game has ended.')).toBeVisible();
});

test('a player who was removed while away gets "Session not found" on returning', async ({
  guest: host,
  openDevice,
}) => {
  const friend = await openDevice();
  await friend.continueAsGuest();
  await joinLobby(friend, 'Jonas', await createLobby(host, 'Mara'));
  await expect(friend.getControl('Write your question')).toBeVisible();
  await friend.page.reload();
  await expect(friend.getControl('Return to your game')).toBeVisible();
  await host.pressButtons('Remove player, Jonas');
  await host.answerDialog('Remove player');
  await expect(host.getText(/^Jonas$/)).toBeHidden();

  await friend.pressButtons('Return to your game');

  await expect(friend.getText('Session not found')).toBeVisible();
});
