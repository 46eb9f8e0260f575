import { StorageError } from './StorageError';

const CREDENTIALS_KEY = 'aroha.credentials.v1';
const EMPTY_CREDENTIALS = {
  token: null,
  userId: null,
  pendingRevocations: [],
  pendingErasures: [],
};

/**
 * Keeps tokens in `secureStore` (expo-secure-store). `pendingRevocations` holds the
 * `{ token, reason: 'sign_out' | 'deletion' }` requests that the server has not confirmed, and
 * `pendingErasures` the ids of the journals that are still to be erased from the device.
 */
export function createCredentials(secureStore) {
  let credentials = EMPTY_CREDENTIALS;

  async function loadCredentials() {
    const json = await secureStore.getItemAsync(CREDENTIALS_KEY);
    credentials = { ...EMPTY_CREDENTIALS, ...JSON.parse(json ?? '{}') };
  }

  async function updateCredentials(changes) {
    const nextCredentials = { ...credentials, ...changes };
    try {
      await secureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(nextCredentials));
    } catch (error) {
      throw new StorageError('write', [CREDENTIALS_KEY], error);
    }
    credentials = nextCredentials;
  }

  return { loadCredentials, getCredentials: () => credentials, updateCredentials };
}
