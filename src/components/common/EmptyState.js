import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';
import LotusFrame from './LotusFrame';

/** A drawing and one sentence. `children` are its actions. */
function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <LotusFrame size={168}>
        <Icon name={icon} size={32} color={colors.gold} />
      </LotusFrame>
      {title && (
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
      )}
      <AppText variant="reading" color={colors.textSecondary} isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.xs },
});

export default EmptyState;
