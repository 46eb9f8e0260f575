import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectUnsyncedJourneyCount } from '../../redux/slices/journalSlice';
import { selectIsOnline, selectSyncStatus } from '../../redux/slices/syncSlice';
import { requestFullSync } from '../../redux/thunks/sync/syncThunks';
import Banner from '../common/Banner';
import TextLink from '../common/TextLink';

/** Says where the journal is when it is not simply on the server. */
function SyncBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const syncStatus = useSelector(selectSyncStatus);
  const unsyncedCount = useSelector(selectUnsyncedJourneyCount);

  if (!isOnline) {
    return <Banner icon="cloud-offline-outline" message={t('sync.offline')} />;
  }
  if (syncStatus === 'failed') {
    return (
      <Banner icon="cloud-offline-outline" message={t('sync.failed')}>
        <TextLink label={t('common.retry')} onPress={() => dispatch(requestFullSync())} />
      </Banner>
    );
  }
  if (syncStatus === 'syncing' && unsyncedCount > 0) {
    return <Banner icon="sync-outline" message={t('sync.syncing', { count: unsyncedCount })} />;
  }
  return null;
}

export default SyncBanner;
