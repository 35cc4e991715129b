import { createPrivateKey } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@amikina/rules/durations';
import {
  PLATFORM_IOS,
  PURCHASE_INVALID,
  PURCHASE_NOT_FOUND,
} from '@amikina/rules/purchases';
import { SignJWT } from 'jose';
import { createFieldRefusal, Refusal } from '../../Refusal.js';
import { createSignedDataReader } from './appleSignature.js';
import { createOutageRefusal, sendStoreRequest } from './storeRequest.js';

const PRODUCTION = 'Production';
const SANDBOX = 'Sandbox';
const TOKEN_LIFETIME_MS = 5 * MINUTE_MS;
const TRANSACTION_ID_PATTERN = /^\d+$/;

// Account, original transaction and transaction not found. Apple's other 404
// codes are retryable, or mean that our bundle id is wrong.
const NOT_FOUND_ERROR_CODES = [4040001, 4040005, 4040010];

const REVOKING_NOTIFICATION_TYPES = ['REFUND', 'REVOKE'];
const REINSTATING_NOTIFICATION_TYPE = 'REFUND_REVERSED';

const isNotFound = ({ body }) => NOT_FOUND_ERROR_CODES.includes(body.errorCode);

const toPurchaseKey = transaction => ({
  platform: PLATFORM_IOS,
  isSandbox: transaction.environment !== PRODUCTION,
  storeTransactionId: transaction.originalTransactionId,
});

/** The App Store's verifier. `urls` maps Production and Sandbox to their origins. */
export const createAppStoreVerifier = ({
  bundleId,
  issuerId,
  keyId,
  privateKey,
  rootCertificate,
  urls,
  timeoutMs,
  clock,
  log,
}) => {
  const signingKey = createPrivateKey(privateKey);
  const readSignedData = createSignedDataReader(rootCertificate);

  const signRequestToken = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(clock.now())
      .setExpirationTime(new Date(clock.now().getTime() + TOKEN_LIFETIME_MS))
      .sign(signingKey);

  const requestTransaction = async (environment, transactionId) => ({
    environment,
    ...(await sendStoreRequest(
      `${urls[environment]}/inApps/v1/transactions/${transactionId}`,
      {
        headers: { authorization: `Bearer ${await signRequestToken()}` },
        timeoutMs,
      },
    )),
  });

  const toRefusal = response => {
    const { environment, status, headers, body } = response;
    if (isNotFound(response)) {
      return new Refusal(PURCHASE_NOT_FOUND);
    }
    if (status === 400 && body.errorCode) {
      return new Refusal(PURCHASE_INVALID);
    }
    // Apple's Retry-After is a UNIX time in milliseconds, not a delay.
    const retryDelayMs = Number(headers.get('retry-after')) - clock.now();
    return createOutageRefusal(
      `App Store ${environment} responded ${status}, errorCode ${body.errorCode}`,
      retryDelayMs > 0 ? Math.ceil(retryDelayMs / SECOND_MS) : undefined,
    );
  };

  const lookUpTransaction = async transactionId => {
    const production = await requestTransaction(PRODUCTION, transactionId);
    if (isNotFound(production)) {
      return requestTransaction(SANDBOX, transactionId);
    }
    if (production.status !== 401) {
      return production;
    }
    // Production responds 401 until the first release, and App Review buys in the sandbox.
    log.warn('App Store Production responded 401; trying Sandbox');
    const sandbox = await requestTransaction(SANDBOX, transactionId);
    return sandbox.ok ? sandbox : production;
  };

  const readNotificationData = jws =>
    readSignedData(jws).catch(err => {
      log.warn({ err }, 'App Store notification failed verification');
      throw createFieldRefusal(
        'signedPayload',
        'The App Store did not sign this payload.',
      );
    });

  return {
    async fetchPurchase(transactionId) {
      if (!TRANSACTION_ID_PATTERN.test(transactionId)) {
        throw new Refusal(PURCHASE_INVALID);
      }
      const response = await lookUpTransaction(transactionId);
      if (!response.ok) {
        throw toRefusal(response);
      }
      // The phone sends only an id, so a bad signature is never the buyer's fault.
      const transaction = await readSignedData(
        response.body.signedTransactionInfo,
      ).catch(error => {
        throw createOutageRefusal(
          `signedTransactionInfo failed verification: ${error.message}`,
        );
      });
      if (
        transaction.bundleId !== bundleId ||
        transaction.type !== 'Non-Consumable' ||
        transaction.environment !== response.environment
      ) {
        throw new Refusal(PURCHASE_INVALID);
      }
      const { revocationDate } = transaction;
      return {
        ...toPurchaseKey(transaction),
        revokedAt: revocationDate ? new Date(revocationDate) : null,
        reportedAt: new Date(transaction.signedDate),
        sku: transaction.productId,
        purchasedAt: new Date(
          transaction.originalPurchaseDate ?? transaction.purchaseDate,
        ),
        accountToken: transaction.appAccountToken,
        needsAcknowledgement: false,
      };
    },

    async readNotification(signedPayload) {
      const { notificationType, signedDate, data } =
        await readNotificationData(signedPayload);
      const isRevoked = REVOKING_NOTIFICATION_TYPES.includes(notificationType);
      if (!isRevoked && notificationType !== REINSTATING_NOTIFICATION_TYPE) {
        return null;
      }
      const transaction = await readNotificationData(
        data?.signedTransactionInfo,
      );
      if (transaction.bundleId !== bundleId) {
        return null;
      }
      return {
        ...toPurchaseKey(transaction),
        revokedAt: isRevoked
          ? new Date(transaction.revocationDate ?? signedDate)
          : null,
        reportedAt: new Date(signedDate),
      };
    },
  };
};
