import { expect } from '@playwright/test';
import { appendMessages } from '../../src/game/conversation';
import { saveCard } from '../../src/redux/thunks/cardThunks';
import { createMessage } from '../../src/redux/thunks/conversationThunks';
import { editJourney, endJourney } from '../../src/redux/thunks/journeyThunks';
import { requestMissingReadings } from '../../src/redux/thunks/readingThunks';
import { countUnsyncedChanges } from '../../src/redux/thunks/signOutThunks';
import { expectJournals, listContents, syncInOrder, test } from './support/fixtures';

const listSyncStatuses = (device) =>
  device
    .getState()
    .journal.summaries.map(({ syncStatus }) => syncStatus)
    .sort();

test.beforeEach(({ phone }) => phone.setOnline(false));

test('uploads a journey played offline after a restart and a reconnect', async ({ phone }) => {
  await phone.startJourney({ rolls: [3, 6], reflections: ['Written offline'] });

  await phone.restartApp();
  await phone.runSync();

  await expectJournals([phone], [{ rolls: [3, 6], reflections: ['Written offline'] }]);
});

test('carries emoji, Arabic and braces to another device unchanged', async ({ phone, tablet }) => {
  await phone.startJourney({ intention: 'هل أنتقل؟ {city} 👩‍👩‍👧', reflections: ['"x"\n\t{{y}} 🌱'] });

  await syncInOrder(phone, tablet);

  await expectJournals(
    [tablet],
    [{ intention: 'هل أنتقل؟ {city} 👩‍👩‍👧', reflections: ['"x"\n\t{{y}} 🌱'] }],
  );
});

test('uploads a reading that was fetched after its move had synced', async ({ phone }) => {
  const journeyId = await phone.startJourney({ rolls: [6] });
  await phone.runSync();

  await phone.dispatch(requestMissingReadings(journeyId));
  await phone.waitUntilIdle();

  expect((await phone.serverApi.getJourney(journeyId)).moves[0].readingText).not.toBe('');
});

test('uploads a saved card as a completed journey', async ({ phone }) => {
  await phone.dispatch(saveCard({ boardId: 'classic', intention: 'What now?', squareNumber: 10 }));

  await phone.runSync();

  await expectJournals([phone], [{ rolls: [null], status: 'completed' }]);
});

test('uploads an ended journey of 130 moves and 130 messages in batches', async ({ phone }) => {
  const journeyId = await phone.startJourney({ mode: 'conversation', rolls: Array(130).fill(1) });
  const texts = Array.from({ length: 130 }, (_, index) => `Message ${index}`);
  const messages = texts.map((text) => phone.dispatch(createMessage('user', text)));
  await phone.dispatch(editJourney(journeyId, (journey) => appendMessages(journey, messages)));
  await phone.dispatch(endJourney(journeyId, 'abandoned'));

  await phone.runSync();

  await expectJournals([phone], [{ rolls: Array(130).fill(1), status: 'abandoned' }]);
  expect((await phone.serverApi.getJourney(journeyId)).messages).toEqual(messages);
});

test('sends nothing that the server has confirmed', async ({ phone }) => {
  await phone.startJourney({ rolls: [6], reflections: ['Once'] });
  await phone.runSync();

  await phone.restartApp();
  await phone.runSync();

  expect(phone.proxy.countRequests('PUT /journeys|POST /reflections')).toBe(2);
});

for (const route of ['PUT /journeys', 'POST /reflections']) {
  test(`stores one copy when the response to ${route} is lost`, async ({ phone }) => {
    await phone.startJourney({ rolls: [6, 1], reflections: ['Once'] });
    phone.proxy.dropResponse(route);

    await syncInOrder(phone, phone);

    expect(phone.proxy.countRequests(route)).toBe(2);
    await expectJournals([phone], [{ rolls: [6, 1], reflections: ['Once'] }]);
  });
}

