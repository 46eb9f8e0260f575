import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import useDialog from '../../hooks/useDialog';
import { selectAccount } from '../../redux/slices/accountSlice';
import { eraseRetainedJournals } from '../../redux/thunks/signOutThunks';
import { colors } from '../../utils/theme';
import Banner from '../common/Banner';
import TextLink from '../common/TextLink';

function getStoredJournalKey({ status, user, retainedJournals }) {
  if (status === 'expired') {
    return user.isGuest ? 'sign_in.expired_guest' : 'sign_in.expired';
  }
  return status === 'signed_out' && retainedJournals.length > 0 ? 'sign_in.retained' : null;
}

/** Reports a deletion that is still to be sent, and a journal that waits for its account. */
function AccountNotices() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { requestConfirmation } = useDialog();
  const account = useSelector(selectAccount);
  const storedJournalKey = getStoredJournalKey(account);

  const [confirmErasure] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sign_in.erase_title'),
      message: t('sign_in.erase_message'),
      confirmLabel: t('sign_in.erase'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(eraseRetainedJournals());
    }
  });

  return (
    <>
      {account.isDeletionPending && (
        <Banner icon="time-outline" color={colors.streak} message={t('deletion.pending')} />
      )}
      {storedJournalKey && (
        <Banner icon="lock-closed-outline" color={colors.gold} message={t(storedJournalKey)}>
          <TextLink label={t('sign_in.erase')} color={colors.danger} onPress={confirmErasure} />
        </Banner>
      )}
    </>
  );
}

export default AccountNotices;
