/** @typedef {import('./schema').components['schemas']} Schemas */

const READING_TIMEOUT_MS = 8000;

export function createGuideApi(sendRequest) {
  return {
    /**
     * @param {Schemas['ReadingRequest']} data
     * @returns {Promise<Schemas['Reading']>}
     */
    createReading: (data) =>
      sendRequest({ method: 'POST', url: '/readings', data, timeout: READING_TIMEOUT_MS }),

    /**
     * @param {Schemas['ReplyRequest']} data
     * @returns {Promise<Schemas['Reply']>}
     */
    createReply: (data) => sendRequest({ method: 'POST', url: '/conversation/replies', data }),
  };
}
