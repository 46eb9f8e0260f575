import { Mutex } from 'async-mutex';
import { applyVoiceEvent, INITIAL_VOICE_STATE } from '../../game/voiceTransitions';
import { runDictation } from './dictation';

const SILENCE_TIMEOUT_MS = 8000;
const UTTERANCE_END_TIMEOUT_MS = 3500;

/**
 * Runs the effect of each phase of game/voiceTransitions.js. Leaving a phase aborts its effect.
 * `listeners` has `onState(state)`, `onText(transcript)`, `onError(errorCode)`, and
 * `onUtteranceEnd()`, which reports that a hands-free player has stopped talking.
 */
export function createVoiceMachine({ speechRecognition, speechSynthesis }, languageTag, listeners) {
  // An effect starts only after the previous one has released the audio session.
  const audioMutex = new Mutex();
  let state = INITIAL_VOICE_STATE;
  let phaseController = new AbortController();

  async function runListening(signal) {
    const endListening = () => sendEvent({ type: 'listeningEnded' });
    let timer = setTimeout(endListening, SILENCE_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));

    function onText(transcript) {
      clearTimeout(timer);
      timer = state.isHandsFree
        ? setTimeout(endUtterance, UTTERANCE_END_TIMEOUT_MS)
        : setTimeout(endListening, SILENCE_TIMEOUT_MS);
      listeners.onText(transcript);
    }

    function endUtterance() {
      endListening();
      listeners.onUtteranceEnd();
    }

    function onError(errorCode) {
      sendEvent({ type: 'stopped' });
      listeners.onError(errorCode);
    }

    await runDictation(speechRecognition, { languageTag, signal, onText, onError });
  }

  async function runSpeaking(signal) {
    await speechSynthesis.speakText(state.speechText, languageTag, signal);
    if (!signal.aborted) {
      sendEvent({ type: 'speechEnded' });
    }
  }

  function sendEvent(event) {
    const nextState = applyVoiceEvent(state, event);
    if (nextState === state) {
      return;
    }
    state = nextState;
    phaseController.abort();
    phaseController = new AbortController();
    const { signal } = phaseController;
    const runEffect = { listening: runListening, speaking: runSpeaking }[state.phase];
    if (runEffect) {
      audioMutex.runExclusive(() => signal.aborted || runEffect(signal));
    }
    listeners.onState(state);
  }

  return { sendEvent };
}
