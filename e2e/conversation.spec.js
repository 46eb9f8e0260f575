import { INTENTION } from './support/Device';
import { expect, test } from './support/fixtures';

async function fetchUserMessages(device) {
  const [journey] = await device.fetchServerJourneys();
  return journey?.messages.filter(({ role }) => role === 'user');
}

test('two dictated messages arrive one after another, and the mic is off after each', async ({
  guest,
}) => {
  await guest.pressButtons('Conversation');

  for (const [firstSegment, secondSegment] of [
    ['Should I', 'move city?'],
    ['I am afraid', 'of regretting it.'],
  ]) {
    await guest.pressButtons('Speak');
    await guest.speakText(firstSegment);
    await guest.page.evaluate(() => window.devServices.speechRecognition.emitError('no-speech'));
    await guest.speakText(secondSegment);
    await expect(guest.getText('Listening…')).toBeVisible();
    await guest.pressButtons('Send');
    await expect(guest.getText('Listening…')).toBeHidden();
  }

  await expect
    .poll(() => fetchUserMessages(guest))
    .toMatchObject([
      { text: 'Should I move city?', viaVoice: true },
      { text: 'I am afraid of regretting it.', viaVoice: true },
    ]);
});

test('with the microphone denied the mic is hidden and typing works', async ({ guest }) => {
  await guest.configureFake('speechRecognition', { availability: 'denied' });
  await guest.pressButtons('Conversation');

  await guest.sendMessage(INTENTION);

  await expect.poll(() => fetchUserMessages(guest)).toMatchObject([{ text: INTENTION }]);
  await expect(guest.getControl('Speak')).toBeHidden();
});

test('a hands-free player goes from question to goal by voice', async ({ guest }) => {
  await guest.pressButtons('Conversation');
  await guest.queueRolls(6, 4, 5, 4);
  await guest.getControl('Hands-free', 'switch').click();

  for (const transcript of [
    INTENTION,
    'roll',
    'I always just roll over when he argues',
    'ok, roll again please',
    "let's keep going",
    'role',
  ]) {
    await guest.speakText(transcript);
    await guest.page.waitForFunction(() => !window.devServices.speechRecognition.isListening);
  }

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([
      {
        status: 'completed',
        position: 68,
        reflections: [{ text: 'I always just roll over when he argues' }],
      },
    ]);
});

test('a conversation resumes from Home with its unsent draft', async ({ guest }) => {
  await guest.pressButtons('Conversation');
  await guest.sendMessage(INTENTION);
  await expect(guest.getControl('Roll')).toBeEnabled();
  await guest.getField('Message').fill('What I have not said');

  await guest.page.reload();
  await guest.pressButtons('Resume');

  await expect(guest.getField('Message')).toHaveValue('What I have not said');
});
