import { SERVER_ERROR } from '@amikina/rules/refusals';

const UNREACHABLE_ERROR = {
  code: 'unreachable',
  message: 'We can’t reach Amikina. Check your connection and try again.',
};

/** Every failed request rejects with this. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(status, details) {
    super(details.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = details.code;
    this.fields = details.fields;
    this.details = details;
  }

  /** True for a timeout, a network failure or a 5xx response. */
  get isOutage() {
    return this.status === 0 || this.status >= 500;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.isOutage || this.status === 408 || this.status === 429;
  }
}

/** Converts an axios error. A proxy's error page has no coded body. */
export const toApiError = ({ response }) => {
  if (!response) {
    return new ApiError(0, UNREACHABLE_ERROR);
  }
  const details = response.data?.error;
  return new ApiError(response.status, details?.code ? details : SERVER_ERROR);
};
