import { test as baseTest, expect } from '@playwright/test';
import { Device } from './Device';

export const test = baseTest.extend({
  /** Opens a phone on its first screen. An uncaught error on any phone fails the test. */
  openDevice: async ({ browser, contextOptions, locale }, provideFixture) => {
    const contexts = [];
    const pageErrors = [];
    await provideFixture(async (path) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const device = new Device(await context.newPage(), locale.split('-')[0]);
      await device.launchApp(path);
      return device;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** A phone on Home, with a guest account on the server. */
  guest: async ({ openDevice }, provideFixture) => {
    const device = await openDevice();
    await device.continueAsGuest();
    await device.getToken();
    await provideFixture(device);
  },
});

export { expect };
