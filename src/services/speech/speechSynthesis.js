import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const SENTENCE_PATTERN = /[^.!?。！？؟।\n]+[.!?。！？؟।]*["”»」]?/g;
// An engine may read such a fragment, the end of a quoted question, by the names of its characters.
const PUNCTUATION_ONLY_PATTERN = /^[\s"“”»」』.!?。！？؟।]*$/;
const BASE_TIMEOUT_MS = 5000;
const TIMEOUT_PER_CHARACTER_MS = 400;

const getLanguageCode = (languageTag) => languageTag.split(/[-_]/)[0];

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
  // Android passes the value to `Locale(language)`, which takes a code without a region.
  const language = Platform.OS === 'android' ? getLanguageCode(languageTag) : languageTag;
  signal.addEventListener('abort', () => Speech.stop());
  const sentences = (text.match(SENTENCE_PATTERN) ?? []).map((sentence) => sentence.trim());
  for (const sentence of sentences) {
    if (!signal.aborted && !PUNCTUATION_ONLY_PATTERN.test(sentence)) {
      await speakSentence(sentence, language);
    }
  }
}

/** Without a voice for the language, the engine would read the text with another language's. */
async function hasVoice(languageCode) {
  const voices = await Speech.getAvailableVoicesAsync();
  return voices.some(({ language }) => getLanguageCode(language) === languageCode);
}

export const speechSynthesis = { speakText, hasVoice };
