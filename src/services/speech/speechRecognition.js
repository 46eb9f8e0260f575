import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

// The module's default mode, 'measurement', leaves later playback quiet.
const IOS_AUDIO_CATEGORY = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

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
  return granted || canAskAgain ? 'available' : 'denied';
}

export const speechRecognition = {
  checkAvailability,
  requestPermission: async () =>
    (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted,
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
