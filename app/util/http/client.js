import { CodedError } from '@weekly-timetable/core';
import { serverSettings } from '../server';

const TIMEOUT_MS = 15_000;

/** For replies that a proxy made up because our server did not answer it. */
const CODES_BY_STATUS = { 413: 'tooLarge', 429: 'rateLimited', 504: 'timeout' };

function asCodedError(error) {
  if (error.code === 'ERR_CANCELED') return new CodedError('cancelled');
  if (!error.response) return new CodedError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { status, data } = error.response;
  if (!data?.error) return new CodedError(CODES_BY_STATUS[status] ?? 'serverError', { status });
  const { error: code, message, ...details } = data;
  return new CodedError(code, { ...details, status });
}

async function request(config) {
  const { data } = await import('axios')
    .then(({ default: axios }) => axios.request({ ...http.defaults, ...config }))
    .catch((error) => Promise.reject(asCodedError(error)));
  // A Wi-Fi sign-in page answers every request with a 200 of its own, which is not JSON.
  if (typeof data !== 'object') throw new CodedError('offline');
  return data;
}

/** The one way to our server. A call resolves to the reply's body or rejects with a CodedError. */
export const http = {
  defaults: {
    baseURL: serverSettings.url,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  },
  request,
  get: (url, config) => request({ ...config, url }),
  post: (url, data, config) => request({ ...config, method: 'post', url, data }),
};
