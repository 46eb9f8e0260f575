import { useDispatch } from 'react-redux';
import { playDailyRoll } from '../redux/thunks/dailyThunks';
import { playRoll } from '../redux/thunks/rollThunks';
import useMoveAnnouncement from './useMoveAnnouncement';
import useRollSequence from './useRollSequence';

/** Returns the roll sequence of a journey in any solo mode. `options` go to `useRollSequence`. */
export default function useSoloRoll(journey, options) {
  const dispatch = useDispatch();
  const saveRoll = (enteredRoll) =>
    dispatch(
      journey.mode === 'daily' ? playDailyRoll(journey.id) : playRoll(journey.id, enteredRoll),
    );
  const sequence = useRollSequence(journey, saveRoll, options);
  useMoveAnnouncement(journey.boardId, sequence.landedMove);
  return sequence;
}
