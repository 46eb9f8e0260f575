// Import this file before an adapter. Each library's JavaScript then runs unchanged, over a native
// module that the test can configure and emit events from.
import { expo as appConfig } from '../app.json';

const core = jest.requireMock('expo-modules-core');
const requirePresetModule = core.requireOptionalNativeModule;

// The members that libraries require and that jest-expo does not provide.
const INITIAL_MEMBERS = {
  ExponentConstants: { manifest: appConfig },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoSpeechRecognition: { abort: jest.fn() },
};
// A release build has neither.
const modules = new Map([
  ['ExpoGo', null],
  ['ExpoUpdates', null],
]);

function createNativeModule(name) {
  if (name in INITIAL_MEMBERS) {
    return Object.assign(new core.NativeModule(), INITIAL_MEMBERS[name]);
  }
  const nativeModule = requirePresetModule(name);
  // The preset's stub shadows the inherited event emitter.
  delete nativeModule?.addListener;
  return nativeModule;
}

export function getNativeModule(name) {
  if (!modules.has(name)) {
    modules.set(name, createNativeModule(name));
  }
  return modules.get(name);
}

/** Replaces functions of the native module `name` by mocks of `implementations`, and returns it. */
export function mockNativeModule(name, implementations) {
  const nativeModule = getNativeModule(name);
  for (const [functionName, implementation] of Object.entries(implementations)) {
    nativeModule[functionName] = jest.fn(implementation);
  }
  return nativeModule;
}

Object.assign(core, {
  requireNativeModule: getNativeModule,
  requireOptionalNativeModule: getNativeModule,
});
