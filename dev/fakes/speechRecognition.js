const END_EVENT_DELAY_MS = 50;

/**
 * A recognizer with the real module's faults: one final result per segment, an early end, and a
 * late result after an abort. `emitSpeech('roll')` stands for the player's voice.
 */
export function createFakeSpeechRecognition() {
  const listeners = { result: new Set(), error: new Set(), end: new Set() };
  let lastTranscript = '';

  function emitEvent(eventName, event) {
    [...listeners[eventName]].forEach((listener) => listener(event));
  }

  function emitResult(transcript, isFinal) {
    emitEvent('result', { isFinal, results: transcript ? [{ transcript }] : [] });
  }

  const recognition = {
    availability: 'available',
    isPermitted: true,
    isListening: false,
    languageTag: null,

    checkAvailability: async () => recognition.availability,
    requestPermission: async () => recognition.isPermitted,
    configureAudioSession() {},
    startRecognition(languageTag) {
      lastTranscript = '';
      Object.assign(recognition, { isListening: true, languageTag });
    },
    abortRecognition() {
      recognition.isListening = false;
      setTimeout(() => {
        emitResult(lastTranscript, true);
        recognition.emitError('aborted');
      }, END_EVENT_DELAY_MS);
    },
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return { remove: () => listeners[eventName].delete(listener) };
    },

    emitSpeech(transcript, { isFinal = true } = {}) {
      if (!recognition.isListening) {
        throw new Error(`transcript="${transcript}" was spoken while isListening=false`);
      }
      lastTranscript = transcript;
      emitResult('', false);
      emitResult(transcript.split(' ')[0], false);
      emitResult(transcript, isFinal);
    },
    /** Ends recognition with `error`. 'no-speech' is the early end after a short silence. */
    emitError(error) {
      recognition.isListening = false;
      emitEvent('error', { error });
      emitEvent('end');
    },
  };
  return recognition;
}
