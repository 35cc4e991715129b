import { MINUTE_MS } from '@amikina/rules/durations';
import { UNAUTHORIZED } from '@amikina/rules/refusals';
import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from '../../Refusal.js';
import { computeSignature } from '../../signatures.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const VERIFIED_TOKEN_CACHE_SIZE = 5000;

const deriveKey = (context, purpose) =>
  computeSignature(context, 'token-key', purpose);

/** Signs a JWT for `session`. It is valid only for readers with the same `purpose`. */
export const signAccessToken = (
  context,
  { memberId, sessionId },
  purpose = 'api',
) =>
  createSigner({ key: deriveKey(context, purpose), noTimestamp: true })({
    sub: memberId,
    sid: sessionId,
    exp: Math.floor(
      (context.clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS) / 1000,
    ),
  });

/** Returns `token => { memberId, sessionId, expiresAtMs }`, which throws `unauthorized`. */
export const createAccessTokenReader = (context, purpose = 'api') => {
  const verifyToken = createVerifier({
    key: deriveKey(context, purpose),
    algorithms: ['HS256'],
    cache: VERIFIED_TOKEN_CACHE_SIZE,
    // Expiry is checked below, against the injected clock.
    ignoreExpiration: true,
  });
  return token => {
    let claims;
    try {
      claims = verifyToken(token);
    } catch {
      throw new Refusal(UNAUTHORIZED);
    }
    const expiresAtMs = claims.exp * 1000;
    if (expiresAtMs <= context.clock.now()) {
      throw new Refusal(UNAUTHORIZED);
    }
    return { memberId: claims.sub, sessionId: claims.sid, expiresAtMs };
  };
};
