import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectSocketStatus } from '../../redux/slices/multiplayerSlice';
import { selectIsOnline, selectIsServerReachable } from '../../redux/slices/syncSlice';
import { colors } from '../../utils/theme';
import Banner from '../common/Banner';

function ConnectionBanner() {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const isServerReachable = useSelector(selectIsServerReachable);
  const socketStatus = useSelector(selectSocketStatus);
  if (!isOnline) {
    return (
      <Banner
        isAnnounced
        icon="cloud-offline-outline"
        color={colors.streak}
        message={t('multiplayer.offline')}
      />
    );
  }
  if (socketStatus === 'disconnected' || (socketStatus === 'connecting' && !isServerReachable)) {
    return (
      <Banner
        isAnnounced
        icon="sync-outline"
        color={colors.streak}
        message={t('multiplayer.reconnecting')}
      />
    );
  }
  return null;
}

export default ConnectionBanner;
