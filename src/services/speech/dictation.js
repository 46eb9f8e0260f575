const END_EVENT_TIMEOUT_MS = 1500;
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

const joinSegments = (first, second) => `${first} ${second.trim()}`.trim();

/**
 * Dictates until `signal` aborts, calling `onText` with the whole transcript when it changes.
 * Resolves once the recognizer has ended, after which it can be started again.
 */
export function runDictation(recognition, { languageTag, signal, onText, onError }) {
  return new Promise((resolve) => {
    let finalText = '';
    let transcript = '';
    let endTimer = null;

    // The recognizer delivers results after an abort; they belong to a message already sent.
    function handleResult({ results, isFinal }) {
      if (signal.aborted || !results[0]?.transcript) {
        return;
      }
      const previousTranscript = transcript;
      transcript = joinSegments(finalText, results[0].transcript);
      finalText = isFinal ? transcript : finalText;
      if (transcript !== previousTranscript) {
        onText(transcript);
      }
    }

    function handleError({ error }) {
      if (!signal.aborted && !SILENCE_ERRORS.includes(error)) {
        onError(error);
      }
    }

    // The recognizer ends by itself after a short silence, sooner than a player stops thinking.
    function handleEnd() {
      if (signal.aborted) {
        clearTimeout(endTimer);
        subscriptions.forEach((subscription) => subscription.remove());
        resolve();
      } else {
        finalText = transcript;
        recognition.startRecognition(languageTag);
      }
    }

    const subscriptions = [
      recognition.addListener('result', handleResult),
      recognition.addListener('error', handleError),
      recognition.addListener('end', handleEnd),
    ];
    signal.addEventListener('abort', () => {
      endTimer = setTimeout(handleEnd, END_EVENT_TIMEOUT_MS);
      recognition.abortRecognition();
    });
    recognition.startRecognition(languageTag);
  });
}
