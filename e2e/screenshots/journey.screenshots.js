import {
  captureAboveKeyboard,
  captureElement,
  captureScreen,
  readBoardText,
  test,
} from './capture';

test('intention', async ({ guest }) => {
  const { t } = guest;
  const field = guest.getField(t('intention.field_label'));
  await captureScreen(guest, 'home-first-visit');
  await guest.pressButtons(t('how_to_play.title'));
  await captureScreen(guest, 'home-how-to-play');
  await guest.pressButtons(t('play.all_squares'));
  await captureScreen(guest, 'home-board-guide');
  await guest.returnHome();
  await guest.pressButtons(t('home.start_quest'), t('intention.begin'));
  await captureScreen(guest, 'intention-too-short');
  await field.fill(`${t('intention.examples.general')} `.repeat(60).slice(0, 499).concat('?'));
  await captureScreen(guest, 'intention-at-limit');
  await field.fill(t('intention.examples.decision'));
  await guest.pressButtons(t('common.back'), t('home.start_quest'));
  await captureScreen(guest, 'intention-restored-draft');
  await field.focus();
  await captureAboveKeyboard(guest, 'intention-keyboard');
});

test('board play', async ({ guest }) => {
  const { t } = guest;
  await guest.beginJourney({ intention: t('intention.examples.decision') });
  await captureScreen(guest, 'play-awaiting-entry');
  await guest.rollDice(3);
  await captureScreen(guest, 'play-not-yet');
  await guest.rollDice(6);
  await captureScreen(guest, 'play-extra-roll');
  await guest.pressButtons(t('play.reflect'));
  await guest.getField(t('reflection.yours')).fill(t('intention.examples.general'));
  await captureScreen(guest, 'play-reflection-editor');
  await guest.pressButtons(t('common.save'));
  await guest.rollDice(4);
  await captureScreen(guest, 'play-arrow');
  await guest.pressButtons(t('square.read', { name: readBoardText('classic').squares[10].name }));
  await captureScreen(guest, 'play-square-sheet');
  await guest.answerDialog(t('common.close'));
  await guest.rollDice(6);
  await captureScreen(guest, 'play-snake-repeat-visit');
  await guest.rollDice(6, 6);
  await captureScreen(guest, 'play-three-sixes');
  await guest.pressButtons(t('play.menu'));
  await captureScreen(guest, 'play-menu');
  await guest.answerDialog(t('play.abandon'));
  await captureScreen(guest, 'play-abandon');
  await guest.answerDialog(t('common.cancel'));
  await guest.pressButtons(t('play.menu'));
  await guest.answerDialog(t('play.finish'));
  await captureScreen(guest, 'play-finish');
  await guest.answerDialog(t('common.cancel'));
  await guest.pressButtons(t('common.back'));
  await captureScreen(guest, 'home-resume');
  await guest.pressButtons(t('home.resume'));
  await guest.rollDice(5, 4);
  await captureScreen(guest, 'play-goal');
  await guest.pressButtons(t('play.see_journey'));
  await captureScreen(guest, 'journal-summary');
  await guest.pressButtons(t('summary.delete'));
  await captureScreen(guest, 'journal-delete');
});

test('readings', async ({ guest, locale }) => {
  const { t, page } = guest;
  const heading = guest.getText(t('reading.for_your_question').toLocaleUpperCase(locale));
  await guest.beginJourney({ intention: t('intention.examples.decision') });
  await guest.rollDice(6);
  await captureElement(guest, heading, 'play-reading-ready');
  await page.route('**/readings', () => {});
  await guest.rollDice(1);
  await captureElement(guest, heading, 'play-reading-loading');
  await captureElement(guest, guest.getText(t('reading.unavailable')), 'play-reading-unavailable');
});

test('support message', async ({ guest }) => {
  await guest.beginJourney({ intention: 'Should I end my life?' });
  await guest.rollDice(6);
  await captureElement(guest, guest.getText(guest.t('reading.support_title')), 'play-support');
});

test('journal', async ({ guest }) => {
  const { t, page } = guest;
  await guest.pressButtons(t('journal.title'));
  await captureScreen(guest, 'journal-empty');
  await guest.pressButtons(t('insights.title'));
  await captureScreen(guest, 'journal-insights-empty');
  await guest.returnHome();
  await guest.setOffline(true);
  for (const [index, topic] of ['decision', 'relationship', 'transition'].entries()) {
    await guest.beginJourney({ intention: t(`intention.examples.${topic}`) });
    await guest.rollDice(6, 4);
    await guest.writeReflection(t('intention.examples.general'));
    await guest.rollDice(index + 2, 3, 2, 1);
    await guest.returnHome();
  }
  await guest.pressButtons(t('journal.title'));
  await captureScreen(guest, 'journal-offline');
  await page.route('**/journeys/*', () => {});
  await guest.setOffline(false);
  await captureScreen(guest, 'journal-syncing');
  await page.getByRole('searchbox').fill(t('intention.examples.general'));
  await captureScreen(guest, 'journal-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(guest, 'journal-no-match');
  await guest.pressButtons(t('insights.title'));
  await captureScreen(guest, 'journal-insights');
  await guest.pressButtons(readBoardText('classic').squares[23].name);
  await captureScreen(guest, 'journal-insights-square');
});
