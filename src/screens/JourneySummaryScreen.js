import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import IconButton from '../components/common/IconButton';
import Screen, { scrollContentStyle } from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import JourneyActions from '../components/journal/JourneyActions';
import JourneyLoader from '../components/journal/JourneyLoader';
import JourneyOverview from '../components/journal/JourneyOverview';
import TimelineItem from '../components/journal/TimelineItem';
import { isJourneyEnded } from '../game/journey';
import useAsyncAction from '../hooks/useAsyncAction';
import useBoard from '../hooks/useBoard';
import useMissingReadings from '../hooks/useMissingReadings';
import useServices from '../hooks/useServices';
import useSquareModal from '../hooks/useSquareModal';
import { getPlayRoute } from '../navigation/playRoutes';
import { formatJourneyDates } from '../utils/describeJourney';
import { formatJourneyText } from '../utils/formatJourneyText';

function JourneySummary({ journey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { boardText, boardTheme } = useBoard(journey.boardId);
  const [squareModal, openSquare] = useSquareModal(journey.boardId);
  const [shareJourney] = useAsyncAction(() => sharing.shareText(formatJourneyText(journey)));
  useMissingReadings(journey);

  function openPlayScreen() {
    navigation.navigate(getPlayRoute(journey.mode), { journeyId: journey.id }, { pop: true });
  }

  return (
    <Screen
      hasOwnScroll
      backdropColor={boardTheme.backdrop}
      header={
        <ScreenHeader
          title={t('summary.title')}
          subtitle={`${boardText.title} · ${formatJourneyDates(journey)}`}
          action={
            <IconButton icon="share-outline" label={t('common.share')} onPress={shareJourney} />
          }
        />
      }
      footer={
        !isJourneyEnded(journey) && <Button label={t('home.resume')} onPress={openPlayScreen} />
      }
    >
      <FlatList
        data={journey.moves}
        renderItem={({ item }) => (
          <TimelineItem journey={journey} move={item} onSquarePress={openSquare} />
        )}
        ListHeaderComponent={<JourneyOverview journey={journey} />}
        ListEmptyComponent={<Banner icon="dice-outline" message={t('summary.no_moves')} />}
        ListFooterComponent={<JourneyActions journey={journey} />}
        contentContainerStyle={scrollContentStyle}
      />
      {squareModal}
    </Screen>
  );
}

function JourneySummaryScreen({ route }) {
  return (
    <JourneyLoader journeyId={route.params.journeyId}>
      {(journey) => <JourneySummary journey={journey} />}
    </JourneyLoader>
  );
}

export default JourneySummaryScreen;
