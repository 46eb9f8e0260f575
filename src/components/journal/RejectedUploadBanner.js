import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useAsyncAction from '../../hooks/useAsyncAction';
import { keepJourneyAsCopy } from '../../redux/thunks/journeyThunks';
import { DELETED_ERROR_CODE } from '../../services/sync/syncStatus';
import { colors } from '../../utils/theme';
import Banner from '../common/Banner';
import TextLink from '../common/TextLink';

function RejectedUploadBanner({ journey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [keepCopy] = useAsyncAction(async () => {
    const copy = await dispatch(keepJourneyAsCopy(journey.id));
    navigation.setParams({ journeyId: copy.id });
  });
  const isDeleted = journey.syncErrorCode === DELETED_ERROR_CODE;
  return (
    <Banner
      icon="alert-circle-outline"
      color={colors.danger}
      message={t(isDeleted ? 'sync.deleted_elsewhere' : 'sync.rejected_message')}
    >
      <TextLink label={t('sync.keep_copy')} onPress={keepCopy} />
    </Banner>
  );
}

export default RejectedUploadBanner;
