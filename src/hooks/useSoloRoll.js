import { useDispatch } from 'react-redux';
import { playDailyRoll } from '../redux/thunks/dailyThunks';
import { playRoll } from '../redux/thunks/rollThunks';
import useMoveAnnouncement from './useMoveAnnouncement';
import useRollSequence from './useRollSequence';

/** Returns the roll sequence of a journey in any solo mode. */
export default function useSoloRoll(journey) {
  const dispatch = useDispatch();
  const sequence = useRollSequence(journey, (enteredRoll) =>
    dispatch(
      journey.mode === 'daily' ? playDailyRoll(journey.id) : playRoll(journey.id, enteredRoll),
    ),
  );
  useMoveAnnouncement(journey.boardId, sequence.landedMove);
  return sequence;
}
