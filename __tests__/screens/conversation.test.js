import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/ApiError';
import { resumeConversation, sendMessage, startHandsFree } from '../../test/conversationHelpers';
import {
  advanceTime,
  getLastAnnouncement,
  pressControl,
  readStoredJourneys,
  renderAsGuest,
  restartApp,
  runAndSettle,
  typeText,
} from '../../test/renderApp';

test('saves a reflection on the current move', async () => {
  const services = await resumeConversation();
  services.random.nextIntegers.push(6);
  await pressControl('Roll');

  await sendMessage('I am afraid.');

  const [{ moves, reflections }] = await readStoredJourneys(services);
  expect(reflections).toMatchObject([{ moveId: moves[0].id, text: 'I am afraid.' }]);
});

test('retries a failed narration without rolling again', async () => {
  const { api, random } = await resumeConversation();
  random.nextIntegers.push(6, 6);
  api.createReply
    .mockResolvedValueOnce({ intent: 'roll' })
    .mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await pressControl('Roll');

  await pressControl('Try again');

  expect(screen.getByText(/^Narration/)).toHaveTextContent('Narration of move 1.');
});

test('answers a message after a restart when its first attempt failed', async () => {
  const services = await renderAsGuest();
  services.api.createReply.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await pressControl(/^Conversation/);
  await sendMessage('Should I stay?');

  await restartApp(services);
  await pressControl(/^Conversation/);
  await pressControl('Try again');

  expect(screen.getByText('Reply to: Should I stay?')).toBeOnTheScreen();
});

test('finishes the journey after a confirmation', async () => {
  const services = await resumeConversation();

  await sendMessage('finish');
  await pressControl('Yes');

  expect(await readStoredJourneys(services)).toMatchObject([{ status: 'completed' }]);
});

test('finishes the journey when the confirmation follows a restart', async () => {
  const firstServices = await resumeConversation();
  await sendMessage('finish');
  const services = await restartApp(firstServices);
  await pressControl('Resume');

  await pressControl('Yes');

  expect(await readStoredJourneys(services)).toMatchObject([{ status: 'completed' }]);
});

test('does not take a later "yes" as the confirmation of an earlier "finish"', async () => {
  const services = await resumeConversation();
  await sendMessage('finish');
  await sendMessage('I am not sure.');

  await sendMessage('yes');

  expect(await readStoredJourneys(services)).toMatchObject([{ status: 'awaiting_entry' }]);
});

test('rolls once when a failed command is sent again', async () => {
  const services = await resumeConversation();
  services.random.nextIntegers.push(6, 6);
  services.api.createReply.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));
  await pressControl('Roll');

  await sendMessage('roll');

  expect(await readStoredJourneys(services)).toMatchObject([{ moves: [{ roll: 6 }] }]);
});

test('hides the quick replies beside a failed message', async () => {
  const { api } = await resumeConversation();
  api.createReply.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));

  await sendMessage('finish');

  expect(screen.queryByRole('button', { name: 'Roll' })).toBeNull();
});

test('adds dictation to text that was typed before', async () => {
  const { speechRecognition } = await resumeConversation();
  await typeText('Message', 'I think');

  await pressControl('Speak');
  await runAndSettle(() => speechRecognition.emitSpeech('I should go'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('I think I should go');
});

test('offers no mic when Voice is off in Settings', async () => {
  await renderAsGuest();
  await pressControl('Settings');
  await pressControl(/^Voice/, 'switch');
  await pressControl('Back');

  await pressControl(/^Conversation/);

  expect(screen.queryByRole('button', { name: 'Speak' })).not.toBeOnTheScreen();
});

test('hides the mic when the recognizer does not support the language', async () => {
  const { speechRecognition } = await resumeConversation();
  await pressControl('Speak');

  await runAndSettle(() => speechRecognition.emitError('language-not-supported'));

  expect(screen.queryByRole('button', { name: 'Speak' })).not.toBeOnTheScreen();
});

test('hides the mic when the player refuses the permission prompt', async () => {
  const { speechRecognition } = await resumeConversation();
  speechRecognition.isPermitted = false;

  await pressControl('Speak');

  expect(screen.queryByRole('button', { name: 'Speak' })).not.toBeOnTheScreen();
});

test('shows a banner while offline', async () => {
  const { network } = await resumeConversation();

  await runAndSettle(() => network.setOnline(false));

  expect(screen.getByText(/The guide needs a connection/)).toBeOnTheScreen();
});

test('opens the messages of a finished conversation from the Journal', async () => {
  await resumeConversation();
  await sendMessage('finish');

  for (const name of ['Yes', 'Back', 'Journal', /^Should I move/, 'Conversation']) {
    await pressControl(name);
  }

  expect(screen.getByText('Reply to: finish')).toBeOnTheScreen();
});

describe('hands-free', () => {
  const getResources = ({ keepAwake, speechRecognition }) => ({
    isScreenAwake: keepAwake.isLocked,
    isMicOpen: speechRecognition.isListening,
  });

  test('holds the mic and the screen while on', async () => {
    expect(getResources(await startHandsFree())).toEqual({ isScreenAwake: true, isMicOpen: true });
  });

  test('releases both in the background', async () => {
    const services = await startHandsFree();

    await runAndSettle(() => services.lifecycle.setActive(false));

    expect(getResources(services)).toEqual({ isScreenAwake: false, isMicOpen: false });
  });

  test.each(['Back', 'See the board'])('releases both after "%s"', async (name) => {
    const services = await startHandsFree();

    await pressControl(name);

    expect(getResources(services)).toEqual({ isScreenAwake: false, isMicOpen: false });
  });

  test('speaks the error of a failed message', async () => {
    const { api, speechRecognition, speechSynthesis } = await startHandsFree();
    api.createReply.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));

    await runAndSettle(() => speechRecognition.emitSpeech('roll'));
    await advanceTime(3500);

    expect(speechSynthesis.spokenTexts.at(-1)).toBe(
      'The server is out of reach. Check your connection and try again.',
    );
  });

  test('switches off when the player says "pause"', async () => {
    const { speechRecognition } = await startHandsFree();

    await runAndSettle(() => speechRecognition.emitSpeech('pause'));
    await advanceTime(6000);

    expect(screen.getByRole('switch', { name: 'Hands-free' })).not.toBeChecked();
  });
});

test('announces a failed message to screen readers', async () => {
  const { api } = await resumeConversation();
  api.createReply.mockRejectedValueOnce(new ApiError({ code: 'network_error' }));

  await sendMessage('I am afraid.');

  expect(getLastAnnouncement()).toBe(
    'The server is out of reach. Check your connection and try again.',
  );
});
