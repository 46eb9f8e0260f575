import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useReflectionNavigation from '../../hooks/useReflectionNavigation';
import { colors, radii, spacing } from '../../utils/theme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** The player's own words. Pressing one opens it in the editor. */
function ReflectionList({ journey, reflections, title, maxLineCount }) {
  const { t } = useTranslation();
  const { editReflection } = useReflectionNavigation(journey);
  if (reflections.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {title && (
        <AppText variant="overline" color={colors.textSecondary}>
          {title}
        </AppText>
      )}
      {reflections.map((reflection) => (
        <AppPressable
          key={reflection.id}
          label={reflection.text}
          accessibilityHint={t('reflection.edit_hint')}
          onPress={() => editReflection(reflection)}
          style={styles.reflection}
        >
          <AppText variant="quote" numberOfLines={maxLineCount} style={styles.text}>
            {reflection.text}
          </AppText>
          <Icon name="create-outline" size={18} color={colors.textMuted} />
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  reflection: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
});

export default ReflectionList;
