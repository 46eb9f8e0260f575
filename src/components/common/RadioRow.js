import { colors } from '../../utils/theme';
import Icon from './Icon';
import ListRow from './ListRow';

function RadioRow({ isSelected, ...props }) {
  const color = isSelected ? colors.gold : colors.textMuted;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      iconColor={color}
      trailing={
        <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} size={22} color={color} />
      }
      {...props}
    />
  );
}

export default RadioRow;
