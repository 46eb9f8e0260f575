import { AppState, I18nManager, Linking, Platform } from 'react-native';
import { getNativeModule, mockNativeModule } from '../../test/nativeModules';
import { deviceServices } from '../../src/services/deviceServices';
import { fonts } from '../../src/utils/theme';

const { haptics, keepAwake, lifecycle, links, loadFonts, localization, random } = deviceServices;

describe('lifecycle', () => {
  test('ignores the inactive state', () => {
    const listener = jest.fn();
    lifecycle.subscribeToAppState(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('hides the native splash screen', async () => {
    const { hide } = mockNativeModule('ExpoSplashScreen', { hide() {} });

    await lifecycle.hideSplash();

    expect(hide).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  test('resolves to the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('aroha://join/K7MP4X');

    expect(await links.getInitialUrl()).toBe('aroha://join/K7MP4X');
  });

  test('passes the URL of a later link to the listener', () => {
    const listener = jest.fn();
    links.subscribeToUrls(listener);

    Linking.addEventListener.mock.lastCall[1]({ url: 'aroha://join/K7MP4X' });

    expect(listener).toHaveBeenCalledWith('aroha://join/K7MP4X');
  });
});

describe('localization', () => {
  test('lists language codes in order of preference', () => {
    getNativeModule('ExpoLocalization').getLocales.mockReturnValue([
      { languageCode: 'lt' },
      { languageCode: 'en' },
    ]);

    expect(localization.listDeviceLanguages()).toEqual(['lt', 'en']);
  });

  test.each([
    ['rtl', true],
    ['ltr', false],
  ])('for direction=%s sets both RTL flags to %s', (direction, expected) => {
    const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

    localization.setLayoutDirection(direction);

    expect([allowRTL.mock.lastCall, forceRTL.mock.lastCall]).toEqual([[expected], [expected]]);
  });
});

describe('random', () => {
  function mockRandomValues(values) {
    mockNativeModule('ExpoCrypto', { getRandomValues: (array) => array.fill(values.shift()) });
  }

  test.each([
    [0, 1],
    [4_294_967_291, 6],
  ])('maps the value %i to the face %i', (value, expected) => {
    mockRandomValues([value]);

    expect(random.drawInteger(6)).toBe(expected);
  });

  test('draws again for a value that would bias the result', () => {
    mockRandomValues([4_294_967_292, 3]);

    expect(random.drawInteger(6)).toBe(4);
  });
});

test('releases the keep-awake lock by the tag that acquired it', async () => {
  const { activate, deactivate } = mockNativeModule('ExpoKeepAwake', {
    activate() {},
    deactivate() {},
  });

  await keepAwake.acquireLock();
  await keepAwake.releaseLock();

  expect([activate.mock.lastCall, deactivate.mock.lastCall]).toEqual([
    ['hands-free'],
    ['hands-free'],
  ]);
});

test('plays the selection haptic that follows the system setting', async () => {
  const effects = [];
  mockNativeModule('ExpoHaptics', {
    selectionAsync: () => effects.push('selection'),
    performHapticsAsync: (type) => effects.push(type),
  });

  await haptics.playSelection();

  expect(effects).toEqual([{ ios: 'selection', android: 'clock-tick' }[Platform.OS]]);
});

test('registers the icon font and every font family of the theme', async () => {
  const { loadAsync } = mockNativeModule('ExpoFontLoader', { loadAsync() {} });

  await loadFonts();

  expect(loadAsync.mock.calls.map(([name]) => name)).toEqual([...Object.values(fonts), 'Ionicons']);
});
