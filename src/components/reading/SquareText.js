import useBoard from '../../hooks/useBoard';
import { colors } from '../../utils/theme';
import AppText from '../common/AppText';

/** A square's meaning and question, with `children` between them. */
function SquareText({ boardId, squareNumber, children }) {
  const { boardText } = useBoard(boardId);
  const { meaning, question } = boardText.squares[squareNumber];
  return (
    <>
      <AppText variant="reading">{meaning}</AppText>
      {children}
      <AppText variant="quote" color={colors.gold}>
        {question}
      </AppText>
    </>
  );
}

export default SquareText;
