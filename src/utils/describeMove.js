import { isSameDay } from 'date-fns/isSameDay';
import { getPositionAfterMove } from '../game/applyRoll';
import { getMoveJumpKind, isCancelledBySixes } from '../game/journeyStatistics';
import i18n, { getBoardText } from '../i18n';
import { formatDate } from './formatDate';

/** Returns a move's `title` and one-line `detail`, for timelines, exports and screen readers. */
export function describeMove(boardId, move) {
  const { squares } = getBoardText(boardId);
  const number = getPositionAfterMove(move);
  const title = number === 0 ? i18n.t('play.not_yet') : squares[number].name;
  const jumpKind = getMoveJumpKind(move);
  const detail = jumpKind
    ? i18n.t(`moves.${jumpKind}`, {
        name: squares[move.landed].name,
        from: move.landed,
        to: number,
      })
    : i18n.t(`moves.${move.outcome}`, { number });
  return { title, detail };
}

/** Returns a move's `detail`, with its date if `journey` spans days and a mark if it was cancelled. */
export function formatMoveCaption(journey, move) {
  const isDated = !isSameDay(journey.startedAt, journey.moves.at(-1).createdAt);
  return [
    isDated && formatDate(move.createdAt, 'dayMonth', i18n.language),
    describeMove(journey.boardId, move).detail,
    isCancelledBySixes(journey, move) && i18n.t('moves.cancelled_mark'),
  ]
    .filter(Boolean)
    .join(' · ');
}
