/** @typedef {import('./schema').components['schemas']} Schemas */

export function createUnlockApi(sendRequest) {
  return {
    /** @returns {Promise<Schemas['UnlockList']>} */
    listUnlocks: () => sendRequest({ url: '/unlocks' }),

    /** @returns {Promise<Schemas['UnlockList']>} */
    verifyReceipt: (data) => sendRequest({ method: 'POST', url: '/unlocks/verify', data }),
  };
}
