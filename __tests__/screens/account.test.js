import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/ApiError';
import { createPlayedJourney } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import {
  advanceTime,
  pressControl,
  renderApp,
  renderAsGuest,
  renderWithJourneys,
  runAndSettle,
  typeText,
} from '../../test/renderApp';

async function openSignIn() {
  const services = await renderApp();
  await pressControl('Continue');
  return services;
}

async function openCodeForm() {
  const services = await openSignIn();
  await pressControl('Continue with email');
  await typeText('Email address', 'ann@example.com ');
  await pressControl('Send code');
  return services;
}

test('offers only the providers that the server has configured', async () => {
  await openSignIn();

  expect(screen.getAllByText(/Apple|Google/).map(({ props }) => props.children)).toEqual([
    'Continue with Apple',
  ]);
});

test('says that a provider sign-in was cancelled', async () => {
  const { identity } = await openSignIn();
  identity.subject = null;

  await pressControl('Continue with Apple');

  expect(screen.getByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

test('reaches Home as a guest while offline', async () => {
  const services = createFakeServices();
  services.network.setOnline(false);

  await renderAsGuest(services);

  expect(screen.getByRole('button', { name: 'Start Quest' })).toBeOnTheScreen();
});

test('submits a pasted code without a further tap', async () => {
  const { api } = await openCodeForm();

  await typeText('Six-digit code', '123 456');

  expect(api.verifyEmailCode).toHaveBeenCalledWith({ email: 'ann@example.com', code: '123456' });
});

test.each([
  ['code_invalid', /That code is not right/],
  ['code_expired', /That code has expired/],
])('explains %s beside the code', async (code, expectedText) => {
  const { api } = await openCodeForm();
  api.verifyEmailCode.mockRejectedValue(new ApiError({ code, status: 400 }));

  await typeText('Six-digit code', '123456');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('offers a new code after 30 seconds', async () => {
  await openCodeForm();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('tells a guest what signing out would lose', async () => {
  await renderWithJourneys([createPlayedJourney(), createPlayedJourney()]);

  await pressControl('Settings');
  await pressControl('Sign out');

  expect(screen.getByText(/You would lose 2 journeys/)).toBeOnTheScreen();
});

test('warns an account holder about unsynced changes before signing out', async () => {
  const { network } = await openCodeForm();
  await typeText('Six-digit code', '123456');
  await runAndSettle(() => network.setOnline(false));
  await pressControl('Start Quest');
  await typeText('Your question', 'Should I move city?');

  for (const name of ['Begin', 'Back', 'Settings', 'Sign out']) {
    await pressControl(name);
  }

  expect(screen.getByText(/^1 change or draft is only on this phone/)).toBeOnTheScreen();
});

test.each([
  ['delet', true],
  [' delete ', false],
])('after typing "%s" the deletion button has disabled=%s', async (text, disabled) => {
  await renderAsGuest();
  await pressControl('Settings');
  await pressControl('Delete my data');

  await typeText('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete everything', disabled })).toBeOnTheScreen();
});

test('leaves unreadable settings untouched and offers a restart', async () => {
  const services = createFakeServices();
  await services.storage.setItem('persist:root', '{damaged');

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Restart Aroha' })).toBeOnTheScreen();
  expect(await services.storage.getItem('persist:root')).toBe('{damaged');
});

test('uploads a display name that was changed in Settings', async () => {
  const { api } = await renderAsGuest();
  await pressControl('Settings');
  await pressControl(/^Display name/);

  await typeText('Display name', ' Ann ');
  await pressControl('Save');

  expect(api.updateProfile).toHaveBeenLastCalledWith({ displayName: 'Ann' });
});
