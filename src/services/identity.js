import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { discovery as googleDiscovery } from 'expo-auth-session/providers/google';
import * as Crypto from 'expo-crypto';

async function requestAppleIdToken(nonceDigest) {
  try {
    const credential = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: nonceDigest,
    });
    return credential.identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function requestGoogleIdToken(nonceDigest, { clientId, redirectUri }) {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    extraParams: { nonce: nonceDigest },
  });
  const result = await request.promptAsync(googleDiscovery);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw result.error;
  }
  if (result.type !== 'success') {
    return null;
  }
  const { code } = result.params;
  const extraParams = { code_verifier: request.codeVerifier };
  const tokens = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams },
    googleDiscovery,
  );
  return tokens.idToken;
}

/** `googleClient` is `{ clientId, redirectUri }`; without a `clientId` Google is not offered. */
export function createIdentity(googleClient) {
  async function listProviders() {
    const hasApple = await AppleAuthentication.isAvailableAsync();
    return [hasApple && 'apple', googleClient.clientId && 'google'].filter(Boolean);
  }

  /** Resolves to `{ idToken, nonce }`, or to null when the player cancels. */
  async function requestIdToken(provider) {
    const nonce = Crypto.randomUUID();
    const nonceDigest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, nonce);
    const idToken =
      provider === 'apple'
        ? await requestAppleIdToken(nonceDigest)
        : await requestGoogleIdToken(nonceDigest, googleClient);
    return idToken ? { idToken, nonce } : null;
  }

  return { listProviders, requestIdToken };
}
