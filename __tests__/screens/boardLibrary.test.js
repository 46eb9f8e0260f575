import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/services/api/ApiError';
import { billing } from '../../src/services/billing';
import { createFakeServices } from '../../test/fakeServices';
import { pressControl, renderAsGuest, restartApp, runAndSettle } from '../../test/renderApp';

async function purchaseTaoistBoard() {
  await pressControl('Boards');
  await pressControl(/^The Mountain Way/);
  await pressControl('This board, €3.99');
}

test('reports the store as unavailable with the production billing service', async () => {
  await renderAsGuest({ ...createFakeServices(), billing });

  await pressControl('Boards');
  await pressControl(/^The Mountain Way/);

  expect(screen.getByText(/The store is not available/)).toBeOnTheScreen();
});

test('verifies a paid receipt after a restart when the first attempt failed', async () => {
  const services = await renderAsGuest();
  services.api.verifyReceipt.mockRejectedValueOnce(
    new ApiError({ code: 'store_unavailable', status: 503 }),
  );
  await purchaseTaoistBoard();

  await restartApp(services);
  await pressControl('Boards');

  expect(screen.getByRole('button', { name: /^The Mountain Way.*Unlocked$/ })).toBeOnTheScreen();
});

test('keeps a purchased board playable offline after a restart', async () => {
  const services = await renderAsGuest();
  await purchaseTaoistBoard();
  await pressControl('Play this board');

  await runAndSettle(() => services.network.setOnline(false));
  await restartApp(services);

  expect(screen.getByText('The Mountain Way')).toBeOnTheScreen();
});

test('returns to the free board when the chosen board is no longer unlocked', async () => {
  const services = await renderAsGuest();
  await purchaseTaoistBoard();
  await pressControl('Play this board');
  services.api.listUnlocks.mockResolvedValue({ unlocks: [] });

  await runAndSettle(() => services.lifecycle.setActive(true));

  expect(screen.getByText('Leela')).toBeOnTheScreen();
});
