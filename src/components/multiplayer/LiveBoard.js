import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useBoard from '../../hooks/useBoard';
import useRollScroll from '../../hooks/useRollScroll';
import useRollSequence from '../../hooks/useRollSequence';
import useSquareModal from '../../hooks/useSquareModal';
import useTurnAnnouncements from '../../hooks/useTurnAnnouncements';
import { playLiveRoll } from '../../redux/thunks/multiplayer/sessionThunks';
import { getPlayerToken } from '../../utils/playerTokens';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import PlayBoard from '../play/PlayBoard';
import ReadingPanel from '../reading/ReadingPanel';
import LiveFooter from './LiveFooter';
import LiveMenuButton from './LiveMenuButton';
import OtherPlayerMoves from './OtherPlayerMoves';
import PlayerStrip from './PlayerStrip';

function listTokens({ players }) {
  return players.flatMap((player, playerIndex) => {
    const { userId, position, lastMove, hasLeft } = player;
    const move = lastMove && { ...lastMove, id: lastMove.moveId };
    return hasLeft ? [] : [{ ...getPlayerToken(player, playerIndex), id: userId, position, move }];
  });
}

function LiveBoard({ session, userId, journey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { boardText, boardTheme } = useBoard(session.boardId);
  const sequence = useRollSequence(journey, () => dispatch(playLiveRoll(journey.id)));
  const { scrollRef, onReadingLayout } = useRollScroll(journey, sequence);
  const [squareModal, openSquare] = useSquareModal(session.boardId);
  const tokens = listTokens(session);
  const isPlaying = session.status === 'playing';
  useTurnAnnouncements(session, userId);

  return (
    <Screen
      backdropColor={boardTheme.backdrop}
      scrollRef={scrollRef}
      header={
        <>
          <ScreenHeader
            title={boardText.title}
            subtitle={isPlaying && t('live.subtitle', { code: session.code })}
            action={
              isPlaying && <LiveMenuButton session={session} isHost={session.hostId === userId} />
            }
          />
          <PlayerStrip session={session} userId={userId} />
        </>
      }
      footer={
        <LiveFooter session={session} userId={userId} journey={journey} sequence={sequence} />
      }
    >
      <PlayBoard
        journey={journey}
        sequence={sequence}
        ownToken={tokens.find(({ id }) => id === userId)}
        otherTokens={tokens.filter(({ id }) => id !== userId)}
        isGoalOverlayBrief={isPlaying}
        onSquarePress={openSquare}
      />
      <ReadingPanel
        onLayout={onReadingLayout}
        journey={journey}
        sequence={sequence}
        onSquarePress={openSquare}
      />
      <OtherPlayerMoves session={session} userId={userId} onSquarePress={openSquare} />
      {squareModal}
    </Screen>
  );
}

export default LiveBoard;
