import { DAY_MS, HOUR_MS } from '@amikina/rules/durations';
import {
  PLATFORM_ANDROID,
  PURCHASE_INVALID,
  PURCHASE_NOT_FOUND,
  PURCHASE_PENDING,
} from '@amikina/rules/purchases';
import { Refusal } from '../../Refusal.js';
import { createAccessTokenSource } from './googleAccessToken.js';
import { createOutageRefusal, sendStoreRequest } from './storeRequest.js';

// Google refuses a startTime more than 30 days back; the hour allows for clock skew.
const VOIDED_WINDOW_MS = 30 * DAY_MS - HOUR_MS;
const ONE_TIME_PRODUCTS_TYPE = 0;

// Every other reason describes our set-up or Google's state, not the purchase.
const REFUSALS_BY_REASON = new Map([
  ['invalid', PURCHASE_INVALID],
  ['purchaseTokenDoesNotMatchPackageName', PURCHASE_INVALID],
  ['purchaseTokenDoesNotMatchProductId', PURCHASE_INVALID],
  ['purchaseTokenNoLongerValid', PURCHASE_INVALID],
  ['purchaseTokenNotFound', PURCHASE_NOT_FOUND],
]);

const getErrorReason = ({ body }) => body.error?.errors?.[0]?.reason;

const toOutageRefusal = response =>
  createOutageRefusal(
    `Google Play responded ${response.status}, reason ${getErrorReason(response)}`,
  );

// The list does not say which purchases were tests, so both keys are revoked.
const toVoidedStates = ({ purchaseToken, voidedTimeMillis }, reportedAt) =>
  [false, true].map(isSandbox => ({
    platform: PLATFORM_ANDROID,
    isSandbox,
    storeTransactionId: purchaseToken,
    revokedAt: new Date(Number(voidedTimeMillis)),
    reportedAt,
  }));

/** Google Play's verifier. `urls` holds the `token` endpoint and the `api` origin. */
export const createGooglePlayVerifier = ({
  packageName,
  serviceAccount,
  urls,
  timeoutMs,
  clock,
}) => {
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${packageName}/purchases`;
  const tokenSource = createAccessTokenSource({
    serviceAccount,
    tokenUrl: urls.token,
    timeoutMs,
    clock,
  });

  const callApi = async (method, path, jsonBody) => {
    const sendWithToken = accessToken =>
      sendStoreRequest(`${purchasesUrl}/${path}`, {
        method,
        headers: {
          authorization: `Bearer ${accessToken}`,
          ...(jsonBody && { 'content-type': 'application/json' }),
        },
        body: jsonBody,
        timeoutMs,
      });
    const response = await sendWithToken(await tokenSource.getToken());
    return [401, 403].includes(response.status)
      ? sendWithToken(await tokenSource.renewToken())
      : response;
  };

  return {
    async fetchPurchase(purchaseToken) {
      const response = await callApi(
        'GET',
        `productsv2/tokens/${encodeURIComponent(purchaseToken)}`,
      );
      if (!response.ok) {
        const refusal = REFUSALS_BY_REASON.get(getErrorReason(response));
        throw refusal ? new Refusal(refusal) : toOutageRefusal(response);
      }
      const { body } = response;
      const state = body.purchaseStateContext?.purchaseState;
      if (state === 'PENDING') {
        throw new Refusal(PURCHASE_PENDING);
      }
      if (state !== 'PURCHASED' && state !== 'CANCELLED') {
        throw createOutageRefusal(`Unknown Google Play purchaseState ${state}`);
      }
      const purchasedAt = new Date(body.purchaseCompletionTime ?? clock.now());
      const revokedAt = state === 'CANCELLED' ? clock.now() : null;
      return {
        platform: PLATFORM_ANDROID,
        isSandbox: Boolean(body.testPurchaseContext),
        storeTransactionId: purchaseToken,
        revokedAt,
        // Voiding is final, so a PURCHASED state must never count as newer than it.
        reportedAt: revokedAt ?? purchasedAt,
        sku: body.productLineItem?.[0]?.productId,
        purchasedAt,
        accountToken: body.obfuscatedExternalAccountId,
        needsAcknowledgement:
          !revokedAt &&
          body.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      };
    },

    async acknowledgePurchase({ sku, storeTransactionId }) {
      const response = await callApi(
        'POST',
        `products/${sku}/tokens/${encodeURIComponent(storeTransactionId)}:acknowledge`,
        '{}',
      );
      if (!response.ok) {
        throw toOutageRefusal(response);
      }
    },

    async *listVoidedPurchases() {
      const now = clock.now();
      let pageToken;
      do {
        const query = new URLSearchParams({
          type: ONE_TIME_PRODUCTS_TYPE,
          ...(pageToken
            ? { token: pageToken }
            : { startTime: now.getTime() - VOIDED_WINDOW_MS }),
        });
        const response = await callApi('GET', `voidedpurchases?${query}`);
        if (!response.ok) {
          throw toOutageRefusal(response);
        }
        const { voidedPurchases = [], tokenPagination } = response.body;
        yield* voidedPurchases.flatMap(voided => toVoidedStates(voided, now));
        pageToken = tokenPagination?.nextPageToken;
      } while (pageToken);
    },
  };
};
