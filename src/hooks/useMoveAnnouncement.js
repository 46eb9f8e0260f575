import { useTranslation } from 'react-i18next';
import { describeMove } from '../utils/describeMove';
import useAnnouncement from './useAnnouncement';

export default function useMoveAnnouncement(boardId, move) {
  const { t } = useTranslation();
  const message =
    move && t('play.announcement', { roll: move.roll, ...describeMove(boardId, move) });
  useAnnouncement(message, move?.id);
}
