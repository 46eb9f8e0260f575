import useDailyStatus from '../../hooks/useDailyStatus';
import RollButton from '../play/RollButton';

/** Stays pressable after today's roll, and then answers "Come back tomorrow". */
function DailyRollButton({ sequence, onPress }) {
  const { isDoneToday } = useDailyStatus();
  const variant = isDoneToday && !sequence.isDieTumbling ? 'muted' : 'primary';
  return <RollButton sequence={sequence} variant={variant} onPress={onPress} />;
}

export default DailyRollButton;
