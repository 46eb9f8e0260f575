import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createDataServices } from '../src/services/createDataServices';
import { deviceServices } from '../src/services/deviceServices';
import { createBrowserServices } from './browser/browserServices';
import { createFakeBilling } from './fakes/billing';
import { createFakeIdentity } from './fakes/identity';
import { createFakeSecureStore } from './fakes/secureStore';
import { createFakeSpeechRecognition } from './fakes/speechRecognition';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

// The API runs on the machine that serves the bundle.
function getDefaultApiUrl() {
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig.hostUri.split(':')[0];
  return `http://${hostname}:${API_PORT}`;
}

// Importing the real adapter throws where the native module is missing, as in Expo Go.
function createSpeechRecognition() {
  return requireOptionalNativeModule('ExpoSpeechRecognition')
    ? require('../src/services/speech/speechRecognition').speechRecognition
    : createFakeSpeechRecognition();
}

export function createDevServices() {
  const services = {
    ...createDataServices({
      // The end-to-end tests set devApiUrl before the page loads.
      apiUrl: globalThis.devApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDefaultApiUrl(),
      storage: AsyncStorage,
      secureStore: isBrowser ? createFakeSecureStore(AsyncStorage) : SecureStore,
    }),
    ...deviceServices,
    ...(isBrowser && createBrowserServices()),
    billing: createFakeBilling({ storage: AsyncStorage, createId: deviceServices.random.createId }),
    identity: createFakeIdentity(),
    speechRecognition: createSpeechRecognition(),
  };
  // Lets the debugger console and the end-to-end tests control the fakes.
  globalThis.devServices = services;
  return services;
}
