import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { requestUnsavedReading } from '../redux/thunks/cardThunks';
import { selectCanRequestReadings } from '../redux/thunks/readingThunks';

/**
 * Returns the support message if the journey's question needs one. Entering the board can take
 * many rolls, so the check does not wait for the first personal reading. Each roll retries a
 * failed check.
 */
export default function useSupportMessage({ boardId, intention, moves }) {
  const dispatch = useDispatch();
  const canRequest = useSelector(selectCanRequestReadings);
  const [readingsByIntention, setReadingsByIntention] = useState(() => new Map());
  const reading = readingsByIntention.get(intention);
  const isChecked = Boolean(reading);

  useEffect(() => {
    if (canRequest && !isChecked) {
      dispatch(requestUnsavedReading({ boardId, intention, squareNumber: 1 })).then(
        (result) =>
          result && setReadingsByIntention((current) => new Map(current).set(intention, result)),
      );
    }
  }, [boardId, canRequest, dispatch, intention, isChecked, moves.length]);

  return reading?.requiresSupportMessage ? reading.text : null;
}
