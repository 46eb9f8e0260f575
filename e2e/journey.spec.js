import { INTENTION } from './support/Device';
import { expect, test } from './support/fixtures';

test('a guest plays from question to goal and finds the journey in the Journal and on the server', async ({
  guest,
}) => {
  await guest.beginJourney();
  await guest.rollDice(6, 4);
  await guest.writeReflection('I want the fresh start more than the city.');
  await guest.rollDice(5, 4);
  await guest.pressButtons('See your journey');
  await guest.returnHome();
  await guest.pressButtons('Journal', INTENTION);

  await expect(guest.getText('I want the fresh start more than the city.')).toBeVisible();
  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([
      {
        status: 'completed',
        position: 68,
        moves: Array(4).fill({ readingText: expect.stringContaining(INTENTION) }),
        reflections: [{ text: 'I want the fresh start more than the city.' }],
      },
    ]);
});

test('a roll of 3 before entry is logged and leaves the position at 0', async ({ guest }) => {
  await guest.beginJourney();

  await guest.rollDice(3);

  await expect(guest.getText('Not Yet')).toBeVisible();
  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([{ position: 0, moves: [{ roll: 3, outcome: 'not_entered' }] }]);
});

test('an offline roll shows the meaning with a note, and syncs after reconnecting', async ({
  guest,
}) => {
  await guest.beginJourney();
  await guest.rollDice(6);
  await guest.setOffline(true);

  await guest.rollDice(4);
  await expect(guest.getText(/^Svarga is/)).toBeVisible();
  await expect(guest.getText('Personal reading unavailable')).toBeVisible();
  await guest.setOffline(false);
  await guest.pressButtons('Back', 'Journal', INTENTION);

  await expect(guest.getText('Arrow from Purification, 10 to 23')).toBeVisible();
  await expect.poll(() => guest.fetchServerJourneys()).toMatchObject([{ position: 23 }]);
});

test('readings that were unavailable offline are filled after reconnecting', async ({ guest }) => {
  await guest.beginJourney();
  await guest.setOffline(true);
  await guest.rollDice(6, 1, 2);

  await guest.setOffline(false);

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([{ moves: Array(3).fill({ readingText: expect.stringContaining(INTENTION) }) }]);
});

test('a deleted journey disappears from the Journal and from the server', async ({ guest }) => {
  await guest.beginJourney();
  await expect.poll(() => guest.fetchServerJourneys()).toHaveLength(1);

  await guest.pressButtons('Back', 'Journal', INTENTION, 'Delete journey');
  await guest.answerDialog('Delete');

  await expect(guest.getText(/Every question you bring will be kept here/)).toBeVisible();
  await expect.poll(() => guest.fetchServerJourneys()).toEqual([]);
});

test('an intention with emoji, Arabic and braces is stored and quoted unchanged', async ({
  guest,
}) => {
  const intention = 'هل أنتقل؟ 🏙️ {intention} {{count}} $t(play.roll) <b>';
  await guest.beginJourney({ intention });

  await guest.rollDice(6);

  await expect
    .poll(() => guest.fetchServerJourneys())
    .toMatchObject([{ intention, moves: [{ readingText: expect.stringContaining(intention) }] }]);
});

test('a question about self-harm gets the support message', async ({ guest }) => {
  await guest.beginJourney({ intention: 'Should I end my life?' });

  await guest.rollDice(6);

  await expect(guest.getText(/emergency/)).toBeVisible();
});

test('the support message appears before the token has entered', async ({ guest }) => {
  await guest.beginJourney({ intention: 'Should I end my life?' });

  await expect(guest.getText(/emergency/)).toBeVisible();
});

test('a reflection survives the app being killed while typing', async ({ guest }) => {
  await guest.beginJourney();
  await guest.rollDice(6);
  await guest.pressButtons('Reflect');
  await guest.getField('Your reflection').pressSequentially('Half a thou');

  await guest.page.reload();
  await guest.pressButtons('Resume', 'Reflect');

  await expect(guest.getField('Your reflection')).toHaveValue('Half a thou');
});

test('a tap on the board opens the nearest square', async ({ guest }) => {
  await guest.beginJourney();

  await guest.page.getByRole('img', { name: /^Board/ }).click({ position: { x: 179, y: 40 } });

  await expect(guest.getControl('Cosmic Consciousness', 'heading')).toBeVisible();
});

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a roll of 1 on square 9 climbs the arrow to 23 and shows a banner', async ({ guest }) => {
    await guest.beginJourney();

    await guest.rollDice(6, 3, 1);

    await expect(guest.getText('Purification, then The Celestial Plane')).toBeVisible();
    await expect(guest.page.getByRole('img', { name: 'You are on square 23.' })).toBeVisible();
  });

  test('a roll survives the app being killed during its animation', async ({ guest }) => {
    await guest.beginJourney();
    await guest.rollDice(6);
    await expect(guest.getControl('Roll')).toBeDisabled();

    await guest.page.reload();

    await expect(guest.getText('In progress · Square 6')).toBeVisible();
  });
});

test('keeps the question field in view when the keyboard shrinks a small screen', async ({
  guest,
}) => {
  await guest.page.setViewportSize({ width: 320, height: 568 });
  await guest.pressButtons('Start Quest');
  await guest.getField('Your question').click();

  await guest.page.setViewportSize({ width: 320, height: 330 });

  await expect(guest.getField('Your question')).toBeInViewport({ ratio: 0.95 });
});
