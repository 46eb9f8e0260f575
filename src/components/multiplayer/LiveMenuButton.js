import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useDialog from '../../hooks/useDialog';
import useSessionActions from '../../hooks/useSessionActions';
import IconButton from '../common/IconButton';

function LiveMenuButton({ session, isHost }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showMenu } = useDialog();
  const { skipTurn, leaveSession, endSession } = useSessionActions();
  const actions = [
    {
      label: t('play.all_squares'),
      icon: 'list-outline',
      onSelect: () => navigation.navigate('BoardGuide', { boardId: session.boardId }),
    },
    isHost && { label: t('live.skip'), icon: 'play-skip-forward-outline', onSelect: skipTurn },
    { label: t('multiplayer.leave'), icon: 'log-out-outline', onSelect: leaveSession },
    isHost && {
      label: t('multiplayer.end'),
      icon: 'close-circle-outline',
      variant: 'danger',
      onSelect: endSession,
    },
  ].filter(Boolean);
  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('live.menu')}
      onPress={() => showMenu(t('live.menu'), actions)}
    />
  );
}

export default LiveMenuButton;