test('replaces a reflection that was edited after its response was lost', async ({ phone }) => {
  const journeyId = await phone.startJourney({ reflections: ['First'] });
  phone.proxy.dropResponse('POST /reflections');
  await syncInOrder(phone);

  await phone.editReflection(journeyId, 'First', 'Second');
  await phone.runSync();

  await expectJournals([phone], [{ reflections: ['Second'] }]);
});

test('uploads a roll that was played during an upload', async ({ phone }) => {
  const journeyId = await phone.startJourney({ rolls: [6] });
  phone.proxy.runBeforeResponse('PUT /journeys', () => phone.playRolls(journeyId, [2]));

  await phone.runSync();

  await expectJournals([phone], [{ rolls: [6, 2] }]);
});

for (const route of ['POST /reflections', 'GET /journeys']) {
  test(`uploads a reflection that was edited during ${route}`, async ({ phone }) => {
    const journeyId = await phone.startJourney({ reflections: ['First'] });
    phone.proxy.runBeforeResponse(route, () => phone.editReflection(journeyId, 'First', 'Second'));

    await phone.runSync();

    await expectJournals([phone], [{ reflections: ['Second'] }]);
  });
}

test("does not treat a captive portal's page as a confirmation", async ({ phone }) => {
  await phone.startJourney();
  phone.proxy.interceptRequests('PUT /journeys', () => ({ status: 200, body: '<h1>Wi-Fi</h1>' }));

  await syncInOrder(phone);

  expect(listSyncStatuses(phone)).toEqual(['pending']);
});

test('retries a failed pass without another trigger', async ({ phone }) => {
  await phone.startJourney();
  phone.proxy.interceptRequests('PUT /journeys', () => null);

  await phone.runSync();

  await expect.poll(() => phone.dispatch(countUnsyncedChanges())).toBe(0);
});

test('marks two rejected journeys and uploads the one queued after them', async ({ phone }) => {
  for (const intention of ['First rejected', 'Second rejected']) {
    phone.proxy.failRequests(await phone.startJourney({ intention }), 400, 'validation_error');
  }
  await phone.startJourney({ intention: 'Accepted' });

  await phone.runSync();

  expect(listSyncStatuses(phone)).toEqual(['rejected', 'rejected', 'synced']);
});

test('retries a rejected journey in the next full sync', async ({ phone }) => {
  phone.proxy.failRequests(await phone.startJourney(), 400, 'validation_error');
  await phone.runSync();

  phone.proxy.clearFaults();
  await phone.runSync();

  expect(listSyncStatuses(phone)).toEqual(['synced']);
});

test('uploads and downloads other journeys while one always gets a 500', async ({
  phone,
  tablet,
}) => {
  phone.proxy.failRequests(await phone.startJourney({ intention: 'Fails' }), 500, 'server_error');
  await phone.startJourney({ intention: 'From phone' });
  await tablet.startJourney({ intention: 'From tablet' });

  await syncInOrder(tablet, phone);

  expect(listSyncStatuses(phone)).toEqual(['pending', 'synced', 'synced']);
});

test('resumes a download of two feed pages after the second was lost', async ({
  phone,
  tablet,
}) => {
  for (let index = 0; index < 51; index += 1) {
    await phone.startJourney();
  }
  await phone.runSync();
  tablet.proxy.runBeforeResponse('GET /journeys', () => tablet.proxy.dropResponse('GET /journeys'));
  await syncInOrder(tablet);
  expect(await tablet.readJournal()).toHaveLength(50);

  await tablet.runSync();

  expect(await tablet.readJournal()).toHaveLength(51);
});

test('downloads a feed page again after a full disk prevented storing it', async ({
  phone,
  tablet,
}) => {
  await phone.startJourney({ reflections: ['From phone'] });
  tablet.storage.failWrites({ keyPattern: /:log:/ });
  await syncInOrder(phone, tablet);
  expect(tablet.listToastKeys()).toEqual(['errors.storage_write']);

  tablet.storage.clearFaults();
  await tablet.runSync();

  expect(listContents(await tablet.readJournal())).toMatchObject([{ reflections: ['From phone'] }]);
});
