import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ALL_BOARDS_PRODUCT_ID, listProductBoards } from '../../game/boards';
import useAnnouncement from '../../hooks/useAnnouncement';
import useUnlockOffers from '../../hooks/useUnlockOffers';
import { selectIsBoardUnlocked, selectPendingReceipts } from '../../redux/slices/unlocksSlice';
import { colors, spacing } from '../../utils/theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import OfferCard from './OfferCard';

const SUCCESS_STYLE = { icon: 'checkmark-circle-outline', color: colors.success };
const FAILURE_STYLE = { icon: 'alert-circle-outline', color: colors.danger };
const INFO_STYLE = { icon: 'information-circle-outline' };
const RESULT_STYLES = {
  purchased: SUCCESS_STYLE,
  restored: SUCCESS_STYLE,
  cancelled: INFO_STYLE,
  nothing_to_restore: INFO_STYLE,
  pending: { icon: 'time-outline', color: colors.streak },
  refused: FAILURE_STYLE,
  store_error: FAILURE_STYLE,
};

function UnlockActions({ board, onPlay }) {
  const { t } = useTranslation();
  const offers = useUnlockOffers();
  const isUnlocked = useSelector((state) => selectIsBoardUnlocked(state, board.id));
  const isPaid = useSelector(selectPendingReceipts).some(({ productId }) =>
    listProductBoards(productId).includes(board),
  );
  const isAwaitingServer = isPaid && !isUnlocked && !offers.isBusy;
  const settledResult = isUnlocked && offers.result === 'pending' ? 'purchased' : offers.result;
  const result = isAwaitingServer ? 'pending' : settledResult;
  const message = result && t(`unlock.${result}`);
  useAnnouncement(message);

  return (
    <>
      {result && <Banner {...RESULT_STYLES[result]} message={message} />}
      {isUnlocked ? (
        <Button label={t('unlock.play')} onPress={onPlay} />
      ) : (
        <>
          {offers.hasNoPrices && <Button label={t('common.retry')} onPress={offers.reloadPrices} />}
          {!offers.hasNoPrices && !isAwaitingServer && (
            <View style={styles.offers}>
              <OfferCard
                productId={board.productId}
                title={t('unlock.this_board')}
                isPrimary
                offers={offers}
              />
              <OfferCard
                productId={ALL_BOARDS_PRODUCT_ID}
                title={t('unlock.all_boards')}
                offers={offers}
              />
            </View>
          )}
          <Button
            label={t('unlock.restore')}
            variant="text"
            size="small"
            isLoading={offers.isRestoring}
            isDisabled={offers.isBusy}
            onPress={offers.startRestore}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { flexDirection: 'row', gap: spacing.md },
});

export default UnlockActions;
