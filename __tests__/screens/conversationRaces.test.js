import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/ApiError';
import { resumeConversation, sendMessage, startHandsFree } from '../../test/conversationHelpers';
import {
  advanceTime,
  pressControl,
  readStoredJourneys,
  renderAsGuest,
  runAndSettle,
  typeText,
} from '../../test/renderApp';

const NETWORK_ERROR = new ApiError({ code: 'network_error' });

async function openConversation() {
  const services = await renderAsGuest();
  await pressControl(/^Conversation/);
  return services;
}

/** Defers the next reply, and returns the function that delivers it. */
function deferReply({ createReply }) {
  const implementation = createReply.getMockImplementation();
  let resolveDelay;
  const delay = new Promise((resolve) => {
    resolveDelay = resolve;
  });
  createReply.mockImplementationOnce((request) => delay.then(() => implementation(request)));
  return () => runAndSettle(resolveDelay);
}

describe('while a message waits behind an unanswered one', () => {
  async function sendSecondMessage() {
    const services = await resumeConversation();
    services.api.createReply.mockRejectedValueOnce(NETWORK_ERROR);
    await sendMessage('First.');
    const deliverReply = deferReply(services.api);
    await sendMessage('Second.');
    return { ...services, deliverReply };
  }

  test('typed text stays in the input', async () => {
    const { deliverReply } = await sendSecondMessage();

    await typeText('Message', 'Second. Third.');
    await deliverReply();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Third.');
  });

  test('dictated text stays in the input', async () => {
    const { deliverReply, speechRecognition } = await sendSecondMessage();

    await pressControl('Speak');
    await runAndSettle(() => speechRecognition.emitSpeech('Third.'));
    await deliverReply();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Third.');
  });
});

test.each([
  ['the journey', 'Resume', 'It is hard'],
  ['no other conversation', /^Conversation/, ''],
])(
  'text typed as the journey starts is a draft of %s',
  async (description, controlName, expected) => {
    const deliverReply = deferReply((await openConversation()).api);
    await sendMessage('Should I stay?');
    await typeText('Message', 'It is hard');
    await deliverReply();

    await pressControl('Back');
    await pressControl(controlName);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(expected);
  },
);

test('keeps the first message in the input when it cannot be stored', async () => {
  await openConversation();
  await typeText('Message', 'Should I stay?');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await pressControl('Send');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Should I stay?');
});

test('keeps unsent text on screen when the journey ends', async () => {
  const { api } = await resumeConversation();
  await sendMessage('finish');
  const deliverReply = deferReply(api);
  await pressControl('Yes');

  await typeText('Message', 'One more thought');
  await deliverReply();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thought');
});

describe('a retry from a reopened screen, while the first request is pending,', () => {
  test('rolls once', async () => {
    const services = await resumeConversation();
    services.random.nextIntegers.push(6, 6);
    const deliverReply = deferReply(services.api);
    await pressControl('Roll');
    await pressControl('Back');
    await pressControl('Resume');

    await pressControl('Try again');
    await deliverReply();

    expect(await readStoredJourneys(services)).toMatchObject([{ moves: [{ roll: 6 }] }]);
  });

  test('starts one journey', async () => {
    const services = await openConversation();
    const deliverReply = deferReply(services.api);
    await sendMessage('Should I stay?');
    await pressControl('Back');
    await pressControl(/^Conversation/);

    await pressControl('Try again');
    await deliverReply();

    expect(await readStoredJourneys(services)).toHaveLength(1);
  });
});

test('speaks the replies to both an unanswered message and a new one', async () => {
  const { api, speechRecognition, speechSynthesis } = await startHandsFree();
  api.createReply.mockRejectedValueOnce(NETWORK_ERROR);
  await sendMessage('First.');

  await pressControl('Speak');
  await runAndSettle(() => speechRecognition.emitSpeech('Second.'));
  await advanceTime(3500);

  expect(speechSynthesis.spokenTexts.at(-1)).toBe('Reply to: First.\nReply to: Second.');
});
