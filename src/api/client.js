import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** A failed call. `status` is 0 when no answer came from our server. */
export class ApiError extends Error {
  constructor(status, { message, fields } = {}) {
    super(message ?? 'Wendwell can’t reach its server. Check your connection, then try again.');
    this.status = status;
    this.fields = fields;
  }

  /** The server objects to this very request, so sending it again won't help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

const isJson = (data) => data !== null && typeof data === 'object';

/** Returns `call(method, url, body, options)`. A client belongs to one sign-in, and so do its 401s. */
export function createClient(http, { token, signal, onUnauthorized } = {}) {
  const client = axios.create({
    ...http,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async function call(method, url, body, options) {
    const { status, data } = await client.request({ method, url, data: body, signal, ...options }).catch(() => {
      throw new ApiError(0);
    });
    if (status === 204) return null;
    // A page from a proxy or a hotel's Wi-Fi neither confirms a write nor ends a session.
    if (!isJson(data))
      throw status === 413 ? new ApiError(413, { message: 'That is too large to send.' }) : new ApiError(0);
    if (status < 300) return data;
    if (status === 401) onUnauthorized?.();
    throw new ApiError(status, data);
  };
}
