import { fireEvent, screen } from '@testing-library/react-native';
import { createPlayedJourney } from '../../test/factories';
import {
  advanceTime,
  pressControl,
  readStoredJourneys,
  renderAsGuest,
  renderWithJourneys,
  runAndSettle,
  typeText,
} from '../../test/renderApp';

/** Presses the buttons in `names` before the transition or the action of any has started. */
async function pressSimultaneously(...names) {
  const buttons = names.map((name) => screen.getByRole('button', { name }));
  await runAndSettle(() => buttons.forEach((button) => fireEvent.press(button)));
}

test('closes one screen for a double tap on Back', async () => {
  await renderAsGuest();
  await pressControl('Settings');
  await pressControl(/^Language/);

  await pressSimultaneously('Back', 'Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('keeps Home when the player goes back while a journey is being stored', async () => {
  await renderAsGuest();
  await pressControl('Start Quest');
  await typeText('Your question', 'Should I move city?');

  await pressSimultaneously('Begin', 'Back');

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('leaves no draft after saving a reflection that was opened by a double tap', async () => {
  const { journals } = await renderWithJourneys([createPlayedJourney({ rolls: [6] })]);
  await pressControl('Resume');
  const button = screen.getByRole('button', { name: 'Reflect' });

  fireEvent.press(button);
  await runAndSettle(() => fireEvent.press(button));
  await typeText('Your reflection', 'I was lost.');
  await pressControl('Save');

  expect(journals.getActive().drafts.getValue()).toEqual({});
});

test('enters one Companion roll for a double tap on a die face', async () => {
  const services = await renderWithJourneys([createPlayedJourney({ mode: 'companion' })]);
  await pressControl('Resume');
  fireEvent.press(screen.getByRole('button', { name: 'I rolled 3' }));
  for (const stepMs of [50, 50, 50, 50]) {
    await advanceTime(stepMs);
  }

  await pressControl('I rolled 3');

  expect(await readStoredJourneys(services)).toMatchObject([{ moves: [{ roll: 3 }] }]);
});

test('opens a dialog again after another dialog replaced it', async () => {
  await renderAsGuest();
  await pressControl('Settings');
  await pressSimultaneously('Sign out', 'Export journal');
  await pressControl('Cancel');

  await pressControl('Sign out');

  expect(screen.getByRole('heading', { name: 'Sign out?' })).toBeOnTheScreen();
});
