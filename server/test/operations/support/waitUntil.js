import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 50;

/** Polls `readValue` and returns its first truthy result. */
export const waitUntil = async (description, readValue) => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout of ${TIMEOUT_MS} ms waiting until ${description}`);
};
