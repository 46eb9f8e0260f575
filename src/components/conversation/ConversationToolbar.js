import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isJourneyEnded } from '../../game/journey';
import { colors, spacing } from '../../utils/theme';
import Card from '../common/Card';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import SwitchRow from '../common/SwitchRow';

/** The Hands-free switch and the way to the board. */
function ConversationToolbar({ journey, chat: { voice, messages } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offersHandsFree =
    voice.availability === 'available' && !(journey && isJourneyEnded(journey));

  function toggleHandsFree(isOn) {
    const lastGuideMessage = messages.findLast(({ role }) => role === 'guide');
    if (isOn) {
      voice.startHandsFree(lastGuideMessage?.text ?? t('conversation.opening'));
    } else {
      voice.sendEvent({ type: 'stopped' });
    }
  }

  const openBoard = () => navigation.navigate('BoardPlay', { journeyId: journey.id });
  const BoardButton = offersHandsFree ? IconButton : Chip;
  return (
    <View style={styles.toolbar}>
      {offersHandsFree && (
        <Card style={styles.switchCard}>
          <SwitchRow
            icon="headset-outline"
            iconColor={colors.violet}
            title={t('voice.hands_free')}
            isCompact
            isOn={voice.isHandsFree}
            onChange={toggleHandsFree}
          />
        </Card>
      )}
      {journey && (
        <BoardButton icon="grid-outline" label={t('play.see_board')} onPress={openBoard} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  switchCard: { flex: 1, padding: 0 },
});

export default ConversationToolbar;
