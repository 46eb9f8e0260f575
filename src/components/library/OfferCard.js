import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../utils/theme';
import AppPressable from '../common/AppPressable';
import AppText from '../common/AppText';

/** `offers` is the result of `useUnlockOffers`. */
function OfferCard({ productId, title, isPrimary = false, offers }) {
  const { t } = useTranslation();
  const price = offers.getPrice(productId);
  const isWaiting = offers.isLoadingPrices || offers.purchasingProductId === productId;
  const color = isPrimary ? colors.textOnAccent : colors.text;
  if (!price && !isWaiting) {
    return null;
  }
  return (
    <AppPressable
      label={`${title}, ${price ?? t('unlock.loading_prices')}`}
      aria-busy={isWaiting}
      isDisabled={isWaiting || offers.isBusy}
      onPress={() => offers.startPurchase(productId)}
      style={[styles.card, isPrimary && styles.primary]}
    >
      <AppText variant="chip" color={color} isCentered maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <View style={styles.price}>
        {isWaiting ? (
          <ActivityIndicator color={color} />
        ) : (
          <AppText variant="button" color={color} maxFontSizeMultiplier={1.3}>
            {price}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderGold,
    backgroundColor: colors.input,
  },
  primary: { backgroundColor: colors.gold },
  price: { minHeight: spacing.xl, justifyContent: 'center' },
});

export default OfferCard;
