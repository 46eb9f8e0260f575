import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { billing } from './billing';
import { createDataServices } from './createDataServices';
import { deviceServices } from './deviceServices';
import { createIdentity } from './identity';
import { speechRecognition } from './speech/speechRecognition';

function getGoogleClient() {
  const { ios, android } = Constants.expoConfig;
  return Platform.select({
    ios: {
      clientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      redirectUri: `${ios.bundleIdentifier}:/oauthredirect`,
    },
    android: {
      clientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      redirectUri: `${android.package}:/oauthredirect`,
    },
  });
}

export function createServices() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
  }
  return {
    ...createDataServices({ apiUrl, storage: AsyncStorage, secureStore: SecureStore }),
    ...deviceServices,
    billing,
    identity: createIdentity(getGoogleClient()),
    speechRecognition,
  };
}
