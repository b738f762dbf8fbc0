import { getCredentials } from './logins.js';

/** Returns `callApi(login, method, path, body)`, which resolves to the JSON response body. */
export const createApiCaller = serverUrl => {
  const accessTokensByLogin = {};

  const sendRequest = async (method, path, body, headers) => {
    const isMultipart = body instanceof FormData;
    const response = await fetch(serverUrl + path, {
      method,
      headers: isMultipart ? headers : { 'Content-Type': 'application/json', ...headers },
      body: isMultipart ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };

  return async (login, method, path, body) => {
    if (!accessTokensByLogin[login]) {
      const { accessToken } = await sendRequest('POST', '/auth/login', getCredentials(login));
      accessTokensByLogin[login] = accessToken;
    }
    return sendRequest(method, path, body, {
      Authorization: `Bearer ${accessTokensByLogin[login]}`,
    });
  };
};
