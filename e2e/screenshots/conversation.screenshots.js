import { captureScreen, test } from './capture';

test('typed conversation', async ({ guest }) => {
  const { t, page } = guest;
  await guest.pressButtons(t('conversation.title'));
  await captureScreen(guest, 'conversation-opening');
  await guest.sendMessage(t('intention.examples.relationship'));
  await guest.queueRolls(6, 4);
  await guest.pressButtons(t('conversation.commands.roll'), t('conversation.commands.roll'));
  await captureScreen(guest, 'conversation-square');
  await page.route('**/conversation/replies', () => {});
  await guest.sendMessage(t('intention.examples.general'));
  await captureScreen(guest, 'conversation-replying');
  await guest.getControl(t('common.retry')).waitFor();
  await captureScreen(guest, 'conversation-send-failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await guest.pressButtons(t('common.retry'));
  await guest.configureFake('speechRecognition', { isPermitted: false });
  await guest.pressButtons(t('voice.start_dictation'));
  await captureScreen(guest, 'conversation-mic-denied');
  await guest.setOffline(true);
  await captureScreen(guest, 'conversation-offline');
});

test('spoken conversation', async ({ guest }) => {
  const { t, page } = guest;
  await guest.pressButtons(t('conversation.title'), t('voice.start_dictation'));
  await guest.speakText(t('intention.examples.relationship'));
  await captureScreen(guest, 'conversation-listening');
  await guest.pressButtons(t('conversation.send'));
  await page.evaluate(() => {
    window.devServices.speechSynthesis.speakText = () => new Promise(() => {});
  });
  await guest.getControl(t('voice.hands_free'), 'switch').click();
  await captureScreen(guest, 'conversation-hands-free-speaking');
});
