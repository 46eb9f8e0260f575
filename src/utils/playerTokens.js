import { playerColors } from './theme';

/** Returns the colour and the initial that stand for a player on the board and in lists. */
export function getPlayerToken(player, playerIndex) {
  return { color: playerColors[playerIndex], label: Array.from(player.name)[0].toUpperCase() };
}
