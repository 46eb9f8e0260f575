import useAnnouncement from '../../hooks/useAnnouncement';
import { colors } from '../../utils/theme';
import AppText from './AppText';

function FieldError({ message, ...props }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="note" color={colors.danger} {...props}>
      {message}
    </AppText>
  );
}

export default FieldError;
