import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isJourneyEnded } from '../../game/journey';
import useBoard from '../../hooks/useBoard';
import { describeStatus } from '../../utils/describeJourney';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';
import EntryText from './EntryText';
import MoveNotes from './MoveNotes';

/** What the panel shows while the token is off the board. `move` is absent before the first roll. */
function EntryPrompt({ journey, move }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { board, boardTheme } = useBoard(journey.boardId);
  const canReword = journey.status === 'awaiting_entry' && journey.mode !== 'multiplayer';
  return (
    <>
      <View>
        <AppText variant="overline" color={boardTheme.accent}>
          {isJourneyEnded(journey)
            ? describeStatus(journey).label
            : t('play.roll_to_enter', { roll: board.entryRoll })}
        </AppText>
        <AppText role="heading" variant="title">
          {t(move ? 'play.not_yet' : 'play.threshold_title')}
        </AppText>
      </View>
      {move && <MoveNotes journey={journey} move={move} />}
      <EntryText journey={journey} move={move} />
      {canReword && (
        <TextLink
          icon="create-outline"
          label={t('play.reword')}
          onPress={() => navigation.navigate('Reword', { journeyId: journey.id })}
        />
      )}
    </>
  );
}

export default EntryPrompt;
