import { STORE_UNAVAILABLE } from '@amikina/rules/purchases';
import { Refusal } from '../../Refusal.js';

// Two requests in a row must fit in the app's own 12-second timeout.
const DEFAULT_TIMEOUT_MS = 5000;

/** A "try later" refusal. `reason` is for the log and must not hold a purchase token. */
export const createOutageRefusal = (reason, retryAfterSeconds) =>
  new Refusal(STORE_UNAVAILABLE, {
    cause: new Error(reason),
    retryAfterSeconds,
  });

// A 401, an acknowledgement and a gateway's error page have no JSON body.
const parseBody = text => {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
};

/** Returns `{ ok, status, headers, body }`, or throws an outage refusal when no response arrives. */
export const sendStoreRequest = async (
  url,
  { timeoutMs = DEFAULT_TIMEOUT_MS, ...options },
) => {
  try {
    const response = await fetch(url, {
      ...options,
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const { ok, status, headers } = response;
    return { ok, status, headers, body: parseBody(await response.text()) };
  } catch (error) {
    throw createOutageRefusal(
      `Request to ${new URL(url).host} failed: ${error.cause?.code ?? error.name}`,
    );
  }
};
