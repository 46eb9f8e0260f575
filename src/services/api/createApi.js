import { createAccountApi } from './accountApi';
import { createGuideApi } from './guideApi';
import { createHttpClient } from './httpClient';
import { createJourneyApi } from './journeyApi';
import { createSessionApi } from './sessionApi';
import { createUnlockApi } from './unlockApi';

export function createApi({ baseUrl, getToken }) {
  const { sendRequest, ...clientControls } = createHttpClient({ baseUrl, getToken });
  return {
    ...clientControls,
    ...createAccountApi(sendRequest),
    ...createJourneyApi(sendRequest),
    ...createGuideApi(sendRequest),
    ...createSessionApi(sendRequest),
    ...createUnlockApi(sendRequest),
  };
}
