import { expect } from '@playwright/test';
import { playDailyRoll } from '../../src/redux/thunks/dailyThunks';
import { endJourney, rewordIntention } from '../../src/redux/thunks/journeyThunks';
import { deleteReflection } from '../../src/redux/thunks/reflectionThunks';
import { expectJournals, syncInOrder, test } from './support/fixtures';

const HOUR_MS = 3_600_000;

async function deleteOriginalReflection(device, journeyId) {
  const { id } = await device.findReflection(journeyId, 'Original');
  await device.dispatch(deleteReflection(journeyId, id));
}

test('keeps both versions of a journey that two devices played offline', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await phone.playRolls(sharedJourneyId, [2]);
  await tablet.playRolls(sharedJourneyId, [4]);
  await tablet.addReflection(sharedJourneyId, 'Tablet');

  await syncInOrder(phone, tablet, phone);

  await expectJournals(
    [phone, tablet],
    [
      { rolls: [6, 1, 2], reflections: ['Original'] },
      { rolls: [6, 1, 4], reflections: ['Original', 'Tablet'] },
    ],
  );
  expect(tablet.listToastKeys()).toEqual(['sync.conflict']);
});

test('keeps a move as a copy when another device ended the journey', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await phone.dispatch(endJourney(sharedJourneyId, 'completed'));
  await tablet.playRolls(sharedJourneyId, [4]);

  await syncInOrder(phone, tablet);

  await expectJournals(
    [tablet],
    [
      { rolls: [6, 1], status: 'completed' },
      { rolls: [6, 1, 4], status: 'in_progress' },
    ],
  );
});

test('merges a roll and a reflection from two devices without a copy', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await tablet.addReflection(sharedJourneyId, 'Tablet');
  await phone.playRolls(sharedJourneyId, [2]);

  await syncInOrder(phone, tablet, phone);

  await expectJournals(
    [phone, tablet],
    [{ rolls: [6, 1, 2], reflections: ['Original', 'Tablet'] }],
  );
});

test('keeps the first uploaded status when both devices end a journey', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await tablet.dispatch(endJourney(sharedJourneyId, 'abandoned'));
  await phone.dispatch(endJourney(sharedJourneyId, 'completed'));

  await syncInOrder(phone, tablet);

  await expectJournals([phone, tablet], [{ status: 'completed' }]);
});

test('keeps the later of two rewordings of an intention', async ({ phone, tablet }) => {
  const journeyId = await phone.startJourney();
  await syncInOrder(phone, tablet);
  await tablet.dispatch(rewordIntention(journeyId, { intention: 'Earlier', topic: null }));
  await phone.dispatch(rewordIntention(journeyId, { intention: 'Later', topic: null }));

  await syncInOrder(phone, tablet);

  await expectJournals([phone, tablet], [{ intention: 'Later' }]);
});

for (const deviceName of ['phone', 'tablet']) {
  test(`does not restore a reflection deleted on the ${deviceName} through a conflict copy`, async ({
    phone,
    tablet,
    sharedJourneyId,
  }) => {
    await deleteOriginalReflection({ phone, tablet }[deviceName], sharedJourneyId);
    await phone.playRolls(sharedJourneyId, [2]);
    await tablet.playRolls(sharedJourneyId, [4]);

    await syncInOrder(phone, tablet);

    await expectJournals([tablet], [{ reflections: [] }, { reflections: [] }]);
  });
}

for (const [condition, clockOffsetMs] of [
  ['correct clocks', 0],
  ['clocks that were set back', -HOUR_MS],
]) {
  test(`keeps both edits of one reflection on devices with ${condition}`, async ({
    phone,
    tablet,
    sharedJourneyId,
  }) => {
    phone.clockOffsetMs = clockOffsetMs;
    tablet.clockOffsetMs = clockOffsetMs;
    await phone.editReflection(sharedJourneyId, 'Original', 'Phone');
    await tablet.editReflection(sharedJourneyId, 'Original', 'Tablet');

    await syncInOrder(phone, tablet, phone);

    await expectJournals([phone, tablet], [{ reflections: ['Phone', 'Tablet'] }]);
  });
}

test('keeps one reflection when both devices make the same edit', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await phone.editReflection(sharedJourneyId, 'Original', 'Same');
  await tablet.editReflection(sharedJourneyId, 'Original', 'Same');

  await syncInOrder(phone, tablet);

  await expectJournals([phone, tablet], [{ reflections: ['Same'] }]);
});

test('keeps an unsynced edit of a reflection that another device deleted', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await deleteOriginalReflection(phone, sharedJourneyId);
  await tablet.editReflection(sharedJourneyId, 'Original', 'Edited');

  await syncInOrder(phone, tablet, phone);

  await expectJournals([phone, tablet], [{ reflections: ['Edited'] }]);
});

test.describe('daily practice', () => {
  let journeyId;

  test.beforeEach(async ({ phone, tablet }) => {
    journeyId = await phone.startJourney({ mode: 'daily' });
    await syncInOrder(phone, tablet);
    await phone.dispatch(playDailyRoll(journeyId));
  });

  test('keeps both offline moves of one date and counts the date once', async ({
    phone,
    tablet,
  }) => {
    tablet.services.random.drawInteger = () => 2;
    await tablet.dispatch(playDailyRoll(journeyId));

    await syncInOrder(phone, tablet, phone);

    await expectJournals(
      [phone, tablet],
      [
        { rolls: [2], status: 'abandoned' },
        { rolls: [6], status: 'in_progress' },
      ],
    );
    expect(tablet.getState().daily.dates).toEqual(['2026-03-01']);
    expect((await phone.serverApi.listDailyRecords()).records).toMatchObject([
      { date: '2026-03-01', streak: 1 },
    ]);
  });

  test('refuses a roll on a date that another device has synced', async ({ phone, tablet }) => {
    await syncInOrder(phone, tablet);

    expect(await tablet.dispatch(playDailyRoll(journeyId))).toBeNull();
    expect(tablet.listToastKeys()).toEqual(['daily.come_back']);
  });
});
