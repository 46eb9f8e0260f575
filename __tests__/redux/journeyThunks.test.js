import { startJourney } from '../../src/redux/thunks/journeyThunks';
import { continueAsGuest } from '../../src/redux/thunks/signInThunks';
import { launchStore } from './storeHelpers';

test('starts no journey on a locked board', async () => {
  const { dispatch } = await launchStore();
  await dispatch(continueAsGuest());

  await expect(
    dispatch(startJourney({ boardId: 'taoist', mode: 'full', intention: 'Should I move city?' })),
  ).rejects.toThrow('boardId=taoist is locked');
});
