import { create } from 'axios';

export const REQUEST_TIMEOUT_MS = 30_000;
const REJECTION_STATUSES = [400, 403, 413, 422];

/** A failed request. `code` is the server's ErrorCode, `offline`, `cancelled` or `service_unavailable`. */
class ApiError extends Error {
  /** @param {import('axios').AxiosError<import('./schema').components['schemas']['ErrorBody']>} cause */
  constructor(cause) {
    const { status, data: body } = cause.response ?? {};
    super(body?.message ?? cause.message);
    this.code = body?.code ?? getTransportErrorCode(cause);
    this.field = body?.field;
    /** True if the request can never succeed as sent. A proxy's or captive portal's 4xx has no code. */
    this.isRejection = REJECTION_STATUSES.includes(status) && Boolean(body?.code);
  }
}

function getTransportErrorCode(cause) {
  if (cause.code === 'ERR_CANCELED') {
    return 'cancelled';
  }
  return cause.response?.status ? 'service_unavailable' : 'offline';
}

/**
 * @param {object} options
 * @param {string} options.baseURL
 * @param {() => string | null} options.getToken
 * @param {() => void} options.onSessionExpired
 * @returns {import('axios').AxiosInstance & {cancelRequests: () => void}}
 */
export function createApiClient({ baseURL, getToken, onSessionExpired }) {
  const client = create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    // A 200 that is not JSON comes from a captive portal, and must not count as a commit.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  let abortController = new AbortController();

  client.cancelRequests = () => {
    abortController.abort();
    abortController = new AbortController();
  };

  client.interceptors.request.use(
    (request) => {
      const token = getToken();
      if (token) {
        request.headers.Authorization = `Bearer ${token}`;
      }
      request.signal = abortController.signal;
      return request;
    },
    null,
    // The token must be the one of the account that is signed in when the request is made.
    { synchronous: true },
  );

  client.interceptors.response.use(null, (cause) => {
    const error = new ApiError(cause);
    if (error.code === 'unauthorized' && getToken()) {
      onSessionExpired();
    }
    throw error;
  });

  return client;
}
