import * as Linking from 'expo-linking';

export const links = {
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener(url)` for each link opened later and returns the function that unsubscribes. */
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
