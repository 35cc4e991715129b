import { createHmac, timingSafeEqual } from 'node:crypto';

/** Returns the HMAC of `value` under APP_SECRET. `purpose` separates its uses. */
export const computeSignature = ({ config }, purpose, value) =>
  createHmac('sha256', config.APP_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');

export const isValidSignature = (context, purpose, value, signature) => {
  const expected = Buffer.from(computeSignature(context, purpose, value));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
};
