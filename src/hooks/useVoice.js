import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { INITIAL_VOICE_STATE } from '../game/voiceTransitions';
import { selectSettings } from '../redux/slices/settingsSlice';
import { toastShown } from '../redux/slices/toastsSlice';
import { createVoiceMachine } from '../services/speech/voiceMachine';
import useAsyncAction from './useAsyncAction';
import useLanguage from './useLanguage';
import useServices from './useServices';

const AVAILABILITY_BY_ERROR = {
  'not-allowed': 'denied',
  'language-not-supported': 'unsupported',
  'service-not-allowed': 'unsupported',
};

/** Runs the voice machine while the screen is focused and the app is in the foreground. */
export default function useVoice(callbacks) {
  const dispatch = useDispatch();
  const services = useServices();
  const { keepAwake, lifecycle, speechRecognition, speechSynthesis } = services;
  const { code: languageCode, speechTag } = useLanguage();
  const { isVoiceEnabled } = useSelector(selectSettings);
  const [state, setState] = useState(INITIAL_VOICE_STATE);
  // 'available', 'denied' or 'unsupported'; null while unknown or switched off in Settings.
  const [availability, setAvailability] = useState(null);
  const machineRef = useRef(null);
  const callbacksRef = useRef(callbacks);
  const sendEvent = (event) => machineRef.current?.sendEvent(event);

  useEffect(() => {
    callbacksRef.current = callbacks;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isVoiceEnabled) {
        return undefined;
      }
      const machine = createVoiceMachine(services, speechTag, {
        onState(nextState) {
          setState(nextState);
          if (nextState.phase === 'listening') {
            callbacksRef.current.onListeningStart();
          }
        },
        onText: (transcript) => callbacksRef.current.onText(transcript),
        onUtteranceEnd: () => callbacksRef.current.onUtteranceEnd(),
        onError: (errorCode) =>
          errorCode in AVAILABILITY_BY_ERROR
            ? setAvailability(AVAILABILITY_BY_ERROR[errorCode])
            : dispatch(toastShown({ messageKey: 'voice.failed', tone: 'info' })),
      });

      function setActive(isActive) {
        machineRef.current = isActive ? machine : null;
        if (isActive) {
          speechRecognition.checkAvailability(speechTag).then(setAvailability);
        } else {
          machine.sendEvent({ type: 'stopped' });
        }
      }

      setActive(true);
      const unsubscribe = lifecycle.subscribeToAppState(setActive);
      return () => {
        unsubscribe();
        setActive(false);
      };
    }, [dispatch, isVoiceEnabled, lifecycle, services, speechRecognition, speechTag]),
  );

  useEffect(() => {
    if (!state.isHandsFree) {
      return undefined;
    }
    keepAwake.acquireLock();
    return () => {
      keepAwake.releaseLock();
    };
  }, [keepAwake, state.isHandsFree]);

  async function sendWithPermission(event) {
    if (await speechRecognition.requestPermission()) {
      sendEvent(event);
    } else {
      setAvailability('denied');
    }
  }

  const [toggleMic] = useAsyncAction(() => sendWithPermission({ type: 'micPressed' }));

  /** Speaks `text`, then listens. */
  const [startHandsFree] = useAsyncAction(async (text) => {
    if (await speechSynthesis.hasVoice(languageCode)) {
      speechRecognition.configureAudioSession();
      await sendWithPermission({ type: 'handsFreeStarted', text });
    } else {
      dispatch(toastShown({ messageKey: 'voice.no_voice', tone: 'info' }));
    }
  });

  return { ...state, availability, sendEvent, toggleMic, startHandsFree };
}
