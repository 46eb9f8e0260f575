import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import AppText from './AppText';
import Icon from './Icon';

/** An inline message. `children` are its actions. On phones only `isAnnounced` has it spoken. */
function Banner({
  message,
  icon,
  color = colors.textSecondary,
  isAnnounced = false,
  style,
  children,
}) {
  useAnnouncement(isAnnounced && message);
  return (
    <View role="status" style={[styles.banner, { borderColor: applyOpacity(color, 0.2) }, style]}>
      <View style={styles.row}>
        <Icon name={icon} size={18} color={color} />
        <AppText variant="note" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    backgroundColor: colors.input,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginStart: 28,
    marginBottom: -spacing.sm,
  },
});

export default Banner;
