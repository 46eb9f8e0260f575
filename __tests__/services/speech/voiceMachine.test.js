import * as fc from 'fast-check';
import { createFakeSpeechRecognition } from '../../../dev/fakes/speechRecognition';
import { createFakeSpeechSynthesis } from '../../../dev/fakes/speechSynthesis';
import { createVoiceMachine } from '../../../src/services/speech/voiceMachine';

function createFixture() {
  const recognition = createFakeSpeechRecognition();
  const synthesis = createFakeSpeechSynthesis();
  const listeners = {
    onState: jest.fn(),
    onText: jest.fn(),
    onError: jest.fn(),
    onUtteranceEnd: jest.fn(),
  };
  const machine = createVoiceMachine(
    { speechRecognition: recognition, speechSynthesis: synthesis },
    'en-US',
    listeners,
  );

  async function sendEvent(type, fields, elapsedMs = 0) {
    machine.sendEvent({ type, ...fields });
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }

  return { recognition, synthesis, sendEvent, ...listeners };
}

async function startListening() {
  const fixture = createFixture();
  await fixture.sendEvent('micPressed');
  return fixture;
}

async function startHandsFreeListening() {
  const fixture = createFixture();
  await fixture.sendEvent('handsFreeStarted', { text: 'Welcome.' }, 1500);
  return fixture;
}

beforeEach(() => jest.useFakeTimers());

test('joins several final segments', async () => {
  const { recognition, onText } = await startListening();

  recognition.emitSpeech('I am');
  recognition.emitSpeech('not sure');

  expect(onText).toHaveBeenLastCalledWith('I am not sure');
});

test('keeps an interim result across an early end of the recognizer', async () => {
  const { recognition, onText } = await startListening();

  recognition.emitSpeech('I am', { isFinal: false });
  recognition.emitError('no-speech');
  await jest.advanceTimersByTimeAsync(500);
  recognition.emitSpeech('not sure');

  expect(onText).toHaveBeenLastCalledWith('I am not sure');
});

test('discards the late result of a sent message when the mic reopens at once', async () => {
  const { recognition, sendEvent, onText } = await startListening();
  recognition.emitSpeech('first');

  await sendEvent('messageSent');
  await sendEvent('micPressed', {}, 100);
  recognition.emitSpeech('second');

  expect(onText).toHaveBeenLastCalledWith('second');
});

test.each([
  [7999, true],
  [8000, false],
])('after %i ms of silence isListening is %s', async (elapsedMs, expected) => {
  const { recognition } = await startHandsFreeListening();

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(recognition.isListening).toBe(expected);
});

test.each([
  [3000, 0],
  [3500, 1],
])('a hands-free pause of %i ms ends %i utterances', async (pauseMs, expectedCount) => {
  const { recognition, onUtteranceEnd } = await startHandsFreeListening();

  recognition.emitSpeech('I think');
  await jest.advanceTimersByTimeAsync(pauseMs);

  expect(onUtteranceEnd).toHaveBeenCalledTimes(expectedCount);
});

test('does not restart the pause when a result repeats the transcript', async () => {
  const { recognition, onUtteranceEnd } = await startHandsFreeListening();
  recognition.emitSpeech('roll', { isFinal: false });
  await jest.advanceTimersByTimeAsync(2000);

  recognition.emitSpeech('roll');
  await jest.advanceTimersByTimeAsync(1500);

  expect(onUtteranceEnd).toHaveBeenCalledTimes(1);
});

test('reopens the mic after speaking a hands-free reply', async () => {
  const { recognition, sendEvent } = await startHandsFreeListening();

  await sendEvent('messageSent');
  await sendEvent('replyReceived', { text: 'Go on.' }, 2000);

  expect(recognition.isListening).toBe(true);
});

test('leaves hands-free after speaking a final reply', async () => {
  const { sendEvent, onState } = await startHandsFreeListening();

  await sendEvent('messageSent');
  await sendEvent('replyReceived', { text: 'Goodbye.', isFinal: true }, 2000);

  expect(onState).toHaveBeenLastCalledWith({ phase: 'idle', isHandsFree: false });
});

test('speaks no reply outside hands-free', async () => {
  const { synthesis, sendEvent } = createFixture();

  await sendEvent('replyReceived', { text: 'Go on.' }, 2000);

  expect(synthesis.spokenTexts).toEqual([]);
});

test('does not restart the recognizer after a fatal error', async () => {
  const { recognition } = await startListening();

  recognition.emitError('not-allowed');
  await jest.advanceTimersByTimeAsync(2000);

  expect(recognition.isListening).toBe(false);
});

test('never has the mic open while speaking', async () => {
  const types = ['micPressed', 'messageSent', 'replyReceived', 'handsFreeStarted', 'stopped'];
  const steps = fc.array(fc.tuple(fc.constantFrom(...types), fc.constantFrom(0, 60, 1600)), {
    minLength: 15,
  });

  await fc.assert(
    fc.asyncProperty(steps, async (values) => {
      const { recognition, synthesis, sendEvent } = createFixture();
      for (const [type, elapsedMs] of values) {
        await sendEvent(type, { text: 'Reply.' }, elapsedMs);
        expect(recognition.isListening && synthesis.isSpeaking).toBe(false);
      }
    }),
  );
});
