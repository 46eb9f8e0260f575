import { Platform } from 'react-native';
import { mockNativeModule } from '../../../test/nativeModules';
import { speechRecognition } from '../../../src/services/speech/speechRecognition';

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function mockRecognizer({ permission = GRANTED, promptResult, isSupported = true } = {}) {
  return mockNativeModule('ExpoSpeechRecognition', {
    // Android lists only the languages that are installed on the device.
    getSupportedLocales: async () => ({
      locales: isSupported && Platform.OS === 'ios' ? ['uk-UA'] : [],
    }),
    isRecognitionAvailable: () => isSupported,
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: async () => promptResult,
    setCategoryIOS() {},
    start() {},
  });
}

test.each([
  ['available', { permission: GRANTED }],
  ['denied', { permission: BLOCKED }],
  ['unsupported', { isSupported: false }],
])('reports "%s" for %j', async (expected, options) => {
  mockRecognizer(options);

  expect(await speechRecognition.checkAvailability('uk-UA')).toBe(expected);
});

test.each([
  ['available', 'a one-time grant has expired', GRANTED],
  ['denied', 'a refusal that the system would prompt for again', REQUESTABLE],
])('reports "%s" after %s', async (expected, description, promptResult) => {
  mockRecognizer({ permission: REQUESTABLE, promptResult });

  await speechRecognition.requestPermission();

  expect(await speechRecognition.checkAvailability('uk-UA')).toBe(expected);
});

test('does not request a permission that is already granted', async () => {
  const recognizer = mockRecognizer();

  expect(await speechRecognition.requestPermission()).toBe(true);
  expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('starts continuous recognition with interim results in the default audio mode', () => {
  const recognizer = mockRecognizer();

  speechRecognition.startRecognition('uk-UA');

  expect(recognizer.start.mock.lastCall).toMatchObject([
    { lang: 'uk-UA', continuous: true, interimResults: true, iosCategory: { mode: 'default' } },
  ]);
});

test('selects an audio category that the silent switch does not mute', () => {
  const recognizer = mockRecognizer();

  speechRecognition.configureAudioSession();

  expect(recognizer.setCategoryIOS.mock.lastCall).toMatchObject([{ category: 'playAndRecord' }]);
});

test('aborts the native recognizer', () => {
  const abort = jest.spyOn(mockRecognizer(), 'abort');

  speechRecognition.abortRecognition();

  expect(abort).toHaveBeenCalledTimes(1);
});

test('delivers events until the subscription is removed', () => {
  const recognizer = mockRecognizer();
  const listener = jest.fn();
  const subscription = speechRecognition.addListener('error', listener);

  recognizer.emit('error', { error: 'no-speech' });
  subscription.remove();
  recognizer.emit('error', { error: 'aborted' });

  expect(listener.mock.calls).toEqual([[{ error: 'no-speech' }]]);
});
