import { createEmailAddress } from '../support/mailbox';
import { captureElement, captureScreen, respondWithError, test } from './capture';

test('onboarding', async ({ openDevice }) => {
  const device = await openDevice();
  const { t } = device;
  await device.getControl(t('common.continue')).waitFor();
  await captureScreen(device, 'onboarding-language');
  await device.pressButtons(t('common.continue'));
  await captureScreen(device, 'onboarding-sign-in');
  await device.setOffline(true);
  await captureScreen(device, 'onboarding-offline');
  await device.setOffline(false);
  await device.configureFake('identity', { subject: null });
  await device.pressButtons(t('sign_in.with_apple'));
  await captureScreen(device, 'onboarding-provider-cancelled');
});

test('email sign-in', async ({ guest }) => {
  const { t, page } = guest;
  const codeField = guest.getField(t('sign_in.code_label'));
  await guest.pressButtons(t('settings.title'), t('sign_in.title'), t('sign_in.with_email'));
  await guest.getField(t('sign_in.email_label')).fill('ann@');
  await guest.pressButtons(t('sign_in.send_code'));
  await captureScreen(guest, 'onboarding-email-invalid');
  await guest.pressButtons(t('common.back'));
  const code = await guest.requestEmailCode(createEmailAddress());
  await captureScreen(guest, 'onboarding-code');
  for (const errorCode of ['code_invalid', 'code_expired']) {
    await respondWithError(guest, '**/auth/email/verify', 400, errorCode);
    await codeField.fill('204816');
    await captureScreen(guest, `onboarding-${errorCode}`);
    await codeField.clear();
  }
  await page.unrouteAll();
  await codeField.fill(code);
  await guest.getText(t('settings.signed_in_hint')).waitFor();
  await captureScreen(guest, 'settings-signed-in');
  await respondWithError(guest, '**/me', 401, 'not_authenticated');
  await page.reload();
  await guest.getText(t('sign_in.expired')).waitFor();
  await captureScreen(guest, 'onboarding-expired');
});

test('settings', async ({ guest }) => {
  const { t } = guest;
  await guest.beginJourney();
  await guest.pressButtons(t('common.back'), t('settings.title'));
  await captureScreen(guest, 'settings-guest');
  await captureElement(guest, guest.getControl(t('export.title')), 'settings-data');
  await guest.pressButtons(t('privacy.title'));
  await captureScreen(guest, 'settings-privacy');
  await guest.pressButtons(t('common.back'), t('export.title'));
  await captureScreen(guest, 'settings-export');
  await guest.answerDialog(t('common.cancel'));
  await guest.pressButtons(t('settings.sign_out'));
  await captureScreen(guest, 'settings-sign-out');
  await guest.answerDialog(t('common.cancel'));
  await guest.pressButtons(t('deletion.title'));
  await guest.page.getByRole('textbox').fill(t('deletion.confirmation_word'));
  await captureScreen(guest, 'settings-deletion');
  await guest.setOffline(true);
  await guest.pressButtons(t('deletion.confirm'));
  await captureScreen(guest, 'settings-deletion-pending');
});

test('failures', async ({ guest }) => {
  const { t, page } = guest;
  await guest.beginJourney();
  await page.evaluate(() => {
    window.devServices.storage.multiSet = () => Promise.reject(new Error('The disk is full'));
  });
  await guest.rollDice(6);
  await captureScreen(guest, 'error-storage-write');
  await guest.pressButtons(t('common.back'));
  await guest.configureFake('lifecycle', { subscribeToAppState: null });
  await guest.pressButtons(t('daily.title'));
  await captureScreen(guest, 'error-crash');
  await page.addInitScript(() => localStorage.setItem('persist:root', '{damaged'));
  await page.reload();
  await guest.getText(t('errors.startup')).waitFor();
  await captureScreen(guest, 'error-storage-read');
});
