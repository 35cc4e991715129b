import { defineEnum, defineObject, defineString } from './fields.js';
import { AD_FREE, PREMIUM, PRODUCTS } from './perks.js';
import { defineRefusal } from './refusals.js';

export const PLATFORM_IOS = 'ios';
export const PLATFORM_ANDROID = 'android';
export const PLATFORMS = [PLATFORM_IOS, PLATFORM_ANDROID];

/** The product id of each product, the same in both stores. */
export const SKUS = {
  [AD_FREE]: 'amikina.ad_free',
  [PREMIUM]: 'amikina.premium',
};

export const findProductBySku = sku =>
  PRODUCTS.find(product => SKUS[product] === sku);

export const MAX_TRANSACTION_ID_LENGTH = 2000;

// Printable ASCII. The id becomes a URL path segment, so dots alone are refused.
const TRANSACTION_ID_PATTERN = /^(?!\.+$)[!-~]+$/;
const TRANSACTION_ID_MESSAGE = 'This is not a store transaction id.';

export const purchaseClaimSchema = defineObject({
  storeTransactionId: defineString(TRANSACTION_ID_MESSAGE, text => text.trim())
    .required(TRANSACTION_ID_MESSAGE)
    .max(MAX_TRANSACTION_ID_LENGTH, TRANSACTION_ID_MESSAGE)
    .matches(TRANSACTION_ID_PATTERN, TRANSACTION_ID_MESSAGE),
  platform: defineEnum(PLATFORMS).required('Choose one of: ios, android.'),
});

export const PURCHASE_INVALID = defineRefusal(
  'purchase_invalid',
  422,
  'The store doesn’t recognise this as an Amikina purchase.',
);
export const PURCHASE_REVOKED = defineRefusal(
  'purchase_revoked',
  410,
  'This purchase was cancelled or refunded.',
);
export const PURCHASE_CLAIMED = defineRefusal(
  'purchase_claimed',
  409,
  'This purchase belongs to another Amikina account. Sign in to that account to use it.',
);
export const PURCHASE_SANDBOX = defineRefusal(
  'purchase_sandbox',
  403,
  'Test purchases don’t unlock anything on this account.',
);
export const PURCHASE_PENDING = defineRefusal(
  'purchase_pending',
  409,
  'The store is still waiting for your payment.',
);
export const PURCHASE_NOT_FOUND = defineRefusal(
  'purchase_not_found',
  404,
  'The store has no record of this purchase. If you were charged, please contact us.',
);

// These two are 424, not 503: the app shows "Offline" after any 5xx response.
export const STORE_UNAVAILABLE = defineRefusal(
  'store_unavailable',
  424,
  'We can’t reach the store right now. Please try again later.',
);
export const STORE_NOT_CONFIGURED = defineRefusal(
  'store_not_configured',
  424,
  'We can’t confirm purchases from this store yet. Please try again later.',
);
