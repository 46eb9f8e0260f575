import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_BOARD_ID } from '../../game/boards';
import { colors, spacing } from '../../utils/theme';
import BoardEmblem from '../board/BoardEmblem';
import AppText from '../common/AppText';
import Wordmark from '../common/Wordmark';

function WelcomeHeading({ emblemSize }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <BoardEmblem boardId={DEFAULT_BOARD_ID} size={emblemSize} />
      <Wordmark size={46} />
      <AppText variant="quote" color={colors.textSecondary} isCentered style={styles.tagline}>
        {t('onboarding.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  tagline: { maxWidth: 250 },
});

export default WelcomeHeading;
