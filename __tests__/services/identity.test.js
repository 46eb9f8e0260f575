import { createHash, randomFillSync } from 'node:crypto';
import { AppState, Linking } from 'react-native';
import { mockNativeModule } from '../../test/nativeModules';
import { createIdentity } from '../../src/services/identity';

const REDIRECT_URI = 'app.aroha.mobile:/oauthredirect';
const NONCE = 'abc';
const NONCE_DIGEST = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const identity = createIdentity({ clientId: 'client-1', redirectUri: REDIRECT_URI });

function mockApple(requestAsync) {
  return mockNativeModule('ExpoAppleAuthentication', {
    isAvailableAsync: async () => true,
    requestAsync,
  });
}

/** Mocks a browser that redirects with `query`. Returns the requests that Google would receive. */
function mockGoogle(query) {
  const requests = {};

  function createRedirect(url) {
    requests.authorization = Object.fromEntries(new URL(url).searchParams);
    return {
      type: 'success',
      url: `${REDIRECT_URI}?state=${requests.authorization.state}&${query}`,
    };
  }

  mockNativeModule('ExpoWebBrowser', {
    openAuthSessionAsync: async (url) => createRedirect(url),
    // Android has no authentication session; the redirect arrives as a link.
    async openBrowserAsync(url) {
      setTimeout(() => Linking.addEventListener.mock.lastCall[1](createRedirect(url)));
      return { type: 'opened' };
    },
  });
  globalThis.fetch = async (url, { body }) => {
    requests.token = Object.fromEntries(new URLSearchParams(body));
    return Response.json({ access_token: 'access', id_token: 'google-token' });
  };
  return requests;
}

beforeEach(() => {
  mockNativeModule('ExpoCrypto', {
    randomUUID: () => NONCE,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  });
});

// On Android the library considers the browser open until the app is active again.
afterEach(() => AppState.addEventListener.mock.lastCall?.[1]('active'));

test.each([
  ['client-1', ['apple', 'google']],
  [undefined, ['apple']],
])('with clientId=%s the providers are %j', async (clientId, expected) => {
  mockApple();

  expect(await createIdentity({ clientId }).listProviders()).toEqual(expected);
});

describe('Apple', () => {
  test('receives the digest of the returned nonce', async () => {
    const apple = mockApple(async () => ({
      identityToken: 'apple-token',
      authorizationCode: 'code',
      user: 'ann',
    }));

    expect(await identity.requestIdToken('apple')).toEqual({
      idToken: 'apple-token',
      nonce: NONCE,
    });
    expect(apple.requestAsync.mock.lastCall).toMatchObject([{ nonce: NONCE_DIGEST }]);
  });

  test('resolves to null when the player cancels', async () => {
    mockApple(() => Promise.reject({ code: 'ERR_REQUEST_CANCELED' }));

    expect(await identity.requestIdToken('apple')).toBeNull();
  });

  test('rejects on any other error', async () => {
    mockApple(() => Promise.reject({ code: 'ERR_REQUEST_FAILED' }));

    await expect(identity.requestIdToken('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describe('Google', () => {
  test('receives the digest of the returned nonce', async () => {
    const requests = mockGoogle('code=code-1');

    expect(await identity.requestIdToken('google')).toEqual({
      idToken: 'google-token',
      nonce: NONCE,
    });
    expect(requests.authorization.nonce).toBe(NONCE_DIGEST);
  });

  test('receives the PKCE verifier of the challenge', async () => {
    const requests = mockGoogle('code=code-1');

    await identity.requestIdToken('google');

    const challenge = createHash('sha256').update(requests.token.code_verifier).digest('base64url');
    expect(challenge).toBe(requests.authorization.code_challenge);
  });

  test('resolves to null when the player denies access', async () => {
    mockGoogle('error=access_denied');

    expect(await identity.requestIdToken('google')).toBeNull();
  });

  test('rejects on any other error', async () => {
    mockGoogle('error=invalid_scope');

    await expect(identity.requestIdToken('google')).rejects.toMatchObject({
      code: 'invalid_scope',
    });
  });
});
