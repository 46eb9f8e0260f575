import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getDrafts, writeDraft } from '../../src/redux/thunks/draftThunks';
import { deleteJourney } from '../../src/redux/thunks/journeyThunks';
import { eraseRetainedJournals, signOut } from '../../src/redux/thunks/signOutThunks';
import { expectJournals, syncInOrder, test } from './support/fixtures';

const EXPECTED_CONTENTS = [{ intention: 'Private', reflections: ['Synced', 'Unsynced'] }];

/** Leaves `device` after a 401, with an unsynced reflection, an unsynced deletion and a draft. */
async function expireWithUnsyncedChanges(device) {
  const journeyId = await device.startJourney({ intention: 'Private', reflections: ['Synced'] });
  const deletedJourneyId = await device.startJourney({ intention: 'Deleted' });
  await syncInOrder(device);
  await device.addReflection(journeyId, 'Unsynced');
  await device.dispatch(deleteJourney(deletedJourneyId));
  await device.dispatch(writeDraft(`message:${journeyId}`, { journeyId, text: 'Unsent' }));
  await device.expireToken();
}

async function readMessageDraft(device) {
  const [{ id }] = await device.readJournal();
  return device.dispatch(getDrafts())[`message:${id}`].text;
}

test.describe('after a 401 for an account', () => {
  test.beforeEach(({ phone }) => expireWithUnsyncedChanges(phone));

  test('the app stays signed out after a restart and sends no request', async ({ phone }) => {
    const requestCount = phone.proxy.exchanges.length;

    await phone.restartApp();
    await phone.runSync();

    expect(phone.getState().account.status).toBe('expired');
    expect(phone.proxy.exchanges).toHaveLength(requestCount);
  });

  test('the same account uploads its unsynced changes', async ({ phone, subject }) => {
    await phone.signInAs(subject);

    await expectJournals([phone], EXPECTED_CONTENTS);
  });

  test('a different account neither sees nor uploads the journal', async ({ phone }) => {
    await phone.signInAs(randomUUID());

    await expectJournals([phone], []);
    expect(phone.dispatch(getDrafts())).toEqual({});
  });

  test('a new guest neither sees nor uploads the journal', async ({ phone }) => {
    await phone.continueAsGuest();

    await expectJournals([phone], []);
  });

  test('the journal returns after a different account has signed out', async ({
    phone,
    subject,
  }) => {
    await phone.signInAs(randomUUID());
    await phone.startJourney({ intention: 'Of the other account' });
    await phone.dispatch(signOut());
    await phone.restartApp();

    await phone.signInAs(subject);

    await expectJournals([phone], EXPECTED_CONTENTS);
    expect(await readMessageDraft(phone)).toBe('Unsent');
  });

  test('the journal merges with what was played as a guest meanwhile', async ({
    phone,
    subject,
  }) => {
    await phone.continueAsGuest();
    await phone.startJourney({ intention: 'As a guest' });

    await phone.signInAs(subject);

    await expectJournals([phone], [{ intention: 'As a guest' }, ...EXPECTED_CONTENTS]);
  });

  test('a guest does not receive the journal when the sign-in cannot be stored', async ({
    phone,
    subject,
  }) => {
    await phone.continueAsGuest();
    phone.storage.failWrites({ keyPattern: /credentials/ });

    await expect(phone.signInAs(subject)).rejects.toMatchObject({ operation: 'write' });

    expect(await phone.readJournal()).toEqual([]);
  });

  test('the journal can be erased from the sign-in screen', async ({ phone }) => {
    await phone.signInAs(randomUUID());
    await phone.dispatch(signOut());

    await phone.dispatch(eraseRetainedJournals());

    expect(phone.hasStoredText('Private')).toBe(false);
  });
});

test.describe('after a 401 for a guest', () => {
  test.beforeEach(({ guestPhone }) => expireWithUnsyncedChanges(guestPhone));

  test('the journal goes to the next guest', async ({ guestPhone }) => {
    await guestPhone.continueAsGuest();

    await expectJournals([guestPhone], EXPECTED_CONTENTS);
  });

  test('the journal and its drafts go to the next account', async ({ guestPhone, subject }) => {
    await guestPhone.signInAs(subject);

    await expectJournals([guestPhone], EXPECTED_CONTENTS);
    expect(await readMessageDraft(guestPhone)).toBe('Unsent');
  });
});
