import { expect } from '@playwright/test';
import { deleteAccount, signOut } from '../../src/redux/thunks/signOutThunks';
import { expectJournals, syncInOrder, test } from './support/fixtures';

test.beforeEach(async ({ phone, tablet }) => {
  await phone.startJourney({ reflections: ['Private'] });
  await syncInOrder(phone, tablet);
});

const listStatuses = (device, expectedRoute) =>
  device.proxy.exchanges.filter(({ route }) => route === expectedRoute).map(({ status }) => status);

test('an offline sign-out erases the journal at once and revokes the token later', async ({
  phone,
}) => {
  await phone.dispatch(signOut());
  expect(phone.hasStoredText('Private')).toBe(false);

  await phone.restartApp();
  await phone.runSync();

  expect(listStatuses(phone, 'POST /auth/signout')).toEqual([204]);
});

test('a sign-out leaves the other device and the server unchanged', async ({ phone, tablet }) => {
  await phone.dispatch(signOut());

  await syncInOrder(phone, tablet);

  await expectJournals([tablet], [{ reflections: ['Private'] }]);
});

test('a download that is in flight at sign-out stores nothing', async ({ phone, tablet }) => {
  await tablet.startJourney({ intention: 'In flight' });
  phone.proxy.runBeforeResponse('GET /journeys', () => phone.dispatch(signOut()));

  await syncInOrder(tablet, phone);

  expect([...phone.entries.keys()].filter((key) => key.startsWith('journal:'))).toEqual([]);
});

test('an offline deletion erases the journal at once and stays pending', async ({ phone }) => {
  await phone.dispatch(deleteAccount());
  await phone.restartApp();

  expect(phone.hasStoredText('Private')).toBe(false);
  expect(phone.getState().account).toMatchObject({ status: 'signed_out', isDeletionPending: true });
});

test('a pending deletion is sent on reconnect and signs out the other device', async ({
  phone,
  tablet,
}) => {
  await phone.dispatch(deleteAccount());

  await syncInOrder(phone, tablet);

  expect(phone.listToastKeys()).toEqual(['deletion.done']);
  expect(tablet.getState().account.status).toBe('expired');
});

test('a deletion whose response was lost completes on the 401 of its retry', async ({ phone }) => {
  phone.proxy.dropResponse('DELETE /me');
  await phone.dispatch(deleteAccount());

  await syncInOrder(phone, phone);

  expect(listStatuses(phone, 'DELETE /me')).toEqual([204, 401]);
  expect(phone.getState().account.isDeletionPending).toBe(false);
});

test('a pending deletion is sent before the same identity signs in again', async ({
  phone,
  subject,
}) => {
  await phone.dispatch(deleteAccount());

  await phone.signInAs(subject);
  await phone.startJourney({ intention: 'New account' });
  await phone.runSync();

  await expectJournals([phone], [{ intention: 'New account' }]);
});

test("another device does not upload a deleted account's journal to its successor", async ({
  phone,
  tablet,
  subject,
}) => {
  await phone.dispatch(deleteAccount());
  await syncInOrder(phone, tablet);

  await tablet.signInAs(subject);
  await tablet.runSync();

  await expectJournals([tablet], []);
});

test('a pending deletion is sent after a reinstall', async ({ phone }) => {
  await phone.dispatch(deleteAccount());

  await phone.reinstallApp();
  await phone.runSync();

  expect(listStatuses(phone, 'DELETE /me')).toEqual([204]);
});

test("a guest after a reinstall does not use the keychain's old token", async ({ phone }) => {
  await phone.reinstallApp();

  await phone.continueAsGuest();
  await phone.runSync();

  await expectJournals([phone], []);
});

test('signing in after a reinstall downloads the journal', async ({ phone, subject }) => {
  await phone.reinstallApp();

  await phone.signInAs(subject);
  await phone.runSync();

  await expectJournals([phone], [{ reflections: ['Private'] }]);
});
