import { StorageError } from './StorageError';

const CREDENTIALS_KEY = 'aroha.credentials.v1';
const EMPTY_CREDENTIALS = { token: null, userId: null, pendingRevocations: [] };

/**
 * Keeps tokens in `secureStore` (expo-secure-store). `pendingRevocations` holds the
 * `{ token, reason: 'sign_out' | 'deletion' }` requests that the server has not confirmed.
 */
export function createCredentials(secureStore) {
  let credentials = EMPTY_CREDENTIALS;

  async function loadCredentials() {
    const json = await secureStore.getItemAsync(CREDENTIALS_KEY);
    credentials = json ? JSON.parse(json) : EMPTY_CREDENTIALS;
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
