import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useGoBack from '../../hooks/useGoBack';
import { colors, sizes, spacing } from '../../utils/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `action` is the element at the trailing edge, normally an `IconButton`. */
function ScreenHeader({ title, subtitle, subtitleVariant = 'caption', action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        )}
      </View>
      <View style={styles.titles}>
        {title && (
          <AppText role="heading" variant="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
        {Boolean(subtitle) && (
          <AppText
            variant={subtitleVariant}
            color={colors.textSecondary}
            isCentered
            numberOfLines={subtitleVariant === 'caption' ? 2 : 1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1 },
});

export default ScreenHeader;
