import { useTranslation } from 'react-i18next';
import { describeMove } from '../../utils/describeMove';
import { colors } from '../../utils/theme';
import DieFace from '../common/DieFace';
import ListCard from '../common/ListCard';
import ListRow from '../common/ListRow';
import SectionLabel from '../common/SectionLabel';
import PlayerAvatar from './PlayerAvatar';

/** The square that each other player last reached. Pressing one opens its text. */
function OtherPlayerMoves({ session, userId, onSquarePress }) {
  const { t } = useTranslation();
  const players = session.players.filter((player) => player.userId !== userId && player.lastMove);

  function renderPlayer(player) {
    const { title, detail } = describeMove(session.boardId, player.lastMove);
    return (
      <ListRow
        key={player.userId}
        leading={<PlayerAvatar player={player} playerIndex={session.players.indexOf(player)} />}
        title={`${player.name} · ${title}`}
        subtitle={detail}
        trailing={
          <DieFace
            value={player.lastMove.roll}
            size={28}
            faceColor={colors.track}
            pipColor={colors.text}
          />
        }
        isDisabled={player.position === 0}
        onPress={() => onSquarePress(player.position)}
      />
    );
  }

  if (players.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('live.others')}</SectionLabel>
      <ListCard>{players.map(renderPlayer)}</ListCard>
    </>
  );
}

export default OtherPlayerMoves;
