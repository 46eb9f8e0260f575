import * as Speech from 'expo-speech';

const SENTENCE_PATTERN = /[^.!?。！？؟।\n]+[.!?。！？؟।]*["”»」]?/g;
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 400;

// An engine can fail without firing any callback, so the timeout also settles the promise.
function speakSentence(sentence, language) {
  return new Promise((resolve) => {
    const timeoutMs = BASE_TIMEOUT_MS + sentence.length * TIMEOUT_PER_CHARACTER_MS;
    const timer = setTimeout(() => resolve(Speech.stop()), timeoutMs);
    const settlePromise = () => {
      clearTimeout(timer);
      resolve();
    };
    Speech.speak(sentence, {
      language,
      onDone: settlePromise,
      onStopped: settlePromise,
      onError: settlePromise,
    });
  });
}

/** Speaks `text` sentence by sentence, since Android drops over-long text, until `signal` aborts. */
async function speakText(text, languageTag, signal) {
  signal.addEventListener('abort', () => Speech.stop());
  const sentences = (text.match(SENTENCE_PATTERN) ?? []).map((sentence) => sentence.trim());
  for (const sentence of sentences.filter(Boolean)) {
    if (!signal.aborted) {
      await speakSentence(sentence, languageTag);
    }
  }
}

/** Without a voice for the language, the engine would read the text with another language's. */
async function hasVoice(languageCode) {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.some(({ language }) => language.split(/[-_]/)[0] === languageCode);
}

export const speechSynthesis = { speakText, hasVoice };
