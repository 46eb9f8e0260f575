import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

function InlineNote({ icon, message, color = colors.textSecondary }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="note" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

export default InlineNote;
