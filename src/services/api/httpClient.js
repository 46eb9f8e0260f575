import { create as createAxios } from 'axios';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

function convertError({ response, message }) {
  // A response without an error code comes from a proxy or a captive portal, not from the API.
  return typeof response?.data?.code === 'string'
    ? new ApiError({ ...response.data, status: response.status })
    : new ApiError({ code: 'network_error', detail: message });
}

export function createHttpClient({ baseUrl, getToken }) {
  const client = createAxios({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // A captive portal's 200 page must fail, or an upload would count as confirmed.
    transitional: { silentJSONParsing: false },
  });
  let abortController = new AbortController();
  let onTokenRejected = null;

  /** Sends an axios request and resolves to the response body, or rejects with an `ApiError`. */
  async function sendRequest({ token = getToken(), ...config }) {
    try {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const response = await client.request({ ...config, headers, signal: abortController.signal });
      return response.data;
    } catch (cause) {
      const error = convertError(cause);
      if (error.status === 401 && token && token === getToken()) {
        onTokenRejected?.();
      }
      throw error;
    }
  }

  return {
    sendRequest,
    /** Fails every request in flight, and every new one until `resumeRequests` is called. */
    suspendRequests: () => abortController.abort(),
    resumeRequests() {
      abortController = new AbortController();
    },
    setTokenRejectedListener(listener) {
      onTokenRejected = listener;
    },
  };
}
