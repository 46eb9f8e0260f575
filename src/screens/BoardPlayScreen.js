import Screen from '../components/common/Screen';
import JourneyLoader from '../components/journal/JourneyLoader';
import PlayBoard from '../components/play/PlayBoard';
import PlayHeader from '../components/play/PlayHeader';
import SoloPlayBar from '../components/play/SoloPlayBar';
import ReadingPanel from '../components/reading/ReadingPanel';
import useRollScroll from '../hooks/useRollScroll';
import useSoloRoll from '../hooks/useSoloRoll';
import useSquareModal from '../hooks/useSquareModal';
import { getBoardTheme } from '../utils/boardThemes';

function BoardPlay({ journey }) {
  const sequence = useSoloRoll(journey);
  const { scrollRef, onReadingLayout } = useRollScroll(journey, sequence);
  const [squareModal, openSquare] = useSquareModal(journey.boardId);
  return (
    <Screen
      backdropColor={getBoardTheme(journey.boardId).backdrop}
      scrollRef={scrollRef}
      header={<PlayHeader journey={journey} isRolling={sequence.isRolling} />}
      footer={<SoloPlayBar journey={journey} sequence={sequence} />}
    >
      <PlayBoard journey={journey} sequence={sequence} onSquarePress={openSquare} />
      <ReadingPanel
        onLayout={onReadingLayout}
        journey={journey}
        sequence={sequence}
        onSquarePress={openSquare}
      />
      {squareModal}
    </Screen>
  );
}

function BoardPlayScreen({ route }) {
  return (
    <JourneyLoader journeyId={route.params.journeyId}>
      {(journey) => <BoardPlay journey={journey} />}
    </JourneyLoader>
  );
}

export default BoardPlayScreen;
