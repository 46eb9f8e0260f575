import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ConnectionBanner from '../components/multiplayer/ConnectionBanner';
import LiveBoard from '../components/multiplayer/LiveBoard';
import Lobby from '../components/multiplayer/Lobby';
import SessionEntry from '../components/multiplayer/SessionEntry';
import { findPlayer } from '../game/session';
import useLiveSession from '../hooks/useLiveSession';
import { selectJourney } from '../redux/slices/journalSlice';
import { sessionLeft } from '../redux/slices/multiplayerSlice';
import { colors } from '../utils/theme';

function MultiplayerScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const invitationCode = route.params?.code;
  const { session, userId, isRejoining } = useLiveSession(invitationCode);
  const journeyId = session && findPlayer(session, userId).journeyId;
  const journey = useSelector((state) => selectJourney(state, journeyId));

  if (!session && !isRejoining) {
    return <SessionEntry key={invitationCode} initialCode={invitationCode} />;
  }
  if (session?.status === 'lobby') {
    return <Lobby session={session} userId={userId} />;
  }
  if (journey) {
    return <LiveBoard session={session} userId={userId} journey={journey} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('multiplayer.title')} />}>
      <ConnectionBanner />
      {session?.status === 'ended' ? (
        <EmptyState icon="people-outline" message={t('lobby.closed')}>
          <Button label={t('common.continue')} onPress={() => dispatch(sessionLeft())} />
        </EmptyState>
      ) : (
        <EmptyState icon="people-outline" message={t('live.loading')}>
          <ActivityIndicator color={colors.gold} />
        </EmptyState>
      )}
    </Screen>
  );
}

export default MultiplayerScreen;
