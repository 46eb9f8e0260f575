import { useTranslation } from 'react-i18next';
import { MAX_PLAYER_COUNT } from '../../game/session';
import useBoard from '../../hooks/useBoard';
import useSessionActions from '../../hooks/useSessionActions';
import IconButton from '../common/IconButton';
import InlineNote from '../common/InlineNote';
import ListCard from '../common/ListCard';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SectionLabel from '../common/SectionLabel';
import ConnectionBanner from './ConnectionBanner';
import InvitationCard from './InvitationCard';
import LobbyFooter from './LobbyFooter';
import LobbyPlayerRow from './LobbyPlayerRow';

function Lobby({ session, userId }) {
  const { t } = useTranslation();
  const { boardText, boardTheme } = useBoard(session.boardId);
  const { leaveSession, removePlayer } = useSessionActions();
  const leaveButton = (
    <IconButton icon="log-out-outline" label={t('multiplayer.leave')} onPress={leaveSession} />
  );
  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      header={
        <ScreenHeader title={t('lobby.title')} subtitle={boardText.title} action={leaveButton} />
      }
      footer={<LobbyFooter session={session} userId={userId} />}
    >
      <ConnectionBanner />
      <InvitationCard code={session.code} />
      <SectionLabel>
        {t('lobby.players', { joined: session.players.length, total: MAX_PLAYER_COUNT })}
      </SectionLabel>
      <ListCard>
        {session.players.map((player, playerIndex) => (
          <LobbyPlayerRow
            key={player.userId}
            player={player}
            playerIndex={playerIndex}
            isSelf={player.userId === userId}
            isHost={player.userId === session.hostId}
            onRemove={session.hostId === userId && player.userId !== userId && removePlayer}
          />
        ))}
      </ListCard>
      <InlineNote icon="lock-closed-outline" message={t('lobby.privacy')} />
    </Screen>
  );
}

export default Lobby;
