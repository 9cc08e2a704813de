/** A failed request. `code` is a server error code, or one of `CLIENT_ERROR_CODES`. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = {}, serverRecord = null }) {
    super(message);
    this.name = 'ApiError';
    Object.assign(this, { code, status, fields, serverRecord });
  }
}

export const CLIENT_ERROR_CODES = ['offline', 'timeout', 'cancelled', 'unexpected_response'];

const CODES_BY_AXIOS_CODE = { ECONNABORTED: 'timeout', ETIMEDOUT: 'timeout', ERR_CANCELED: 'cancelled' };

export function convertToApiError(error) {
  if (!error.isAxiosError) {
    return error;
  }
  const { response, message } = error;
  if (!response) {
    return new ApiError({ code: CODES_BY_AXIOS_CODE[error.code] ?? 'offline', message });
  }
  if (response.data?.code) {
    return new ApiError({ ...response.data, status: response.status });
  }
  // A response without the API's error body came from a proxy or a captive portal.
  const code = response.status === 413 ? 'payload_too_large' : 'unexpected_response';
  return new ApiError({ code, message, status: response.status });
}

/** True if the same request may succeed later; false if the server refused it. */
export function isTransientError(error) {
  return (
    CLIENT_ERROR_CODES.includes(error.code) || [401, 408, 429].includes(error.status) || error.status >= 500
  );
}
