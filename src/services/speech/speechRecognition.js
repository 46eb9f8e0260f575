import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

// The module's default mode, 'measurement', leaves later playback quiet.
const IOS_AUDIO_CATEGORY = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

// Android reports `canAskAgain` both after a first refusal and after a one-time grant has expired.
let wasRefused = false;

// Android lists only on-device languages, so it reports an unsupported one as an error event.
async function supportsLanguage(languageTag) {
  if (Platform.OS === 'android') {
    return ExpoSpeechRecognitionModule.isRecognitionAvailable();
  }
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return locales.includes(languageTag);
}

/** Resolves to 'available', 'denied' or 'unsupported', without prompting. */
async function checkAvailability(languageTag) {
  if (!(await supportsLanguage(languageTag))) {
    return 'unsupported';
  }
  const { granted, canAskAgain } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
  return granted || (canAskAgain && !wasRefused) ? 'available' : 'denied';
}

async function requestPermission() {
  // On Android every request pauses the activity, which AppState reports as 'background'.
  if ((await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted) {
    return true;
  }
  const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
  wasRefused = !granted;
  return granted;
}

export const speechRecognition = {
  checkAvailability,
  requestPermission,
  /** Replaces the default iOS audio category, in which the silent switch mutes speech output. */
  configureAudioSession: () => ExpoSpeechRecognitionModule.setCategoryIOS(IOS_AUDIO_CATEGORY),
  startRecognition: (languageTag) =>
    ExpoSpeechRecognitionModule.start({
      lang: languageTag,
      interimResults: true,
      continuous: true,
      addsPunctuation: true,
      iosCategory: IOS_AUDIO_CATEGORY,
    }),
  abortRecognition: () => ExpoSpeechRecognitionModule.abort(),
  /** Subscribes to 'result', 'error' or 'end', and returns an object with `remove()`. */
  addListener: (eventName, listener) =>
    ExpoSpeechRecognitionModule.addListener(eventName, listener),
};
