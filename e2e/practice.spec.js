import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

test('a second daily roll answers "Come back tomorrow"', async ({ guest }) => {
  await guest.beginJourney({ mode: 'daily' });
  await guest.rollDice(6);

  await guest.pressButtons('Roll');

  await expect(guest.getText('Come back tomorrow')).toBeVisible();
});

test('daily rolls on two consecutive dates make a streak of two', async ({ guest }) => {
  await guest.beginJourney({ mode: 'daily' });
  await guest.rollDice(6);
  await expect(guest.getText(/That is today’s roll/)).toBeVisible();

  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  await guest.page.clock.setSystemTime(tomorrow);
  await guest.page.reload();
  await guest.pressButtons('Daily Practice');
  await guest.rollDice(1);
  await guest.pressButtons('Back');

  await expect(guest.getControl('Daily Practice, Done for today, 2 days')).toBeVisible();
});

test('undoing the synced goal move in Companion reopens the journey on the server', async ({
  guest,
}) => {
  await guest.beginJourney({ mode: 'companion' });
  await guest.pressButtons('I rolled 6', 'I rolled 4', 'I rolled 5', 'I rolled 4');
  await expect.poll(() => guest.fetchServerJourneys()).toMatchObject([{ status: 'completed' }]);

  await guest.pressButtons('Undo the last roll', 'I rolled 1');

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([{ status: 'in_progress', position: 51 }]);
});

test('a drawn card is saved as a one-card journey, without its jump', async ({ guest }) => {
  await guest.pressButtons('Draw Card');
  await guest.getField('Your question').fill('What am I not seeing?');
  await guest.queueRolls(46);
  await guest.pressButtons('Draw');
  await expect(guest.getText(/“What am I not seeing\?”/)).toBeVisible();

  await guest.pressButtons('Save to Journal');

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([
      {
        mode: 'card',
        status: 'completed',
        moves: [{ outcome: 'drawn', roll: null, landed: 46, jumpedTo: null }],
      },
    ]);
});

test('a card drawn offline gets its personal reading after reconnecting', async ({ guest }) => {
  await guest.pressButtons('Draw Card');
  await guest.getField('Your question').fill('What am I not seeing?');
  await guest.setOffline(true);
  await guest.pressButtons('Draw');
  await expect(guest.getText('Personal reading unavailable')).toBeVisible();

  await guest.setOffline(false);

  await expect(guest.getText('For your question')).toBeVisible();
});

test('the Markdown export has the reflections', async ({ guest }) => {
  await guest.beginJourney();
  await guest.rollDice(6);
  await guest.writeReflection('Worth keeping.');
  const downloadPromise = guest.page.waitForEvent('download');

  await guest.pressButtons('Back', 'Settings', 'Export journal', 'For reading (Markdown)');

  const download = await downloadPromise;
  expect(await readFile(await download.path(), 'utf8')).toContain('> Worth keeping.');
});
