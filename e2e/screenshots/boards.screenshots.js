import { BOARDS } from '../../src/game/boards';
import { captureElement, captureScreen, readBoardText, test } from './capture';

const TAOIST_TITLE = readBoardText('taoist').title;

function stallBillingCall({ page }, methodName) {
  return page.evaluate((name) => {
    window.devServices.billing[name] = () => new Promise(() => {});
  }, methodName);
}

test('unlock sheet', async ({ guest }) => {
  const { t } = guest;
  await guest.pressButtons(t('boards.title'));
  await captureScreen(guest, 'library-locked');
  await guest.pressButtons(TAOIST_TITLE);
  await captureScreen(guest, 'library-unlock');
  await guest.pressButtons(t('unlock.restore'));
  await captureScreen(guest, 'library-nothing-to-restore');
  for (const outcome of ['cancelled', 'error']) {
    await guest.configureFake('billing', { outcome });
    await guest.pressButtons(t('unlock.this_board'));
    await captureScreen(guest, `library-${outcome}`);
  }
  await guest.configureFake('billing', { outcome: 'owned' });
  await guest.page.evaluate(() => window.devServices.billing.purchase('aroha.board.taoist'));
  await stallBillingCall(guest, 'purchase');
  await guest.pressButtons(t('unlock.this_board'));
  await captureScreen(guest, 'library-purchasing');
  await guest.answerDialog(t('common.close'));
  await stallBillingCall(guest, 'listProducts');
  await guest.pressButtons(TAOIST_TITLE);
  await captureScreen(guest, 'library-prices-loading');
  await guest.pressButtons(t('unlock.restore'));
  await guest.getText(t('unlock.restored')).waitFor();
  await captureScreen(guest, 'library-restored');
  await guest.answerDialog(t('common.close'));
  await captureScreen(guest, 'library-unlocked');
  await guest.pressButtons(TAOIST_TITLE);
  await guest.beginJourney();
  await guest.rollDice(6, 5, 5, 2, 4, 5);
  await captureElement(guest, guest.getText(t('play.overshoot', { roll: 2 })), 'play-overshoot');
});

for (const { id } of BOARDS.filter(({ isFree }) => !isFree)) {
  test(`board ${id}`, async ({ guest }) => {
    const { t } = guest;
    await guest.pressButtons(t('boards.title'), readBoardText(id).title, t('unlock.this_board'));
    await guest.answerDialog(t('unlock.play'));
    await guest.beginJourney({ intention: t('intention.examples.general') });
    await guest.rollDice(6);
    await captureScreen(guest, `board-${id}`);
  });
}
