import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { findLengthError, normalizeText, TEXT_LIMITS } from '../game/text';
import useConversation from './useConversation';
import useMessageInput from './useMessageInput';
import useVoice from './useVoice';

/** Connects the message input, the voice machine and the conversation. */
export default function useChat(journey, boardId) {
  const { t } = useTranslation();
  const input = useMessageInput(journey?.id);
  // The text that was in the input when dictation began, and whether any text was dictated.
  const dictationRef = useRef({ prefix: '', hasText: false });

  const voice = useVoice({
    onListeningStart() {
      dictationRef.current.prefix = input.getText();
    },
    onText(transcript) {
      dictationRef.current.hasText = true;
      input.setText(`${dictationRef.current.prefix} ${transcript}`.trim());
    },
    onUtteranceEnd: () => submitInput(),
  });

  const conversation = useConversation({
    journey,
    boardId,
    // There are two replies when an earlier message was still unanswered.
    onReplies(replies) {
      voice.sendEvent({
        type: 'replyReceived',
        text: replies.map(({ text }) => text).join('\n'),
        isFinal:
          replies.some(({ endsJourney }) => endsJourney) || replies.at(-1)?.intent === 'pause',
      });
    },
    // A hands-free player is not looking at the screen, so the error is spoken as the reply.
    onFailure: (messageKey) => voice.sendEvent({ type: 'replyReceived', text: t(messageKey) }),
  });

  function sendMessage(outgoing) {
    voice.sendEvent({ type: 'messageSent' });
    conversation.sendMessage(outgoing);
  }

  function submitInput() {
    const inputText = input.getText();
    if (findLengthError(inputText, TEXT_LIMITS.message)) {
      return;
    }
    sendMessage({
      text: normalizeText(inputText),
      viaVoice: dictationRef.current.hasText,
      onStored() {
        // A dictation that began in the meantime has `inputText` in its prefix.
        voice.sendEvent({ type: 'listeningEnded' });
        dictationRef.current.hasText = false;
        input.removeSentText(inputText);
      },
    });
  }

  function typeText(value) {
    voice.sendEvent({ type: 'listeningEnded' });
    input.setText(value);
  }

  return { ...conversation, voice, text: input.text, typeText, submitInput, sendMessage };
}
