import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsGuest } from '../redux/slices/accountSlice';
import { selectSummaries } from '../redux/slices/journalSlice';
import { countUnsyncedChanges, signOut } from '../redux/thunks/signOutThunks';
import useAsyncAction from './useAsyncAction';
import useDialog from './useDialog';

/** Returns the function that says what signing out would lose, and signs out once confirmed. */
export default function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialog();
  const isGuest = useSelector(selectIsGuest);
  const journeyCount = useSelector((state) => selectSummaries(state).length);

  function describeLoss() {
    if (isGuest) {
      return journeyCount > 0
        ? t('settings.sign_out_guest', { count: journeyCount })
        : t('settings.sign_out_guest_empty');
    }
    const changeCount = dispatch(countUnsyncedChanges());
    return changeCount > 0 ? t('settings.sign_out_unsynced', { count: changeCount }) : null;
  }

  const [confirmSignOut] = useAsyncAction(async () => {
    const lossMessage = describeLoss();
    const isConfirmed = await requestConfirmation({
      title: t('settings.sign_out_title'),
      message: lossMessage ?? t('settings.sign_out_synced'),
      confirmLabel: t(lossMessage ? 'settings.sign_out_anyway' : 'settings.sign_out'),
      isDestructive: Boolean(lossMessage),
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  });
  return confirmSignOut;
}
