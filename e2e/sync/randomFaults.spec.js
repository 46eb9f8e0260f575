import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import * as fc from 'fast-check';
import { selectIsSignedIn } from '../../src/redux/slices/accountSlice';
import { keepJourneyAsCopy } from '../../src/redux/thunks/journeyThunks';
import { countUnsyncedChanges } from '../../src/redux/thunks/signOutThunks';
import { StorageError } from '../../src/services/storage/StorageError';
import { convertServerJourney } from '../../src/services/sync/downloads';
import { Device } from './support/Device';
import { createTestClock, syncInOrder } from './support/fixtures';
import { findDuplicatedValues, findLostValues, findResurrectedValues } from './support/invariants';
import { createHistory, performAction } from './support/playerActions';

const SEED = Number(process.env.SYNC_SEED ?? 68);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const RUN_TIMEOUT_MS = 30_000;
const JOURNAL_WRITE_ROUTES = '(PUT|POST|DELETE) /(journeys|reflections)';
const ACTION_WEIGHTS = {
  playRoll: 10,
  addReflection: 7,
  editReflection: 8,
  undoMove: 6,
  deleteReflection: 3,
  startJourney: 1,
  endJourney: 1,
  deleteJourney: 1,
};

/** What can happen to a device after the offline actions of a step. */
const EVENTS = {
  runSync: ({ device }) => syncInOrder(device),
  restartApp: ({ device }) => device.restartApp(),
  async loseResponse({ device }) {
    device.proxy.dropResponse(JOURNAL_WRITE_ROUTES);
    await syncInOrder(device);
  },
  async actDuringUpload({ device, performLastAction }) {
    device.proxy.runBeforeResponse(JOURNAL_WRITE_ROUTES, performLastAction);
    await syncInOrder(device);
  },
  async actDuringDownload({ device, performLastAction }) {
    device.proxy.runBeforeResponse('GET /journeys', performLastAction);
    await syncInOrder(device);
  },
  async rejectToken({ device, subject }) {
    await device.expireToken();
    device.setOnline(false);
    await device.signInAs(subject);
  },
  async killDuringAction({ device, writeNumber, performLastAction }) {
    device.storage.failWrites({ from: Math.ceil(writeNumber / 3) });
    await performLastAction().catch((error) => expect(error).toBeInstanceOf(StorageError));
    await device.restartApp();
  },
  async killDuringSync({ device, writeNumber }) {
    device.storage.failWrites({ from: writeNumber });
    await syncInOrder(device);
    await device.restartApp();
  },
};

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  targetIndex: fc.nat(2),
  roll: fc.constantFrom(6, 6, 4, 5, 1),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  actions: fc.array(actionArbitrary, { maxLength: 3 }),
  eventName: fc.constantFrom(...Object.keys(EVENTS)),
  lastAction: actionArbitrary,
  writeNumber: fc.integer({ min: 1, max: 30 }),
});

async function runStep({ devices, history, subject }, step) {
  const device = devices[step.deviceIndex];
  for (const action of step.actions) {
    await performAction(device, history, action);
  }
  const performLastAction = () => performAction(device, history, step.lastAction);
  await EVENTS[step.eventName]({
    device,
    subject,
    writeNumber: step.writeNumber,
    performLastAction,
  });
  device.proxy.clearFaults();
  expect(selectIsSignedIn(device.getState())).toBe(true);
}

/** Syncs without faults, and keeps every journey whose writing outlived a deletion elsewhere. */
async function settleDevices(devices, history) {
  await syncInOrder(...devices, devices[0]);
  for (const device of devices) {
    for (const journey of await device.readJournal()) {
      if (journey.syncErrorCode === 'journey_deleted') {
        await device.dispatch(keepJourneyAsCopy(journey.id));
        history.keptJourneys.push(journey);
        await syncInOrder(device, ...devices);
      }
    }
  }
}

async function expectInvariants(devices, history) {
  const indexById = (journeys) => Object.fromEntries(journeys.map((item) => [item.id, item]));
  const journeys = await devices[0].readServerJournal();
  for (const device of devices) {
    await device.restartApp();
    expect(indexById(await device.readJournal())).toEqual(
      indexById(journeys.map(convertServerJourney)),
    );
    expect(device.dispatch(countUnsyncedChanges())).toBe(0);
  }
  const result = { journeys, history, exchanges: devices.flatMap(({ proxy }) => proxy.exchanges) };
  expect({
    lost: findLostValues(result),
    duplicated: findDuplicatedValues(result),
    resurrected: findResurrectedValues(result),
  }).toEqual({ lost: [], duplicated: [], resurrected: [] });
}

async function runScenario(steps) {
  const [subject, history, getTimeMs] = [randomUUID(), createHistory(), createTestClock()];
  const devices = [await Device.create(getTimeMs), await Device.create(getTimeMs)];
  try {
    for (const device of devices) {
      device.setOnline(false);
      await device.signInAs(subject);
    }
    for (const name of ['startJourney', 'playRoll', 'addReflection']) {
      await performAction(devices[0], history, { name, targetIndex: 0, roll: 6 });
    }
    await syncInOrder(...devices);
    for (const step of steps) {
      await runStep({ devices, history, subject }, step);
    }
    await settleDevices(devices, history);
    await expectInvariants(devices, history);
  } finally {
    devices.forEach((device) => device.shutDown());
  }
}

test('random actions and faults on two devices lose, duplicate and resurrect nothing', async () => {
  test.setTimeout(RUN_COUNT * RUN_TIMEOUT_MS);
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });

  // Shrinking would repeat a scenario hundreds of times, which exceeds the timeout.
  await fc.assert(fc.asyncProperty(stepsArbitrary, runScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
