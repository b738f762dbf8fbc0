import axios from 'axios';

import { convertAxiosError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * @typedef {import('axios').AxiosInstance} ApiClient An axios instance whose calls resolve to the
 * response body and reject with an `ApiError`.
 */

const createAxiosInstance = baseURL =>
  axios.create({
    baseURL,
    // Image URLs come from responses, and the access token must never go to another host.
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

/** @returns {ApiClient} A client for the endpoints that need no sign-in. */
export const createPublicClient = serverUrl => {
  const client = createAxiosInstance(serverUrl);
  client.interceptors.response.use(
    response => response.data,
    error => Promise.reject(convertAxiosError(error)),
  );
  return client;
};

/** @returns {ApiClient} A client that sends the access token and refreshes it once after a 401. */
export const createAuthorizedClient = (serverUrl, tokenManager) => {
  const client = createAxiosInstance(serverUrl);
  const retryClient = createPublicClient(serverUrl);

  const authorizeRequest = config => {
    const accessToken = tokenManager.getAccessToken();
    config.headers.setAuthorization(`Bearer ${accessToken}`);
    return { ...config, accessToken };
  };

  client.interceptors.request.use(authorizeRequest);
  client.interceptors.response.use(
    response => response.data,
    async error => {
      if (error.response?.status !== 401) {
        throw convertAxiosError(error);
      }
      await tokenManager.refreshAccessToken(error.config.accessToken);
      return retryClient
        .request(authorizeRequest(error.config))
        .catch(tokenManager.expireOnUnauthorized);
    },
  );
  return client;
};
