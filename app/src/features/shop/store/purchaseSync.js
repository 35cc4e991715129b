import { MINUTE_MS, SECOND_MS } from '@amikina/rules/durations';
import { findProductBySku } from '@amikina/rules/purchases';
import { getMe } from '../../../store/meStore';
import { getClaimSender } from './claimSender';
import { useClaimStore } from './claimStore';

export const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Lists the store account's purchases of our products as `{ product, transaction }`. */
export const listStorePurchases = async (billing, options) =>
  (await billing.restore(options))
    .map(transaction => ({
      product: findProductBySku(transaction.sku),
      transaction,
    }))
    .filter(purchase => purchase.product);

/**
 * Resends saved claims with backoff. At start and on each reconnect it also
 * claims what the store account holds and the server does not, which covers an
 * app that was killed before it saved the transaction. Returns a stop function.
 */
export const startPurchaseSync = session => {
  const claimStore = useClaimStore.getStore(session);
  const { sendClaim, wasRefused } = getClaimSender(session);
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer = null;
  let isStopped = false;

  const isKnown = ({ product, transaction }) =>
    wasRefused(transaction.storeTransactionId) ||
    claimStore
      .getState()
      .claims.some(claim => claim.id === transaction.storeTransactionId) ||
    getMe(session).entitlements.some(
      entitlement =>
        entitlement.product === product &&
        entitlement.platform === transaction.platform,
    );

  const claimStorePurchases = async () => {
    // An unreachable store is asked again on the next sync.
    const purchases = await listStorePurchases(session.services.billing, {
      isInteractive: false,
    }).catch(() => []);
    for (const purchase of purchases) {
      if (!isStopped && !isKnown(purchase)) {
        const { addClaim } = claimStore.getState();
        await sendClaim(await addClaim({ ...purchase, isSilent: true }));
      }
    }
  };

  const syncPurchases = () => {
    if (session.isForeground() && !session.connection.getState().isOffline) {
      claimStore.getState().claims.forEach(sendClaim);
      claimStorePurchases();
    }
  };

  const handleRetryTimer = () => {
    retryTimer = null;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    syncPurchases();
    updateRetryTimer();
  };

  const updateRetryTimer = () => {
    if (claimStore.getState().claims.length > 0) {
      retryTimer ??= setTimeout(handleRetryTimer, retryDelayMs);
    } else {
      clearTimeout(retryTimer);
      retryTimer = null;
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
  };

  const subscriptions = [
    claimStore.subscribe(updateRetryTimer),
    session.onReconnect(syncPurchases),
  ];
  syncPurchases();
  updateRetryTimer();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
  };
};
