import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  pressControl,
  readStoredJourneys,
  renderAsGuest,
  runAndSettle,
  typeText,
} from '../../test/renderApp';

async function enterQuestion() {
  const services = await renderAsGuest();
  services.random.nextIntegers.push(46);
  await pressControl(/^Draw Card/);
  await typeText('Your question', 'What am I not seeing?');
  return services;
}

async function drawCardOffline() {
  const services = await enterQuestion();
  await runAndSettle(() => services.network.setOnline(false));
  await pressControl('Draw');
  return services;
}

test('disables Save while the card is face down', async () => {
  await enterQuestion();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Draw' })));

  expect(screen.getByRole('button', { name: 'Save to Journal' })).toBeDisabled();
});

test('stores a reading that arrives after the card was saved', async () => {
  const services = await enterQuestion();
  let resolveReading;
  services.api.createReading.mockReturnValue(
    new Promise((resolve) => {
      resolveReading = resolve;
    }),
  );
  await pressControl('Draw');
  await pressControl('Save to Journal');

  await runAndSettle(() => resolveReading({ text: 'A late reading.' }));

  expect(await readStoredJourneys(services)).toMatchObject([
    { moves: [{ readingText: 'A late reading.' }] },
  ]);
});

test('fetches the reading of a card drawn offline after reconnecting', async () => {
  const { network } = await drawCardOffline();

  await runAndSettle(() => network.setOnline(true));

  expect(screen.getByText('Personal reading for square 46.')).toBeOnTheScreen();
});

test('reports a failed retry of the reading', async () => {
  await drawCardOffline();

  await pressControl('Try again');

  expect(screen.getByText(/The server is out of reach/)).toBeOnTheScreen();
});

test('shares a card with its personal reading', async () => {
  const { sharing } = await enterQuestion();
  await pressControl('Draw');

  await pressControl('Share');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Personal reading for square 46.'),
  );
});
