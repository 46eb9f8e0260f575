import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getJumpKind, getSquare, getStageIndex } from '../../game/boards';
import useBoard from '../../hooks/useBoard';
import { JUMP_STYLES } from '../../utils/jumpStyles';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';
import SquareHeading from '../reading/SquareHeading';
import SquareText from '../reading/SquareText';
import SheetModal from './SheetModal';

/** Shows a square's text; mount it to open it. `renderExtra(squareNumber)` precedes the text. */
function SquareModal({ boardId, initialSquareNumber, onHidden, renderExtra }) {
  const { t } = useTranslation();
  const { board, boardText } = useBoard(boardId);
  const [isVisible, setIsVisible] = useState(true);
  const [squareNumber, setSquareNumber] = useState(initialSquareNumber);
  const { jumpTo } = getSquare(board, squareNumber);
  const jumpKind = getJumpKind(squareNumber, jumpTo);
  return (
    <SheetModal
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
      heading={
        <>
          <SquareHeading boardId={boardId} squareNumber={squareNumber} />
          <AppText variant="caption" color={colors.textSecondary}>
            {boardText.stages[getStageIndex(board, squareNumber)]}
          </AppText>
        </>
      }
    >
      {renderExtra?.(squareNumber)}
      <SquareText boardId={boardId} squareNumber={squareNumber} />
      {jumpKind && (
        <TextLink
          {...JUMP_STYLES[jumpKind]}
          label={t(`square.${jumpKind}_to`, {
            number: jumpTo,
            name: boardText.squares[jumpTo].name,
          })}
          onPress={() => setSquareNumber(jumpTo)}
        />
      )}
    </SheetModal>
  );
}

export default SquareModal;
