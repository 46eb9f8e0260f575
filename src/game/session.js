import { getPositionAfterMove } from './applyRoll';
import { getBoard } from './boards';

export const MIN_PLAYER_COUNT = 2;
export const MAX_PLAYER_COUNT = 8;
export const SKIP_DELAY_MS = 60_000;

export function findPlayer(session, userId) {
  return session.players.find((player) => player.userId === userId);
}

export function getCurrentPlayer(session) {
  return session.status === 'playing' ? session.players[session.currentTurn] : undefined;
}

/** Returns `session` after the `turn:moved` event that has the next `seq`. */
export function applyMovedEvent(session, { userId, currentTurn, ...lastMove }) {
  const position = getPositionAfterMove(lastMove);
  const isFinished = position === getBoard(session.boardId).goalSquare;
  const players = session.players.map((player) =>
    player.userId === userId ? { ...player, position, isFinished, lastMove } : player,
  );
  return { ...session, seq: lastMove.seq, currentTurn, players };
}
