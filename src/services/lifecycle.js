import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

export const lifecycle = {
  keepSplashVisible: () => SplashScreen.preventAutoHideAsync(),
  hideSplash: () => SplashScreen.hideAsync(),
  reloadApp: () => reloadAppAsync(),

  /** Calls `listener(isActive)` on each change and returns the function that unsubscribes. */
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' under a system dialog, while the app is still on screen.
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
