import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radii, spacing } from '../../utils/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

function SupportMessage({ text }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Icon name="heart-outline" size={18} color={colors.blue} />
        <AppText role="heading" variant="label" color={colors.blue} style={styles.title}>
          {t('reading.support_title')}
        </AppText>
      </View>
      <AppText variant="reading">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: applyOpacity(colors.blue, 0.35),
    backgroundColor: applyOpacity(colors.blue, 0.08),
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

export default SupportMessage;
