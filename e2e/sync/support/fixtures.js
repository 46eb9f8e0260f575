/* eslint no-empty-pattern: off -- Playwright reads a fixture's dependencies from that pattern. */
import { randomUUID } from 'node:crypto';
import { expect, test as baseTest } from '@playwright/test';
import { Device } from './Device';

/** Returns a clock that starts at local noon and advances a second per call. */
export function createTestClock() {
  let timeMs = new Date(2026, 2, 1, 12).getTime();
  return () => (timeMs += 1000);
}

export const test = baseTest.extend({
  createDevice: async ({}, provideFixture) => {
    const getTimeMs = createTestClock();
    const devices = [];
    await provideFixture(async () => {
      const device = await Device.create(getTimeMs);
      devices.push(device);
      return device;
    });
    devices.forEach((device) => device.shutDown());
  },

  /** The provider subject of the account that `phone` and `tablet` share. */
  subject: ({}, provideFixture) => provideFixture(randomUUID()),
  phone: provideSignedInDevice,
  tablet: provideSignedInDevice,

  guestPhone: async ({ createDevice }, provideFixture) => {
    const device = await createDevice();
    await device.continueAsGuest();
    await provideFixture(device);
  },

  /** A journey with rolls 6, 1 and the reflection 'Original'. Both devices have it and are offline. */
  sharedJourneyId: async ({ phone, tablet }, provideFixture) => {
    const journeyId = await phone.startJourney({ rolls: [6, 1], reflections: ['Original'] });
    await syncInOrder(phone, tablet);
    await provideFixture(journeyId);
  },
});

async function provideSignedInDevice({ createDevice, subject }, provideFixture) {
  const device = await createDevice();
  await device.signInAs(subject);
  await provideFixture(device);
}

/** Syncs each device in turn and leaves it offline. */
export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.runSync();
    device.setOnline(false);
  }
}

function getContent({ intention, status, moves, reflections }) {
  return {
    intention,
    rolls: moves.map(({ roll }) => roll),
    reflections: reflections.map(({ text }) => text).sort(),
    status,
  };
}

/** Returns the content of `journeys` without ids, ordered by intention and then by rolls. */
export function listContents(journeys) {
  const getSortKey = ({ intention, rolls }) => `${intention} ${rolls.join('')}`;
  return journeys
    .map(getContent)
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Asserts that each of `devices` and their account on the server hold `expectedContents`. */
export async function expectJournals(devices, expectedContents) {
  expect(listContents(await devices[0].readServerJournal())).toMatchObject(expectedContents);
  for (const device of devices) {
    expect(listContents(await device.readJournal())).toMatchObject(expectedContents);
  }
}
