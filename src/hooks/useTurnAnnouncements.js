import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentPlayer } from '../game/session';
import { describeMove } from '../utils/describeMove';
import useAnnouncement from './useAnnouncement';
import useServices from './useServices';

/** Announces each move and whose turn follows, and signals the player's own turn with a haptic. */
export default function useTurnAnnouncements(session, userId) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const currentPlayer = getCurrentPlayer(session);
  const isOwnTurn = currentPlayer?.userId === userId;
  const { name, lastMove } =
    session.players.find((player) => player.lastMove?.seq === session.seq) ?? {};
  const sentences = [
    lastMove &&
      `${name}: ${t('play.announcement', { roll: lastMove.roll, ...describeMove(session.boardId, lastMove) })}`,
    currentPlayer &&
      t(isOwnTurn ? 'live.your_turn' : 'live.their_turn', { name: currentPlayer.name }),
  ];
  useAnnouncement(sentences.filter(Boolean).join(' '), session.seq);

  useEffect(() => {
    if (isOwnTurn) {
      haptics.playSuccess();
    }
  }, [haptics, isOwnTurn]);
}
