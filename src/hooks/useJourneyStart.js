import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { EMPTY_INTENTION } from '../game/journey';
import { selectOpenDailySummary } from '../redux/slices/journalSlice';
import { endJourney, startJourney } from '../redux/thunks/journeyThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';
import useDraftForm from './useDraftForm';

/** The form of the Intention screen, and the function that begins the journey. */
export default function useJourneyStart(boardId, mode) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const openDailySummary = useSelector(selectOpenDailySummary);
  const { form, restoredDraft, removeDraft } = useDraftForm('intention', EMPTY_INTENTION);

  /** Resolves to whether the player agreed to finish the open daily journey. */
  async function finishOpenDailyJourney() {
    const isConfirmed = await requestConfirmation({
      title: t('daily.replace_title'),
      message: t('daily.replace_message', { intention: openDailySummary.intention }),
      confirmLabel: t('daily.replace'),
    });
    if (isConfirmed) {
      await dispatch(endJourney(openDailySummary.id, 'completed'));
    }
    return isConfirmed;
  }

  const [beginJourney, isStarting] = useAsyncAction(
    form.handleSubmit(async (values) => {
      if (mode === 'daily' && openDailySummary && !(await finishOpenDailyJourney())) {
        return;
      }
      const journeyId = await dispatch(startJourney({ ...values, boardId, mode }));
      await removeDraft();
      // After Android's back button, either action would replace the screen below this one.
      if (!navigation.isFocused()) {
        return;
      }
      if (mode === 'daily') {
        navigation.popTo('DailyPractice');
      } else {
        navigation.replace('BoardPlay', { journeyId });
      }
    }),
  );

  return {
    control: form.control,
    isDraftRestored: Boolean(restoredDraft?.intention),
    beginJourney,
    isStarting,
  };
}
