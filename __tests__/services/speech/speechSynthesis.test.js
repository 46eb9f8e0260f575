import { Platform } from 'react-native';
import { mockNativeModule } from '../../../test/nativeModules';
import { speechSynthesis } from '../../../src/services/speech/speechSynthesis';

/** Mocks an engine that answers each utterance with `eventName` after 100 ms, or never. */
function mockEngine(eventName) {
  const engine = mockNativeModule('ExpoSpeech', {
    speak: (id) => eventName && setTimeout(() => engine.emit(`Exponent.${eventName}`, { id }), 100),
    stop() {},
    getVoices: async () => [{ language: 'en-US' }, { language: 'kok-IN' }, { language: 'lt' }],
  });
  return engine;
}

async function speakText(text, controller = new AbortController()) {
  const promise = speechSynthesis.speakText(text, 'pt-BR', controller.signal);
  await jest.runAllTimersAsync();
  await promise;
}

const listUtterances = (engine) => engine.speak.mock.calls.map(([, text]) => text);

beforeEach(() => jest.useFakeTimers());

test('speaks one sentence per utterance in any script', async () => {
  const engine = mockEngine('speakingDone');

  await speakText('Stay? 行こう。रुको।\n\nGo');

  expect(listUtterances(engine)).toEqual(['Stay?', '行こう。', 'रुको।', 'Go']);
});

test.each([
  ['Vous disiez « Partir ? ».', 'Vous disiez « Partir ?'],
  ['Du sagtest „Gehen?“.', 'Du sagtest „Gehen?'],
])('speaks no utterance of punctuation alone for %s', async (text, expectedUtterance) => {
  const engine = mockEngine('speakingDone');

  await speakText(text);

  expect(listUtterances(engine)).toEqual([expectedUtterance]);
});

test('passes the language in the form that the platform parses', async () => {
  const engine = mockEngine('speakingDone');

  await speakText('Olá.');

  expect(engine.speak.mock.lastCall[2].language).toBe({ ios: 'pt-BR', android: 'pt' }[Platform.OS]);
});

test.each(['speakingDone', 'speakingStopped', 'speakingError'])(
  'settles on %s without the timeout',
  async (eventName) => {
    const engine = mockEngine(eventName);

    await speakText('One.');

    expect(engine.stop).not.toHaveBeenCalled();
  },
);

test('stops an engine that emits no event', async () => {
  const engine = mockEngine(null);

  await speakText('One.');

  expect(engine.stop).toHaveBeenCalledTimes(1);
});

test('stops the current sentence and skips the rest after an abort', async () => {
  const engine = mockEngine('speakingStopped');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 50);

  await speakText('One. Two.', controller);

  expect(engine.stop).toHaveBeenCalledTimes(1);
  expect(listUtterances(engine)).toEqual(['One.']);
});

test.each([
  ['en', true],
  ['lt', true],
  ['ko', false],
])('hasVoice("%s") is %s', async (languageCode, expected) => {
  mockEngine(null);

  expect(await speechSynthesis.hasVoice(languageCode)).toBe(expected);
});
