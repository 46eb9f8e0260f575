import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isJourneyEnded } from '../../game/journey';
import useReflectionNavigation from '../../hooks/useReflectionNavigation';
import Button from '../common/Button';
import DailyRollButton from '../daily/DailyRollButton';
import CompanionBar from './CompanionBar';
import PlayBar from './PlayBar';
import RollButton from './RollButton';

/** The controls under a solo journey, which depend on its mode and on whether it has ended. */
function SoloPlayBar({ journey, sequence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reflectOnMove } = useReflectionNavigation(journey);
  const openReflection = () => reflectOnMove(sequence.readingMove);
  const openRoute = (routeName) => navigation.popTo(routeName, { journeyId: journey.id });

  if (isJourneyEnded(journey) && !sequence.isRolling) {
    return (
      <PlayBar onReflect={openReflection}>
        <Button
          label={t('play.see_journey')}
          size="large"
          onPress={() => openRoute('JourneySummary')}
        />
      </PlayBar>
    );
  }
  if (journey.mode === 'conversation') {
    return (
      <PlayBar onReflect={openReflection}>
        <Button
          label={t('conversation.title')}
          size="large"
          onPress={() => openRoute('Conversation')}
        />
      </PlayBar>
    );
  }
  if (journey.mode === 'companion') {
    return <CompanionBar sequence={sequence} onReflect={openReflection} />;
  }
  const ModeRollButton = journey.mode === 'daily' ? DailyRollButton : RollButton;
  return (
    <PlayBar onReflect={openReflection}>
      <ModeRollButton sequence={sequence} onPress={() => sequence.startRoll()} />
    </PlayBar>
  );
}

export default SoloPlayBar;
