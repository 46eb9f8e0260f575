import { playDailyRoll } from '../../src/redux/thunks/dailyThunks';
import { forEachWriteNumber } from '../../test/memoryStorage';
import { launchStoreWithJourney, readJourneys, restartStore } from './storeHelpers';

async function launchDailyPractice() {
  const app = await launchStoreWithJourney('daily');
  app.random.nextIntegers.push(6, 6);
  return app;
}

test('stores the move and the date together or not at all', async () => {
  await forEachWriteNumber(async (from) => {
    const app = await launchDailyPractice();
    app.storage.failWrites({ from });
    const [{ status }] = await Promise.allSettled([app.dispatch(playDailyRoll(app.journeyId))]);

    const restartedApp = await restartStore(app);

    const expectedCount = status === 'fulfilled' ? 1 : 0;
    expect((await readJourneys(restartedApp))[0].moves).toHaveLength(expectedCount);
    expect(restartedApp.getState().daily.dates).toHaveLength(expectedCount);
    return app.storage;
  });
});

test('accepts only the first of two concurrent rolls', async () => {
  const { dispatch, journeyId } = await launchDailyPractice();

  const moves = await Promise.all([1, 2].map(() => dispatch(playDailyRoll(journeyId))));

  expect(moves).toMatchObject([{ roll: 6 }, null]);
});
