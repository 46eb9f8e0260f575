/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAccountApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['SignInResponse']>} */
    createGuest: (language) =>
      sendRequest({ method: 'POST', url: '/auth/anonymous', data: { language }, token: null }),

    /** @param {Schemas['EmailCodeRequest']} data */
    requestEmailCode: (data) =>
      sendRequest({ method: 'POST', url: '/auth/email/request', data, token: null }),

    /** @returns {Promise<Schemas['SignInResponse']>} */
    verifyEmailCode: (data) => sendRequest({ method: 'POST', url: '/auth/email/verify', data }),

    /** @returns {Promise<Schemas['ProviderList']>} */
    listProviders: () => sendRequest({ url: '/auth/providers', token: null }),

    /** @returns {Promise<Schemas['SignInResponse']>} */
    verifyProviderToken: (data) => sendRequest({ method: 'POST', url: '/auth/provider', data }),

    revokeToken: (token) => sendRequest({ method: 'POST', url: '/auth/signout', token }),

    /** @returns {Promise<Schemas['User']>} */
    getProfile: () => sendRequest({ url: '/me' }),

    /** @returns {Promise<Schemas['User']>} */
    updateProfile: (data) => sendRequest({ method: 'PATCH', url: '/me', data }),

    deleteAccount: (token) => sendRequest({ method: 'DELETE', url: '/me', token }),
  };
}
