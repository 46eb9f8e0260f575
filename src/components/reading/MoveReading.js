import { useDispatch, useSelector } from 'react-redux';
import { getPositionAfterMove } from '../../game/applyRoll';
import { isVisit } from '../../game/journeyStatistics';
import { selectIsReadingLoading } from '../../redux/slices/readingsSlice';
import { toastShown } from '../../redux/slices/toastsSlice';
import { requestReading } from '../../redux/thunks/readingThunks';
import EntryText from './EntryText';
import SquareReading from './SquareReading';
import SquareText from './SquareText';

/** The text that belongs to one stored move. `heading` is shown for a move on the board. */
function MoveReading({ journey, move, heading }) {
  const dispatch = useDispatch();
  const isLoading = useSelector((state) => selectIsReadingLoading(state, move.id));
  const squareNumber = getPositionAfterMove(move);

  async function retryReading() {
    if (!(await dispatch(requestReading(journey, move)))) {
      dispatch(toastShown({ messageKey: 'reading.still_unavailable', tone: 'info' }));
    }
  }

  if (squareNumber === 0) {
    return <EntryText journey={journey} move={move} />;
  }
  if (!isVisit(move)) {
    return (
      <>
        {heading}
        <SquareText boardId={journey.boardId} squareNumber={squareNumber} />
      </>
    );
  }
  return (
    <SquareReading
      boardId={journey.boardId}
      squareNumber={squareNumber}
      text={move.readingText}
      requiresSupportMessage={move.requiresSupportMessage}
      isLoading={isLoading}
      onRetry={retryReading}
      heading={heading}
    />
  );
}

export default MoveReading;
