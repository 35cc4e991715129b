/**
 * A store verifier asks one store about its purchases.
 *
 * A purchase state is `{ platform, isSandbox, storeTransactionId, revokedAt,
 * reportedAt }`. The first three identify the purchase, and `reportedAt` orders
 * its states. A purchase adds `{ sku, purchasedAt, accountToken,
 * needsAcknowledgement }`.
 *
 * - `fetchPurchase(storeTransactionId)` returns the purchase or throws a Refusal.
 * - iOS: `readNotification(signedPayload)` returns a purchase state, or null
 *   for a notification that changes nothing.
 * - Android: `acknowledgePurchase(purchase)`, and `listVoidedPurchases()`, an
 *   async iterable of purchase states.
 */
import { createPrivateKey } from 'node:crypto';
import { string } from 'yup';
import {
  defineJsonObjectSetting,
  defineListSetting,
  requireTogether,
} from '../settingFields.js';
import { APPLE_ROOT_CERTIFICATE } from './stores/appleRootCertificate.js';
import { createAppStoreVerifier } from './stores/appStore.js';
import { createGooglePlayVerifier } from './stores/googlePlay.js';

const APP_STORE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const GOOGLE_PLAY_URLS = {
  token: 'https://oauth2.googleapis.com/token',
  api: 'https://androidpublisher.googleapis.com',
};

const parsePrivateKey = pem => {
  try {
    return createPrivateKey(pem);
  } catch {
    return undefined;
  }
};

const defineAppIdSetting = () =>
  string().matches(
    /^[\w-]+(\.[\w-]+)+$/,
    ({ path }) => `${path} must be a reverse-DNS identifier`,
  );

export const storeSettings = {
  ...requireTogether({
    APP_STORE_BUNDLE_ID: defineAppIdSetting(),
    APP_STORE_ISSUER_ID: string(),
    APP_STORE_KEY_ID: string(),
    APP_STORE_PRIVATE_KEY: string()
      .transform(pem => pem.replaceAll('\\n', '\n'))
      .test({
        message: 'APP_STORE_PRIVATE_KEY must be the text of the .p8 key file',
        skipAbsent: true,
        test: pem =>
          parsePrivateKey(pem)?.asymmetricKeyDetails.namedCurve ===
          'prime256v1',
      }),
  }),
  ...requireTogether({
    GOOGLE_PLAY_PACKAGE_NAME: defineAppIdSetting(),
    GOOGLE_PLAY_SERVICE_ACCOUNT: defineJsonObjectSetting().test({
      message:
        'GOOGLE_PLAY_SERVICE_ACCOUNT must hold client_email and an RSA private_key',
      skipAbsent: true,
      test: account =>
        Boolean(account.client_email) &&
        parsePrivateKey(account.private_key)?.asymmetricKeyType === 'rsa',
    }),
  }),
  STORE_TESTERS: defineListSetting(
    string()
      .transform(address => address.replaceAll(' ', '').toLowerCase())
      .matches(
        /^(\S+@\S+|\+\d+)$/,
        'STORE_TESTERS must list e-mail addresses or phone numbers in E.164',
      ),
  ).default([]),
};

/** Returns `{ ios, android }`. A store without settings has no verifier. */
export const createStoreVerifiers = ({ config, clock, log }) => ({
  ios:
    config.APP_STORE_BUNDLE_ID &&
    createAppStoreVerifier({
      bundleId: config.APP_STORE_BUNDLE_ID,
      issuerId: config.APP_STORE_ISSUER_ID,
      keyId: config.APP_STORE_KEY_ID,
      privateKey: config.APP_STORE_PRIVATE_KEY,
      rootCertificate: APPLE_ROOT_CERTIFICATE,
      urls: APP_STORE_URLS,
      clock,
      log,
    }),
  android:
    config.GOOGLE_PLAY_PACKAGE_NAME &&
    createGooglePlayVerifier({
      packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccount: config.GOOGLE_PLAY_SERVICE_ACCOUNT,
      urls: GOOGLE_PLAY_URLS,
      clock,
    }),
});
