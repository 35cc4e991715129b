/**
 * The interface to the phone's app store, injected as `services.billing`.
 * Without it the app offers nothing for sale. The executable form of this
 * contract is dev/stand-ins/purchases/billingContract.js.
 *
 * @typedef {object} StoreTransaction
 * @property {string} sku One of `SKUS` in @amikina/rules/purchases.
 * @property {'ios' | 'android'} platform
 * @property {string} storeTransactionId On Android, the purchase token.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{ sku: string, priceText: string }[]>} getProducts
 *   Lists what is on sale. `priceText` is the store's own localised price.
 * @property {(sku: string, options: { accountToken: string }) =>
 *   Promise<{ outcome: string, transaction?: StoreTransaction }>} purchase
 *   Opens the store's payment sheet and resolves with an `OUTCOME_` constant.
 *   A rejection counts as OUTCOME_FAILED. `accountToken` goes to the store as
 *   `appAccountToken` (iOS) or `obfuscatedAccountId` (Android).
 * @property {(options: { isInteractive: boolean }) =>
 *   Promise<StoreTransaction[]>} restore
 *   Lists the store account's paid and pending transactions. It may show the
 *   store's sign-in prompt only when `isInteractive` is true.
 *
 * `getProducts` and `restore` reject when the store cannot be reached.
 */

/** Paid, now or earlier with this store account. `transaction` is set. */
export const OUTCOME_BOUGHT = 'bought';

/** Awaiting payment or approval. `transaction` is set if the store issued one. */
export const OUTCOME_PENDING = 'pending';

/** The payment sheet was closed without paying. */
export const OUTCOME_CANCELLED = 'cancelled';

/** The store declined the payment or reported an error. */
export const OUTCOME_FAILED = 'failed';
