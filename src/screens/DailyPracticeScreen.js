import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import InfoCard from '../components/common/InfoCard';
import DailyFrame from '../components/daily/DailyFrame';
import DailyQuestionCard from '../components/daily/DailyQuestionCard';
import StreakSummary from '../components/daily/StreakSummary';
import JourneyLoader from '../components/journal/JourneyLoader';
import PlayBoard from '../components/play/PlayBoard';
import SoloPlayBar from '../components/play/SoloPlayBar';
import ReadingPanel from '../components/reading/ReadingPanel';
import { hasReachedGoal } from '../game/journey';
import { getLocalDate } from '../game/streak';
import useDailyStatus from '../hooks/useDailyStatus';
import useRollScroll from '../hooks/useRollScroll';
import useSoloRoll from '../hooks/useSoloRoll';
import useSquareModal from '../hooks/useSquareModal';
import { selectOpenDailySummary, selectSummaries } from '../redux/slices/journalSlice';
import { colors } from '../utils/theme';

/** Selects the open daily journey, or else the one that reached its goal today. */
function selectDailyJourneyId(state, today) {
  const hasArrivedToday = (summary) =>
    summary.mode === 'daily' &&
    hasReachedGoal(summary) &&
    getLocalDate(summary.lastPlayedAt) === today;
  return (selectOpenDailySummary(state) ?? selectSummaries(state).find(hasArrivedToday))?.id;
}

function DailyJourney({ journey, status }) {
  const { t } = useTranslation();
  const sequence = useSoloRoll(journey, { isBoardVisible: false });
  const { scrollRef, onReadingLayout } = useRollScroll(journey, sequence);
  const [squareModal, openSquare] = useSquareModal(journey.boardId);
  const isAtGoal = hasReachedGoal(journey) && !sequence.isRolling;
  return (
    <DailyFrame
      today={status.today}
      scrollRef={scrollRef}
      footer={
        <>
          {status.isDoneToday && !sequence.isRolling && !isAtGoal && (
            <Banner icon="moon-outline" color={colors.streak} message={t('daily.done_today')} />
          )}
          <SoloPlayBar journey={journey} sequence={sequence} />
        </>
      }
    >
      {isAtGoal ? (
        <PlayBoard journey={journey} sequence={sequence} />
      ) : (
        <StreakSummary status={status} />
      )}
      <DailyQuestionCard journey={journey} />
      <ReadingPanel
        onLayout={onReadingLayout}
        journey={journey}
        sequence={sequence}
        onSquarePress={openSquare}
      />
      {squareModal}
    </DailyFrame>
  );
}

function DailyIntroduction({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DailyFrame
      today={status.today}
      footer={
        <Button
          label={t('daily.begin')}
          onPress={() => navigation.navigate('Intention', { mode: 'daily' })}
        />
      }
    >
      <StreakSummary status={status} />
      <InfoCard
        icon="flame"
        color={colors.streak}
        title={t('daily.introduction_title')}
        text={t('daily.introduction_text')}
      />
    </DailyFrame>
  );
}

function DailyPracticeScreen() {
  const status = useDailyStatus();
  const journeyId = useSelector((state) => selectDailyJourneyId(state, status.today));
  if (!journeyId) {
    return <DailyIntroduction status={status} />;
  }
  return (
    <JourneyLoader journeyId={journeyId}>
      {(journey) => <DailyJourney journey={journey} status={status} />}
    </JourneyLoader>
  );
}

export default DailyPracticeScreen;
