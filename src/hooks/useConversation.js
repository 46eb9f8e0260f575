import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { appendMessages, findUnansweredMessage } from '../game/conversation';
import {
  answerConversation,
  createMessage,
  requestOpeningReply,
} from '../redux/thunks/conversationThunks';
import { getDrafts, writeDraft } from '../redux/thunks/draftThunks';
import { editJourney, startJourney } from '../redux/thunks/journeyThunks';
import { getErrorMessageKey } from '../utils/errorMessages';
import useAsyncAction from './useAsyncAction';

const OPENING_DRAFT_KEY = 'conversation';

/**
 * The messages of a conversation and the functions that continue it. `journey` is undefined until
 * the guide has accepted an intention; until then the messages are a draft on the device.
 */
export default function useConversation({ journey, boardId, onReply, onFailure }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const readOpeningMessages = () => dispatch(getDrafts())[OPENING_DRAFT_KEY]?.messages ?? [];
  const [openingMessages, setOpeningMessages] = useState(readOpeningMessages);
  const [pendingIntent, setPendingIntent] = useState(null);
  const [errorKey, setErrorKey] = useState(null);
  // The journey can start in the middle of `sendMessage`, before the next render.
  const journeyIdRef = useRef(journey?.id);

  async function appendMessage(message) {
    if (journeyIdRef.current) {
      await dispatch(
        editJourney(journeyIdRef.current, (stored) => appendMessages(stored, [message])),
      );
    } else {
      const messages = [...readOpeningMessages(), message];
      setOpeningMessages(messages);
      await dispatch(writeDraft(OPENING_DRAFT_KEY, { messages }));
    }
  }

  async function answerOpening() {
    const messages = readOpeningMessages();
    const userMessage = findUnansweredMessage(messages);
    if (!userMessage) {
      return null;
    }
    const reply = await dispatch(requestOpeningReply(boardId, messages));
    const guideMessage = dispatch(createMessage('guide', reply.text));
    if (reply.intent !== 'set_intention') {
      await appendMessage(guideMessage);
      return reply;
    }
    journeyIdRef.current = await dispatch(
      startJourney({ boardId, mode: 'conversation', intention: userMessage.text }, (created) =>
        appendMessages(created, [...messages, guideMessage]),
      ),
    );
    await dispatch(writeDraft(OPENING_DRAFT_KEY, null));
    navigation.setParams({ journeyId: journeyIdRef.current });
    return reply;
  }

  async function answerLastMessage() {
    const journeyId = journeyIdRef.current;
    setErrorKey(null);
    const reply = journeyId
      ? await dispatch(answerConversation(journeyId, pendingIntent))
      : await answerOpening();
    if (reply) {
      setPendingIntent(reply.intent === 'finish' ? 'finish' : null);
      onReply(reply);
    }
  }

  // Without `outgoing` ({ text, viaVoice, onStored }) this only retries the unanswered message.
  const [continueConversation, isReplying] = useAsyncAction(
    async (outgoing) => {
      await answerLastMessage();
      if (outgoing) {
        await appendMessage(
          dispatch(createMessage('user', outgoing.text, { viaVoice: outgoing.viaVoice })),
        );
        outgoing.onStored?.();
        await answerLastMessage();
      }
    },
    (error) => {
      setErrorKey(getErrorMessageKey(error));
      onFailure();
    },
  );

  return {
    messages: journey?.messages ?? openingMessages,
    pendingIntent,
    isReplying,
    errorKey,
    sendMessage: continueConversation,
    retryReply: () => continueConversation(),
  };
}
