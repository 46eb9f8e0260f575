import { test as deviceTest } from '../support/fixtures';

const LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';
const SETTLE_DURATION_MS = 450;
const VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
const VIEWPORT_NAMES = process.env.SCREENSHOT_SIZES?.split(',') ?? Object.keys(VIEWPORTS);

export const test = deviceTest.extend({ locale: LANGUAGE, deviceScaleFactor: 2 });

export function readBoardText(boardId) {
  return require(`../../content/locales/${LANGUAGE}/${boardId}.json`);
}

/** Writes the current screen at each size to artifacts/screenshots/<language>/<size>/. */
export async function captureScreen({ page }, name, { scrollTarget, heightFraction = 1 } = {}) {
  for (const viewportName of VIEWPORT_NAMES) {
    const { width, height } = VIEWPORTS[viewportName];
    await page.setViewportSize({ width, height: Math.round(height * heightFraction) });
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    // Fades and sheet transitions have no end event to wait for.
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await page.screenshot({
      path: `artifacts/screenshots/${LANGUAGE}/${viewportName}/${name}.png`,
    });
  }
}

/** Captures the screen with `locator` scrolled into view. */
export function captureElement(device, locator, name) {
  return captureScreen(device, name, { scrollTarget: locator });
}

/** Captures the part of the screen that an open keyboard leaves; the browser has none. */
export function captureAboveKeyboard(device, name) {
  return captureScreen(device, name, { heightFraction: 0.58 });
}

/** Makes the API answer requests that match `urlPattern` with an error `code`. */
export function respondWithError({ page }, urlPattern, status, code) {
  return page.route(urlPattern, (route) => route.fulfill({ status, json: { code } }));
}
