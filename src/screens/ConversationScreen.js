import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenHeader from '../components/common/ScreenHeader';
import ConversationToolbar from '../components/conversation/ConversationToolbar';
import MessageComposer from '../components/conversation/MessageComposer';
import MessageList from '../components/conversation/MessageList';
import JourneyLoader from '../components/journal/JourneyLoader';
import JourneyMenuButton from '../components/play/JourneyMenuButton';
import { isJourneyEnded } from '../game/journey';
import useAnnouncement from '../hooks/useAnnouncement';
import useBoard from '../hooks/useBoard';
import useChat from '../hooks/useChat';
import { selectJourney } from '../redux/slices/journalSlice';
import { selectCurrentBoardId } from '../redux/slices/unlocksSlice';
import { backdropColors } from '../utils/theme';

function Conversation({ journey }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentBoardId = useSelector(selectCurrentBoardId);
  const { board, boardText } = useBoard(journey?.boardId ?? currentBoardId);
  const chat = useChat(journey, board.id);
  const lastMessage = chat.messages.at(-1);
  useAnnouncement(!chat.voice.isHandsFree && lastMessage?.role === 'guide' && lastMessage.text);

  const location = [
    boardText.title,
    journey?.position > 0 && t('square.number', { number: journey.position }),
  ];
  const openSummary = () => navigation.popTo('JourneySummary', { journeyId: journey.id });
  return (
    <Screen
      hasOwnScroll
      backdropColor={backdropColors.conversation}
      header={
        <>
          <ScreenHeader
            title={t('conversation.title')}
            subtitle={location.filter(Boolean).join(' · ')}
            action={journey && <JourneyMenuButton journey={journey} />}
          />
          <ConversationToolbar journey={journey} chat={chat} />
        </>
      }
      footer={
        journey && isJourneyEnded(journey) && chat.text === '' ? (
          <Button label={t('play.see_journey')} onPress={openSummary} />
        ) : (
          <MessageComposer journey={journey} chat={chat} />
        )
      }
    >
      <MessageList boardId={board.id} moves={journey?.moves} chat={chat} />
    </Screen>
  );
}

function ConversationScreen({ route }) {
  const journeyId = route.params?.journeyId;
  const journey = useSelector((state) => selectJourney(state, journeyId));
  // Conversation is not a child of the loader, so it stays mounted when its journey starts.
  if (journeyId && !journey) {
    return <JourneyLoader journeyId={journeyId}>{() => null}</JourneyLoader>;
  }
  return <Conversation journey={journey} />;
}

export default ConversationScreen;
