/** @typedef {import('./schema').components['schemas']} Schemas */

export function createJourneyApi(sendRequest) {
  return {
    /** @param {Schemas['JourneyUpload']} data */
    putJourney: (journeyId, data) =>
      sendRequest({ method: 'PUT', url: `/journeys/${journeyId}`, data }),

    /** @returns {Promise<Schemas['Journey']>} */
    getJourney: (journeyId) => sendRequest({ url: `/journeys/${journeyId}` }),

    /** @returns {Promise<Schemas['JourneyFeedPage']>} */
    listJourneyChanges: (cursor) => sendRequest({ url: '/journeys', params: { cursor } }),

    deleteJourney: (journeyId) => sendRequest({ method: 'DELETE', url: `/journeys/${journeyId}` }),

    /** @param {Schemas['ReflectionUpload']} data */
    saveReflection: (data) => sendRequest({ method: 'POST', url: '/reflections', data }),

    deleteReflection: (reflectionId) =>
      sendRequest({ method: 'DELETE', url: `/reflections/${reflectionId}` }),

    putDailyRecord: (date, journeyId) =>
      sendRequest({ method: 'PUT', url: `/daily-records/${date}`, data: { journeyId } }),

    /** @returns {Promise<Schemas['DailyRecordList']>} */
    listDailyRecords: () => sendRequest({ url: '/daily-records' }),
  };
}
