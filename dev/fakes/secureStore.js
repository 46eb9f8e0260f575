/** The part of expo-secure-store that the app uses, over unencrypted `storage`. */
export function createFakeSecureStore(storage) {
  return {
    getItemAsync: (key) => storage.getItem(`dev:secure:${key}`),
    setItemAsync: (key, value) => storage.setItem(`dev:secure:${key}`, value),
  };
}
