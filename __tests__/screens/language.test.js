import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import App from '../../App';
import { activateLanguage } from '../../src/i18n';
import { LOADERS } from '../../src/i18n/loaders';
import { flattenTexts, readBoardText, readInterfaceText } from '../../test/contentFiles';
import { createFakeServices } from '../../test/fakeServices';
import { advanceTime, pressControl, renderApp, renderAsGuest } from '../../test/renderApp';

const lithuanian = readInterfaceText('lt');

/** Like a phone's, this direction stays left-to-right until the app reloads. */
function createLeftToRightServices() {
  const services = createFakeServices();
  Object.assign(services.localization, {
    getLayoutDirection: () => 'ltr',
    setLayoutDirection: jest.fn(),
  });
  return services;
}

async function chooseArabic() {
  const services = await renderApp(createLeftToRightServices());
  await pressControl('العربية', 'radio');
  return services;
}

test('preselects the first supported language of the device', async () => {
  const services = createFakeServices();
  services.localization.listDeviceLanguages.mockReturnValue(['sv', 'lt', 'en']);

  await renderApp(services);

  expect(screen.getByRole('radio', { name: 'Lietuvių' })).toBeChecked();
});

test('keeps the chosen language after signing in to an English profile', async () => {
  await renderApp();
  await pressControl('Lietuvių', 'radio');
  await pressControl(lithuanian.common.continue);

  await pressControl(lithuanian.sign_in.with_apple);

  expect(screen.getByText(lithuanian.home.start_quest)).toBeOnTheScreen();
});

test('takes dictation with the locale tag of the chosen language', async () => {
  const { speechRecognition } = await renderApp();
  await pressControl('Lietuvių', 'radio');
  await pressControl(lithuanian.common.continue);
  await pressControl(lithuanian.sign_in.as_guest);
  await pressControl(new RegExp(`^${lithuanian.conversation.title}`));

  await pressControl(lithuanian.voice.start_dictation);

  expect(speechRecognition.languageTag).toBe('lt-LT');
});

test('reloads to apply a right-to-left language', async () => {
  const { lifecycle, localization } = await chooseArabic();

  expect(localization.setLayoutDirection).toHaveBeenLastCalledWith('rtl');
  expect(lifecycle.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload again when the direction failed to apply', async () => {
  await chooseArabic();
  await screen.unmountAsync();

  const { lifecycle } = await renderApp(createLeftToRightServices());

  expect(lifecycle.reloadApp).not.toHaveBeenCalled();
});

describe('restart on an English phone with Lithuanian and the Taoist board chosen', () => {
  beforeEach(async () => {
    await renderAsGuest();
    for (const name of [
      'Boards',
      /^The Mountain Way/,
      /^This board/,
      'Play this board',
      'Settings',
      /^Language/,
    ]) {
      await pressControl(name);
    }
    await pressControl('Lietuvių', 'radio');
    await screen.unmountAsync();
    await activateLanguage('en');
  });

  async function launchOffline() {
    const services = createFakeServices();
    services.network.setOnline(false);
    render(<App services={services} />);
    await advanceTime(1000);
  }

  /** Launches the app and returns the content of every render of every Text. */
  async function recordRenderedTexts() {
    const renderedTexts = [];
    const renderText = Text.prototype.render;
    const spy = jest.spyOn(Text.prototype, 'render').mockImplementation(function recordText() {
      renderedTexts.push(this.props.children);
      return renderText.call(this);
    });
    await launchOffline();
    spy.mockRestore();
    return renderedTexts;
  }

  test('shows the Taoist board in Lithuanian', async () => {
    expect(await recordRenderedTexts()).toContain(readBoardText('lt', 'taoist').title);
  });

  test('renders neither English nor the classic board in any frame', async () => {
    const forbiddenTexts = [
      ...flattenTexts(readInterfaceText('en')).map(([, text]) => text),
      readBoardText('en', 'taoist').title,
      readBoardText('en', 'classic').title,
      readBoardText('lt', 'classic').title,
    ];

    const renderedTexts = await recordRenderedTexts();

    expect(renderedTexts.filter((text) => forbiddenTexts.includes(text))).toEqual([]);
  });

  test('loads the text of one board in one language', async () => {
    const spies = Object.entries(LOADERS).flatMap(([language, { boardTextLoaders }]) =>
      Object.keys(boardTextLoaders).map((id) => [
        `${language}/${id}`,
        jest.spyOn(boardTextLoaders, id),
      ]),
    );

    await launchOffline();

    expect(spies.filter(([, spy]) => spy.mock.calls.length > 0).map(([name]) => name)).toEqual([
      'lt/taoist',
    ]);
  });
});
