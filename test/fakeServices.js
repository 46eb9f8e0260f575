import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../dev/fakes/billing';
import { createFakeIdentity } from '../dev/fakes/identity';
import { createFakeKeepAwake } from '../dev/fakes/keepAwake';
import { createFakeLayoutDirection } from '../dev/fakes/layoutDirection';
import { createFakeReminders } from '../dev/fakes/reminders';
import { createFakeSecureStore } from '../dev/fakes/secureStore';
import { createFakeSpeechRecognition } from '../dev/fakes/speechRecognition';
import { createFakeSpeechSynthesis } from '../dev/fakes/speechSynthesis';
import { createDataServices } from '../src/services/createDataServices';
import { createSessionSocket } from '../src/services/socket';
import { createFakeApi } from './fakeApi';
import { createSocketServer } from './socketServer';

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitValue: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

function createFakeNetwork() {
  const { addListener, emitValue } = createEmitter();
  let isOnline = true;
  return {
    checkConnection: async () => isOnline,
    subscribeToConnection: addListener,
    setOnline(value) {
      isOnline = value;
      emitValue(value);
    },
  };
}

/** The real storage and socket client over fakes. `random.nextIntegers` holds the coming rolls. */
export function createFakeServices() {
  const storage = AsyncStorage;
  const dataServices = createDataServices({ storage, secureStore: createFakeSecureStore(storage) });
  const getToken = () => dataServices.credentials.getCredentials().token;
  const [appState, urls] = [createEmitter(), createEmitter()];
  const nextIntegers = [];
  const random = { createId: randomUUID, drawInteger: () => nextIntegers.shift(), nextIntegers };
  const socketServer = createSocketServer(random);
  return {
    ...dataServices,
    api: createFakeApi(),
    billing: createFakeBilling({ storage, createId: randomUUID }),
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    identity: createFakeIdentity(),
    keepAwake: createFakeKeepAwake(),
    lifecycle: {
      hideSplash: jest.fn(),
      reloadApp: jest.fn(),
      subscribeToAppState: appState.addListener,
      setActive: appState.emitValue,
    },
    links: {
      getInitialUrl: jest.fn(async () => null),
      subscribeToUrls: urls.addListener,
      openUrl: urls.emitValue,
    },
    loadFonts: jest.fn(),
    localization: { ...createFakeLayoutDirection(), listDeviceLanguages: jest.fn(() => ['en']) },
    network: createFakeNetwork(),
    random,
    reminders: createFakeReminders(),
    sharing: {
      shareText: jest.fn(),
      shareFile: jest.fn(),
      copyText: jest.fn(),
      removeSharedFiles: jest.fn(),
    },
    socket: createSessionSocket({ getToken, createSocket: socketServer.createSocket }),
    socketServer,
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
  };
}
