import { useTranslation } from 'react-i18next';
import { getBoard } from '../game/boards';
import { getBoardText } from '../i18n';
import { getBoardTheme } from '../utils/boardThemes';

/** Returns a board's definition, its text in the current language and its colours. */
export default function useBoard(boardId) {
  // Subscribes the component to language changes.
  useTranslation();
  return {
    board: getBoard(boardId),
    boardText: getBoardText(boardId),
    boardTheme: getBoardTheme(boardId),
  };
}
