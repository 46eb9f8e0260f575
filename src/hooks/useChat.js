import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { findLengthError, normalizeText, TEXT_LIMITS } from '../game/text';
import useConversation from './useConversation';
import useDraftForm from './useDraftForm';
import useVoice from './useVoice';

/** Connects the message input, the voice machine and the conversation. */
export default function useChat(journey, boardId) {
  const { form } = useDraftForm(`message:${journey?.id ?? 'opening'}`, { text: '' }, journey?.id);
  const text = useWatch({ control: form.control, name: 'text' });
  const setText = (value) => form.setValue('text', value);
  // The text that was in the input when dictation began, and whether any text was dictated.
  const dictationRef = useRef({ prefix: '', hasText: false });

  const voice = useVoice({
    onText(transcript) {
      dictationRef.current.hasText = true;
      setText(`${dictationRef.current.prefix} ${transcript}`.trim());
    },
    onUtteranceEnd: () => submitInput(),
  });

  useEffect(() => {
    if (voice.phase === 'listening') {
      dictationRef.current.prefix = form.getValues('text');
    }
  }, [form, voice.phase]);

  const conversation = useConversation({
    journey,
    boardId,
    onReply(reply) {
      const isFinal = reply.endsJourney || reply.intent === 'pause';
      voice.sendEvent({ type: 'replyReceived', text: reply.text, isFinal });
    },
    onFailure: () => voice.sendEvent({ type: 'replyFailed' }),
  });

  function sendMessage(outgoing) {
    voice.sendEvent({ type: 'messageSent' });
    conversation.sendMessage(outgoing);
  }

  function clearInput() {
    dictationRef.current = { prefix: '', hasText: false };
    setText('');
  }

  function submitInput() {
    const messageText = normalizeText(form.getValues('text'));
    if (!findLengthError(messageText, TEXT_LIMITS.message)) {
      sendMessage({
        text: messageText,
        viaVoice: dictationRef.current.hasText,
        onStored: clearInput,
      });
    }
  }

  function typeText(value) {
    voice.sendEvent({ type: 'listeningEnded' });
    setText(value);
  }

  return { ...conversation, voice, text, typeText, submitInput, sendMessage };
}
