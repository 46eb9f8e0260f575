import arabic from '../src/i18n/locales/ar.json';
import { expect, test } from './support/fixtures';

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

test('switching to Arabic and back mirrors the navigation each time', async ({ guest }) => {
  await guest.pressButtons('Settings', 'Language');

  await guest.getControl('العربية', 'radio').click();
  await expect.poll(() => getCenterX(guest.getControl(arabic.translation.common.back))).toBe(352);
  await guest.getControl('English', 'radio').click();

  await expect.poll(() => getCenterX(guest.getControl('Back'))).toBe(38);
});

test.describe('on an Arabic phone', () => {
  test.use({ locale: 'ar' });

  test('the board stays left to right', async ({ guest }) => {
    await guest.beginJourney();

    expect(await getCenterX(guest.getText(/^1$/))).toBeLessThan(
      await getCenterX(guest.getText(/^9$/)),
    );
  });

  test('a personal reading has no Latin letter', async ({ guest }) => {
    await guest.beginJourney({ intention: 'هل أنتقل إلى مدينة أخرى؟' });

    await guest.rollDice(6, 4);

    await expect
      .poll(() => guest.fetchServerJourneys())
      .toMatchObject([
        { moves: Array(2).fill({ readingText: expect.stringMatching(/^[^a-z]{80,}$/i) }) },
      ]);
  });
});
