import { expect } from '@playwright/test';
import { playDailyRoll } from '../../src/redux/thunks/dailyThunks';
import { getDrafts, writeDraft } from '../../src/redux/thunks/draftThunks';
import { deleteJourney, keepJourneyAsCopy } from '../../src/redux/thunks/journeyThunks';
import { deleteReflection } from '../../src/redux/thunks/reflectionThunks';
import { countUnsyncedChanges } from '../../src/redux/thunks/signOutThunks';
import { expectJournals, syncInOrder, test } from './support/fixtures';

test('removes a deleted journey from the server and the other device', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await phone.dispatch(deleteJourney(sharedJourneyId));

  await syncInOrder(phone, tablet);

  await expectJournals([phone, tablet], []);
  expect(tablet.hasStoredText('Original')).toBe(false);
});

test('does not upload a journey that was deleted while queued', async ({ phone }) => {
  phone.setOnline(false);
  await phone.dispatch(deleteJourney(await phone.startJourney({ rolls: [6] })));

  await phone.runSync();

  await expectJournals([phone], []);
  expect(phone.proxy.countRequests('PUT /journeys')).toBe(0);
});

for (const route of ['PUT /journeys', 'GET /journeys']) {
  test(`does not restore a journey that was deleted during ${route}`, async ({
    phone,
    sharedJourneyId,
  }) => {
    phone.proxy.runBeforeResponse(route, () => phone.dispatch(deleteJourney(sharedJourneyId)));
    await phone.playRolls(sharedJourneyId, [2]);

    await phone.runSync();

    await expectJournals([phone], []);
  });
}

test('completes a deletion whose response was lost', async ({ phone, sharedJourneyId }) => {
  phone.proxy.dropResponse('DELETE /journeys');
  await phone.dispatch(deleteJourney(sharedJourneyId));

  await syncInOrder(phone, phone);

  await expectJournals([phone], []);
  expect(phone.dispatch(countUnsyncedChanges())).toBe(0);
});

test('uploads a journey that is queued after a rejected deletion', async ({
  phone,
  sharedJourneyId,
}) => {
  phone.proxy.failRequests('DELETE /journeys', 400, 'validation_error');
  await phone.dispatch(deleteJourney(sharedJourneyId));
  const journeyId = await phone.startJourney({ intention: 'Queued later' });

  await phone.runSync();

  expect(await phone.serverApi.getJourney(journeyId)).toMatchObject({ intention: 'Queued later' });
});

test.describe('a journey that another device deleted', () => {
  test.beforeEach(async ({ phone, sharedJourneyId }) => {
    await phone.dispatch(deleteJourney(sharedJourneyId));
    await phone.runSync();
  });

  test('is removed despite an unsynced roll', async ({ tablet, sharedJourneyId }) => {
    await tablet.playRolls(sharedJourneyId, [2]);

    await tablet.runSync();

    await expectJournals([tablet], []);
  });

  test('is marked and not uploaded again when it has unsynced writing', async ({
    tablet,
    sharedJourneyId,
  }) => {
    await tablet.addReflection(sharedJourneyId, 'Unsynced');

    await syncInOrder(tablet, tablet);

    expect(await tablet.readJournal()).toMatchObject([{ syncErrorCode: 'journey_deleted' }]);
    expect(tablet.listToastKeys()).toEqual(['sync.kept_deleted']);
    expect(tablet.proxy.countRequests('POST /reflections')).toBe(1);
  });

  test('syncs again once it is kept as a copy', async ({ phone, tablet, sharedJourneyId }) => {
    await tablet.addReflection(sharedJourneyId, 'Unsynced');
    await tablet.runSync();

    await tablet.dispatch(keepJourneyAsCopy(sharedJourneyId));
    await syncInOrder(tablet, phone);

    await expectJournals([phone, tablet], [{ reflections: ['Original', 'Unsynced'] }]);
  });

  test.describe('and that has a draft', () => {
    test.beforeEach(async ({ tablet, sharedJourneyId: journeyId }) => {
      await tablet.dispatch(writeDraft(`message:${journeyId}`, { journeyId, text: 'Unsent' }));
      await tablet.runSync();
    });

    test('passes the draft to its copy', async ({ tablet, sharedJourneyId }) => {
      const { id } = await tablet.dispatch(keepJourneyAsCopy(sharedJourneyId));

      expect(tablet.dispatch(getDrafts())).toEqual({
        [`message:${id}`]: { journeyId: id, text: 'Unsent' },
      });
    });

    test('stays marked after one of its reflections is deleted', async ({
      tablet,
      sharedJourneyId,
    }) => {
      const { id } = await tablet.findReflection(sharedJourneyId, 'Original');

      await tablet.dispatch(deleteReflection(sharedJourneyId, id));
      await tablet.runSync();

      expect(await tablet.readJournal()).toMatchObject([{ syncErrorCode: 'journey_deleted' }]);
    });
  });
});

test('keeps the practice date of a deleted daily journey', async ({ phone, tablet }) => {
  phone.setOnline(false);
  const journeyId = await phone.startJourney({ mode: 'daily' });
  await phone.dispatch(playDailyRoll(journeyId));
  await phone.dispatch(deleteJourney(journeyId));

  await syncInOrder(phone, tablet);

  expect(tablet.getState().daily.dates).toEqual(['2026-03-01']);
});
