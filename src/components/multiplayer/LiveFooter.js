import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isJourneyEnded } from '../../game/journey';
import { getCurrentPlayer } from '../../game/session';
import { truncateText } from '../../game/text';
import useIsSkippable from '../../hooks/useIsSkippable';
import useReflectionNavigation from '../../hooks/useReflectionNavigation';
import useSessionActions from '../../hooks/useSessionActions';
import { selectIsSocketUsable } from '../../redux/slices/multiplayerSlice';
import { colors } from '../../utils/theme';
import Banner from '../common/Banner';
import Button from '../common/Button';
import TextLink from '../common/TextLink';
import PlayBar from '../play/PlayBar';
import RollButton from '../play/RollButton';
import ConnectionBanner from './ConnectionBanner';

const MAX_BUTTON_NAME_LENGTH = 14;

function LiveFooter({ session, userId, journey, sequence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUsable = useSelector(selectIsSocketUsable);
  const { reflectOnMove } = useReflectionNavigation(journey);
  const { skipTurn } = useSessionActions();
  const currentPlayer = getCurrentPlayer(session);
  const isSkippable = useIsSkippable(currentPlayer?.disconnectedAt) || session.hostId === userId;
  const isOwnTurn = currentPlayer?.userId === userId || sequence.isRolling;
  const isOver = (!currentPlayer || isJourneyEnded(journey)) && !sequence.isRolling;

  function openSummary() {
    // Deleting a journey closes the routes that have its `journeyId`.
    navigation.setParams({ journeyId: journey.id });
    navigation.navigate('JourneySummary', { journeyId: journey.id }, { pop: true });
  }

  function renderMainButton() {
    if (isOver) {
      return <Button label={t('play.see_journey')} size="large" onPress={openSummary} />;
    }
    if (!isOwnTurn) {
      const name = truncateText(currentPlayer.name, MAX_BUTTON_NAME_LENGTH);
      const label = t('live.their_turn', { name });
      return <Button label={label} variant="muted" size="large" isDisabled isDimmed={false} />;
    }
    return (
      <RollButton
        sequence={sequence}
        variant={isUsable ? 'primary' : 'muted'}
        isDisabled={!isUsable}
        onPress={() => sequence.startRoll()}
      />
    );
  }

  return (
    <>
      {currentPlayer ? (
        <ConnectionBanner />
      ) : (
        <Banner isAnnounced icon="flag-outline" color={colors.gold} message={t('live.ended')} />
      )}
      {isUsable && currentPlayer && !currentPlayer.isConnected && !isOwnTurn && (
        <Banner
          isAnnounced
          icon="moon-outline"
          message={t('live.player_away', { name: currentPlayer.name })}
        >
          {isSkippable && <TextLink label={t('live.skip')} onPress={skipTurn} />}
        </Banner>
      )}
      <PlayBar onReflect={() => reflectOnMove(sequence.readingMove)}>{renderMainButton()}</PlayBar>
    </>
  );
}

export default LiveFooter;
