import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { getNativeModule, mockNativeModule } from '../../test/nativeModules';
import { createServices } from '../../src/services/createServices';

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('names the variable when the API address is missing', () => {
  expect(createServices).toThrow('EXPO_PUBLIC_API_URL was not set when the app was bundled');
});

test('the production entry renders onboarding in the language of the device', async () => {
  jest.useFakeTimers();
  process.env.EXPO_PUBLIC_API_URL = 'https://api.invalid';
  getNativeModule('ExpoLocalization').getLocales.mockReturnValue([{ languageCode: 'de' }]);
  mockNativeModule('ExpoNetwork', {
    getNetworkStateAsync: async () => ({ type: 'NONE', isConnected: false }),
  });
  mockNativeModule('ExpoSecureStore', { getValueWithKeyAsync: async () => null });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeChecked();
});
