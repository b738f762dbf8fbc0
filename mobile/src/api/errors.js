/** A failed call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fieldErrors = [] }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

/** Drops the request configuration, so that a logged error contains no token. */
export const convertAxiosError = ({ response, code, message }) =>
  response
    ? new ApiError({
        status: response.status,
        code: response.data?.code ?? 'unexpected_response',
        message: response.data?.message ?? message,
        fieldErrors: response.data?.fieldErrors,
      })
    : new ApiError({ code: code === 'ETIMEDOUT' ? 'timeout' : 'network_error', message });

export const isConnectionError = error => error?.status === null;

export const isAccessDeniedError = error => error?.status === 403;

/** Whether the same request can succeed later. */
export const isTransientError = error =>
  isConnectionError(error) || error?.status === 429 || error?.status >= 500;
