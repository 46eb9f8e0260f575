import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  appendMessages,
  findUnansweredMessage,
  repeatsUnansweredMessage,
} from '../game/conversation';
import {
  answerConversation,
  createMessage,
  getOpeningMessages,
  getPendingIntent,
  requestOpeningReply,
  storeOpeningMessages,
} from '../redux/thunks/conversationThunks';
import { editJourney, startJourney } from '../redux/thunks/journeyThunks';
import { getErrorMessageKey } from '../utils/errorMessages';
import useAsyncAction from './useAsyncAction';

/**
 * The messages of a conversation and the functions that continue it. `journey` is undefined until
 * the guide has accepted an intention; until then the messages are a draft on the device.
 */
export default function useConversation({ journey, boardId, onReplies, onFailure }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const readOpeningMessages = () => dispatch(getOpeningMessages());
  const [openingMessages, setOpeningMessages] = useState(readOpeningMessages);
  const [pendingIntent, setPendingIntent] = useState(() =>
    journey ? dispatch(getPendingIntent(journey)) : null,
  );
  const [errorKey, setErrorKey] = useState(null);
  // The journey can start in the middle of `sendMessage`, before the next render.
  const journeyIdRef = useRef(journey?.id);
  const visibleMessages = journey?.messages ?? openingMessages;

  async function appendMessage(message) {
    if (journeyIdRef.current) {
      await dispatch(
        editJourney(journeyIdRef.current, (stored) => appendMessages(stored, [message])),
      );
    } else {
      const messages = [...readOpeningMessages(), message];
      await dispatch(storeOpeningMessages(messages));
      setOpeningMessages(messages);
    }
  }

  async function answerOpening() {
    const messages = readOpeningMessages();
    const userMessage = findUnansweredMessage(messages);
    if (!userMessage) {
      return null;
    }
    const reply = await dispatch(requestOpeningReply(boardId, messages));
    // The screen has closed, and a reopened one may be continuing the same opening messages.
    if (!navigation.isFocused()) {
      return null;
    }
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
    navigation.setParams({ journeyId: journeyIdRef.current });
    await dispatch(storeOpeningMessages(null));
    return reply;
  }

  async function answerLastMessage() {
    const journeyId = journeyIdRef.current;
    setErrorKey(null);
    const reply = journeyId ? await dispatch(answerConversation(journeyId)) : await answerOpening();
    if (reply) {
      setPendingIntent(reply.intent === 'finish' ? 'finish' : null);
    }
    return reply;
  }

  // Without `outgoing` ({ text, viaVoice, onStored }) this only retries the unanswered message.
  const [continueConversation, isReplying] = useAsyncAction(
    async (outgoing) => {
      const isRepeat = outgoing && repeatsUnansweredMessage(visibleMessages, outgoing.text);
      if (isRepeat) {
        outgoing.onStored?.();
      }
      const replies = [await answerLastMessage()];
      if (outgoing && !isRepeat) {
        await appendMessage(
          dispatch(createMessage('user', outgoing.text, { viaVoice: outgoing.viaVoice })),
        );
        outgoing.onStored?.();
        replies.push(await answerLastMessage());
      }
      onReplies(replies.filter(Boolean));
    },
    (error) => {
      const messageKey = getErrorMessageKey(error);
      setErrorKey(messageKey);
      onFailure(messageKey);
    },
  );

  return {
    messages: visibleMessages,
    pendingIntent,
    isReplying,
    errorKey,
    sendMessage: continueConversation,
    retryReply: () => continueConversation(),
  };
}
