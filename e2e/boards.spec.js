import { expect, test } from './support/fixtures';

const TAOIST_TITLE = 'The Mountain Way';

async function purchaseTaoistBoard(device) {
  await device.pressButtons('Boards', TAOIST_TITLE, 'This board');
  await device.answerDialog('Play this board');
}

test('a fresh install has only the classic board of 72 squares unlocked', async ({ guest }) => {
  await guest.pressButtons('Boards');

  await expect(guest.getControl('Leela, Vedic, 72 squares, Selected')).toBeVisible();
  await expect(guest.page.getByRole('button', { name: /, Locked$/ })).toHaveCount(12);
});

test('a purchased board gives personal readings', async ({ guest }) => {
  await purchaseTaoistBoard(guest);

  await guest.beginJourney();
  await guest.rollDice(6);

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([
      {
        boardId: 'taoist',
        moves: [{ readingText: expect.stringContaining('Should I move city?') }],
      },
    ]);
});

test('a roll of 5 two squares from the goal of an exact-finish board leaves the position unchanged', async ({
  guest,
}) => {
  await purchaseTaoistBoard(guest);
  await guest.beginJourney();
  await guest.rollDice(6, 5, 5, 2, 4);

  await guest.rollDice(5);

  await expect(guest.getText(/That roll goes past the goal/)).toBeVisible();
  await expect(guest.page.getByRole('img', { name: 'You are on square 34.' })).toBeVisible();
});

test('buying all boards opens all thirteen', async ({ guest }) => {
  await guest.pressButtons('Boards', TAOIST_TITLE, 'All boards');
  await guest.answerDialog('Close');

  await expect(guest.getText('13 of 13 open')).toBeVisible();
});

for (const [outcome, message] of [
  ['cancelled', 'Purchase cancelled.'],
  ['error', 'The store is not available'],
]) {
  test(`a purchase with the outcome "${outcome}" leaves the board locked`, async ({ guest }) => {
    await guest.pressButtons('Boards', TAOIST_TITLE);
    await expect(guest.getControl('This board')).toBeEnabled();
    await guest.configureFake('billing', { outcome });

    await guest.pressButtons('This board');
    await expect(guest.getText(message)).toBeVisible();
    await guest.answerDialog('Close');

    await expect(guest.getText('1 of 13 open')).toBeVisible();
  });
}

test('Restore unlocks a board on a second device with the same store account', async ({
  guest,
  openDevice,
}) => {
  await purchaseTaoistBoard(guest);
  const receipts = await guest.page.evaluate(() => localStorage.getItem('dev:receipts'));
  const secondDevice = await openDevice();
  await secondDevice.continueAsGuest();
  await secondDevice.page.evaluate(
    (value) => localStorage.setItem('dev:receipts', value),
    receipts,
  );

  await secondDevice.pressButtons('Settings', 'Restore purchases', 'Default board');

  await expect(secondDevice.getText('2 of 13 open')).toBeVisible();
});
