import { randomUUID } from 'node:crypto';
import { INTENTION } from './support/Device';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { createEmailAddress } from './support/mailbox';

async function sendWithToken(token, method, path) {
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: { Authorization: `Bearer ${token}` },
  });
  return response.status;
}

async function deleteData(device) {
  await device.pressButtons('Settings', 'Delete my data');
  await device.getField('Type DELETE to confirm').fill('delete');
  await device.pressButtons('Delete everything');
  await expect(device.getControl('Continue as a guest')).toBeVisible();
}

test('a guest signs in with an emailed code and finds the journey on a second device', async ({
  guest,
  openDevice,
}) => {
  const email = createEmailAddress();
  await guest.beginJourney();
  await guest.rollDice(6);
  await guest.writeReflection('Written as a guest.');
  await guest.pressButtons('Back', 'Settings', 'Sign in');
  await guest.signInWithEmail(email);
  await expect(guest.getText(email)).toBeVisible();

  const secondDevice = await openDevice();
  await secondDevice.pressButtons('Continue');
  await secondDevice.signInWithEmail(`${email.toUpperCase()} `);
  await secondDevice.pressButtons('Resume');

  await expect(secondDevice.getText('Written as a guest.')).toBeVisible();
});

test('a provider sign-in merges a guest into the existing account', async ({
  guest,
  openDevice,
}) => {
  const subject = randomUUID();
  const firstDevice = await openDevice();
  await firstDevice.pressButtons('Continue');
  await firstDevice.configureFake('identity', { subject });
  await firstDevice.pressButtons('Continue with Google');
  await firstDevice.beginJourney({ intention: 'Asked with the account' });
  await guest.beginJourney();

  await guest.configureFake('identity', { subject });
  await guest.pressButtons('Back', 'Settings', 'Sign in', 'Continue with Google');

  await expect.poll(() => firstDevice.fetchServerJourneys()).toHaveLength(2);
});

test('after a 401 a different account does not see the first account’s journal', async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.pressButtons('Continue');
  await device.signInWithEmail(createEmailAddress());
  await device.beginJourney();
  await sendWithToken(await device.getToken(), 'POST', '/auth/signout');
  await device.page.reload();
  await expect(device.getText(/You have been signed out/)).toBeVisible();

  await device.signInWithEmail(createEmailAddress());
  await device.pressButtons('Journal');

  await expect(device.getText(/Every question you bring will be kept here/)).toBeVisible();
});

test('deleting the data leaves no writing on the device', async ({ guest }) => {
  await guest.beginJourney();
  await guest.pressButtons('Back');

  await deleteData(guest);

  expect(await guest.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(INTENTION);
});

test('an offline deletion is sent after reconnecting', async ({ guest }) => {
  const token = await guest.getToken();
  await guest.setOffline(true);
  await deleteData(guest);
  await expect(guest.getText(/is still to be sent/)).toBeVisible();

  await guest.setOffline(false);

  await expect.poll(() => sendWithToken(token, 'GET', '/me')).toBe(401);
});
