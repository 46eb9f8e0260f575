import { connectionChanged } from '../../src/redux/slices/syncSlice';
import { requestMissingReadings } from '../../src/redux/thunks/readingThunks';
import { playRoll } from '../../src/redux/thunks/rollThunks';
import { launchStoreWithJourney } from './storeHelpers';

test('stops requesting missing readings after an empty one', async () => {
  const { api, dispatch, journeyId } = await launchStoreWithJourney();
  await dispatch(playRoll(journeyId, 6));
  api.createReading.mockResolvedValueOnce({ text: '' });
  dispatch(connectionChanged(true));

  await dispatch(requestMissingReadings(journeyId));

  expect(api.createReading).toHaveBeenCalledTimes(1);
});
