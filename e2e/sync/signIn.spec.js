import { expect } from '@playwright/test';
import { playDailyRoll } from '../../src/redux/thunks/dailyThunks';
import { purchaseProduct } from '../../src/redux/thunks/purchaseThunks';
import { changeDisplayName } from '../../src/redux/thunks/settingsThunks';
import { requestEmailCode, signInWithEmailCode } from '../../src/redux/thunks/signInThunks';
import { deleteAccount } from '../../src/redux/thunks/signOutThunks';
import { createEmailAddress, readEmailCode } from '../support/mailbox';
import { expectJournals, syncInOrder, test } from './support/fixtures';

async function signInByEmail(device, email) {
  await device.dispatch(requestEmailCode(email));
  await device.dispatch(signInWithEmailCode({ email, code: await readEmailCode(email) }));
  await device.waitUntilIdle();
}

test('creates the account of an offline first run when the network returns', async ({
  createDevice,
}) => {
  const device = await createDevice();
  device.setOnline(false);
  await device.continueAsGuest();
  await device.startJourney({ rolls: [6] });
  await device.restartApp();

  await device.runSync();

  await expectJournals([device], [{ rolls: [6] }]);
});

test("shows a guest's journey on a second device after an email sign-in", async ({
  guestPhone,
  createDevice,
}) => {
  const email = createEmailAddress();
  const secondDevice = await createDevice();
  await guestPhone.startJourney({ reflections: ['As a guest'] });

  await signInByEmail(guestPhone, email);
  await signInByEmail(secondDevice, email);

  await expectJournals([secondDevice], [{ reflections: ['As a guest'] }]);
});

test('accepts an email code that was requested while a deletion was pending', async ({
  guestPhone,
}) => {
  const email = createEmailAddress();
  await signInByEmail(guestPhone, email);
  guestPhone.setOnline(false);
  await guestPhone.dispatch(deleteAccount());
  await guestPhone.waitUntilIdle();
  guestPhone.setOnline(true);

  await signInByEmail(guestPhone, email);

  expect(guestPhone.getState().account).toMatchObject({ status: 'signed_in', user: { email } });
});

test.describe('a guest who signs in to an existing account', () => {
  const MERGED_CONTENTS = [
    { intention: 'Account' },
    { intention: 'Guest', reflections: ['Synced', 'Unsynced'] },
  ];

  test.beforeEach(async ({ guestPhone, tablet }) => {
    await tablet.startJourney({ intention: 'Account' });
    const journeyId = await guestPhone.startJourney({
      intention: 'Guest',
      reflections: ['Synced'],
    });
    await syncInOrder(tablet, guestPhone);
    await guestPhone.addReflection(journeyId, 'Unsynced');
  });

  test('keeps synced and unsynced writing', async ({ guestPhone, tablet, subject }) => {
    await guestPhone.signInAs(subject);
    await syncInOrder(guestPhone, tablet);

    await expectJournals([guestPhone, tablet], MERGED_CONTENTS);
  });

  test('gets no duplicates when the first response is lost', async ({ guestPhone, subject }) => {
    guestPhone.proxy.dropResponse('POST /auth/provider');
    await expect(guestPhone.signInAs(subject)).rejects.toMatchObject({ code: 'network_error' });
    await guestPhone.runSync();

    await guestPhone.signInAs(subject);

    await expectJournals([guestPhone], MERGED_CONTENTS);
  });

  test('gets no duplicates when the app is killed before the account is stored', async ({
    guestPhone,
    subject,
  }) => {
    guestPhone.storage.failWrites({ keyPattern: /^persist:/ });
    await expect(guestPhone.signInAs(subject)).rejects.toMatchObject({ operation: 'write' });
    await guestPhone.restartApp();

    await guestPhone.signInAs(subject);
    await guestPhone.runSync();

    await expectJournals([guestPhone], MERGED_CONTENTS);
  });

  test('keeps the streak and the unlocks', async ({ guestPhone, tablet, subject }) => {
    await guestPhone.dispatch(playDailyRoll(await guestPhone.startJourney({ mode: 'daily' })));
    await guestPhone.dispatch(purchaseProduct('aroha.board.taoist'));
    await guestPhone.runSync();

    await guestPhone.signInAs(subject);
    await tablet.runSync();

    expect(tablet.getState()).toMatchObject({
      daily: { dates: ['2026-03-01'] },
      unlocks: { boardIds: ['taoist'] },
    });
  });
});

test('carries a display name that was changed offline to another device', async ({
  phone,
  tablet,
}) => {
  phone.setOnline(false);
  phone.dispatch(changeDisplayName(' Ann '));

  await syncInOrder(phone, tablet);

  expect(tablet.getState().account.user.displayName).toBe('Ann');
});

test("does not replace the device's language by the profile's", async ({ phone }) => {
  await phone.serverApi.updateProfile({ language: 'lt' });

  await phone.runSync();

  expect(phone.getState()).toMatchObject({
    account: { user: { language: 'lt' } },
    settings: { language: 'en' },
  });
});
