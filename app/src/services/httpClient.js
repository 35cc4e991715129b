import axios from 'axios';
import { toApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 12_000;

/**
 * Creates an axios instance that resolves to the response body and rejects
 * with an ApiError, which is also passed to `onError`. With `credentials`,
 * requests carry the bearer token and are retried once after a 401.
 */
export const createHttpClient = ({ services, credentials, onError }) => {
  const client = axios.create({
    baseURL: services.serverUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
  });

  const authorizeRequest = config => {
    config.accessToken = credentials.getAccessToken();
    config.headers.setAuthorization(`Bearer ${config.accessToken}`);
    return config;
  };

  const handleFailure = async failure => {
    if (axios.isCancel(failure) || !axios.isAxiosError(failure)) {
      throw failure;
    }
    const { config } = failure;
    const error = toApiError(failure);
    if (credentials && error.status === 401 && !config.isRetry) {
      await credentials.refresh(config.accessToken);
      return client.request({ ...config, isRetry: true });
    }
    onError?.(error);
    throw error;
  };

  if (credentials) {
    client.interceptors.request.use(authorizeRequest);
  }
  client.interceptors.response.use(response => response.data, handleFailure);
  return client;
};
