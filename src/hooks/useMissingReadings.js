import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsServerReachable } from '../redux/slices/syncSlice';
import { requestMissingReadings, selectCanRequestReadings } from '../redux/thunks/readingThunks';

/** Fetches the journey's missing personal readings whenever the server becomes reachable. */
export default function useMissingReadings({ id: journeyId, moves }) {
  const dispatch = useDispatch();
  const canRequest = useSelector(selectCanRequestReadings);
  const isServerReachable = useSelector(selectIsServerReachable);

  useEffect(() => {
    if (canRequest && isServerReachable) {
      dispatch(requestMissingReadings(journeyId));
    }
  }, [canRequest, dispatch, isServerReachable, journeyId, moves.length]);
}
