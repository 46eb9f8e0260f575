import { getPositionAfterMove } from '../game/applyRoll';
import { getMoveJumpKind } from '../game/journeyStatistics';
import i18n, { getBoardText } from '../i18n';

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
