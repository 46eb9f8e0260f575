/** @typedef {import('./schema').components['schemas']} Schemas */

export function createSessionApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['CurrentSession']>} */
    getCurrentSession: () => sendRequest({ url: '/sessions/current' }),
  };
}
