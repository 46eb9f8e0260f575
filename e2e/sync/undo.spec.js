import { expect } from '@playwright/test';
import { undoLastMove } from '../../src/redux/thunks/rollThunks';
import { ROLLS_TO_GOAL } from '../../test/factories';
import { expectJournals, syncInOrder, test } from './support/fixtures';

test('removes a synced move everywhere and keeps its reflection', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await phone.dispatch(undoLastMove(sharedJourneyId));

  await syncInOrder(phone, tablet);

  await expectJournals([phone, tablet], [{ rolls: [6], reflections: ['Original'] }]);
  expect((await tablet.findReflection(sharedJourneyId, 'Original')).moveId).toBeNull();
});

test('reopens the journey on the server when the goal move is undone', async ({ phone }) => {
  const journeyId = await phone.startJourney({ rolls: ROLLS_TO_GOAL });
  await syncInOrder(phone);

  await phone.dispatch(undoLastMove(journeyId));
  await phone.runSync();

  await expectJournals([phone], [{ rolls: [6, 4, 5], status: 'in_progress' }]);
});

test('replaces a move whose upload response was lost', async ({ phone, sharedJourneyId }) => {
  await phone.playRolls(sharedJourneyId, [2]);
  phone.proxy.dropResponse('PUT /journeys');
  await syncInOrder(phone);

  await phone.dispatch(undoLastMove(sharedJourneyId));
  await phone.playRolls(sharedJourneyId, [4]);
  await phone.runSync();

  await expectJournals([phone], [{ rolls: [6, 1, 4] }]);
});

test('removes a move that was undone during its upload', async ({ phone, sharedJourneyId }) => {
  await phone.playRolls(sharedJourneyId, [2]);
  phone.proxy.runBeforeResponse('PUT /journeys', () =>
    phone.dispatch(undoLastMove(sharedJourneyId)),
  );

  await phone.runSync();

  await expectJournals([phone], [{ rolls: [6, 1] }]);
});

test('removes one move when both devices undo it', async ({ phone, tablet, sharedJourneyId }) => {
  await tablet.dispatch(undoLastMove(sharedJourneyId));
  await phone.dispatch(undoLastMove(sharedJourneyId));

  await syncInOrder(tablet, phone, tablet);

  await expectJournals([phone, tablet], [{ rolls: [6] }]);
});

test('withdraws, without a copy, the undo of a move that another device continued', async ({
  phone,
  tablet,
  sharedJourneyId,
}) => {
  await tablet.playRolls(sharedJourneyId, [2]);
  await phone.dispatch(undoLastMove(sharedJourneyId));
  await phone.addReflection(sharedJourneyId, 'After the undo');

  await syncInOrder(tablet, phone, tablet);

  await expectJournals(
    [phone, tablet],
    [{ rolls: [6, 1, 2], reflections: ['After the undo', 'Original'] }],
  );
  expect(phone.listToastKeys()).toEqual([]);
});
