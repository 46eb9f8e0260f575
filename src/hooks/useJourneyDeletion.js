import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { deleteJourney } from '../redux/thunks/journeyThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';

/** Returns the function that confirms, deletes the journey and closes all of its screens. */
export default function useJourneyDeletion(journeyId) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('summary.delete_title'),
      message: t('summary.delete_message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { routes } = navigation.getState();
      navigation.pop(routes.filter((route) => route.params?.journeyId === journeyId).length);
      await dispatch(deleteJourney(journeyId));
    }
  });
  return confirmDeletion;
}
