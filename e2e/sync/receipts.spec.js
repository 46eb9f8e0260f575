import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { purchaseProduct, restorePurchases } from '../../src/redux/thunks/purchaseThunks';
import { countUnsyncedChanges, signOut } from '../../src/redux/thunks/signOutThunks';
import { test } from './support/fixtures';

const PRODUCT_ID = 'aroha.board.taoist';
const UNLOCKED_STATE = { boardIds: ['taoist'], pendingReceipts: [] };
const LOCKED_STATE = { boardIds: [], pendingReceipts: [] };

test.describe('a pending receipt', () => {
  test.beforeEach(async ({ phone }) => {
    phone.setOnline(false);
    expect(await phone.dispatch(purchaseProduct(PRODUCT_ID))).toBe('pending');
  });

  test('is verified after a restart', async ({ phone }) => {
    await phone.restartApp();
    await phone.runSync();

    expect(phone.getState().unlocks).toEqual(UNLOCKED_STATE);
  });

  test('is sent again after the store was unavailable', async ({ phone }) => {
    phone.proxy.failRequests('POST /unlocks/verify', 503, 'store_unavailable');
    await phone.runSync();

    phone.proxy.clearFaults();
    await phone.runSync();

    expect(phone.getState().unlocks).toEqual(UNLOCKED_STATE);
  });

  test('counts as an unsynced change before a sign-out', ({ phone }) => {
    expect(phone.dispatch(countUnsyncedChanges())).toBe(1);
  });

  test('is kept for its own account while another account uses the phone', async ({
    phone,
    subject,
  }) => {
    await phone.expireToken();
    await phone.signInAs(randomUUID());
    expect(phone.getState().unlocks).toEqual(LOCKED_STATE);

    await phone.dispatch(signOut());
    await phone.signInAs(subject);

    expect(phone.getState().unlocks).toEqual(UNLOCKED_STATE);
  });
});

for (const [description, receipt] of [
  ['an invalid', 'not a receipt'],
  ['an empty', ''],
]) {
  test(`${description} receipt is refused and not kept`, async ({ phone }) => {
    phone.services.billing.restore = async () => [
      { platform: 'ios', productId: PRODUCT_ID, receipt },
    ];

    expect(await phone.dispatch(restorePurchases())).toBe('refused');
    expect(phone.getState().unlocks).toEqual(LOCKED_STATE);
  });
}

test('a guest restores a purchase after a reinstall', async ({ guestPhone }) => {
  await guestPhone.dispatch(purchaseProduct(PRODUCT_ID));
  await guestPhone.reinstallApp();
  await guestPhone.continueAsGuest();

  expect(await guestPhone.dispatch(restorePurchases())).toBe('restored');
  expect(guestPhone.getState().unlocks).toEqual(UNLOCKED_STATE);
});
