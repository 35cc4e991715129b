import { createPrivateKey } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@amikina/rules/durations';
import { SignJWT } from 'jose';
import { createOutageRefusal, sendStoreRequest } from './storeRequest.js';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const ASSERTION_LIFETIME_MS = 10 * MINUTE_MS;
const EXPIRY_MARGIN_MS = MINUTE_MS;

/** Exchanges a service account's signed assertion for an OAuth access token, and caches it. */
export const createAccessTokenSource = ({
  serviceAccount,
  tokenUrl,
  timeoutMs,
  clock,
}) => {
  const signingKey = createPrivateKey(serviceAccount.private_key);
  let accessToken;
  let expiresAtMs = 0;
  let pendingRenewal;

  const requestToken = async () => {
    const now = clock.now();
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(tokenUrl)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + ASSERTION_LIFETIME_MS))
      .sign(signingKey);
    const { status, body } = await sendStoreRequest(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: GRANT_TYPE, assertion }),
      timeoutMs,
    });
    if (!body.access_token) {
      throw createOutageRefusal(
        `Google's token endpoint responded ${status} without an access_token`,
      );
    }
    accessToken = body.access_token;
    expiresAtMs =
      now.getTime() + body.expires_in * SECOND_MS - EXPIRY_MARGIN_MS;
    return accessToken;
  };

  const renewToken = () => {
    pendingRenewal ??= requestToken().finally(() => {
      pendingRenewal = undefined;
    });
    return pendingRenewal;
  };

  const getToken = async () =>
    clock.now().getTime() < expiresAtMs ? accessToken : renewToken();

  return { getToken, renewToken };
};
