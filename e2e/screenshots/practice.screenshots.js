import { addDays } from 'date-fns/addDays';
import { captureScreen, test } from './capture';

async function reopenDailyPractice(device, dayCount) {
  await device.page.clock.setSystemTime(addDays(new Date(), dayCount));
  await device.page.reload();
  await device.pressButtons(device.t('daily.title'));
}

test('daily practice', async ({ guest }) => {
  const { t } = guest;
  await guest.pressButtons(t('daily.title'));
  await captureScreen(guest, 'daily-no-journey');
  await guest.returnHome();
  await guest.beginJourney({ mode: 'daily', intention: t('intention.examples.transition') });
  for (const [index, roll] of [6, 4].entries()) {
    await guest.rollDice(roll);
    await guest.getText(t('daily.done_today')).waitFor();
    await reopenDailyPractice(guest, index + 1);
  }
  await captureScreen(guest, 'daily-ready');
  await guest.rollDice(2);
  await captureScreen(guest, 'daily-done');
  await guest.returnHome();
  await captureScreen(guest, 'home-daily-done');
  await reopenDailyPractice(guest, 5);
  await captureScreen(guest, 'daily-streak-restarted');
  await guest.pressButtons(t('reminder.title'));
  for (const isPermitted of [false, true]) {
    await guest.configureFake('reminders', { isPermitted });
    await guest.getControl(t('reminder.switch'), 'switch').click();
    await captureScreen(guest, isPermitted ? 'daily-reminder' : 'daily-reminder-denied');
  }
});

test('companion', async ({ guest }) => {
  const { t } = guest;
  await guest.beginJourney({ mode: 'companion', intention: t('intention.examples.decision') });
  await guest.pressButtons(...[6, 4, 2].map((roll) => t('companion.die_label', { roll })));
  await captureScreen(guest, 'play-companion');
});

test('card draw', async ({ guest }) => {
  const { t } = guest;
  await guest.pressButtons(t('card.title'));
  await captureScreen(guest, 'card-face-down');
  await guest.getField(t('intention.field_label')).fill(t('intention.examples.general'));
  await guest.queueRolls(46);
  await guest.pressButtons(t('card.draw'));
  await captureScreen(guest, 'card-revealed');
  await guest.pressButtons(t('card.save'));
  await captureScreen(guest, 'card-saved');
});
