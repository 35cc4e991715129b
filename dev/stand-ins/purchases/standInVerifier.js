import {
  PLATFORM_IOS,
  PURCHASE_INVALID,
  PURCHASE_PENDING,
} from '@amikina/rules/purchases';
import { Refusal } from '../../../server/src/Refusal.js';

/** A store verifier for the stand-in `store`. A notification's payload is a transaction id. */
export const createStandInVerifier = ({ store, clock }) => {
  const fetchPurchase = async storeTransactionId => {
    const purchase = store.findPurchase(storeTransactionId);
    if (!purchase) {
      throw new Refusal(PURCHASE_INVALID);
    }
    if (purchase.state === 'pending') {
      throw new Refusal(PURCHASE_PENDING);
    }
    const purchasedAt = new Date(purchase.purchasedAt);
    const revokedAt = purchase.state === 'revoked' ? clock.now() : null;
    return {
      platform: PLATFORM_IOS,
      isSandbox: false,
      storeTransactionId,
      revokedAt,
      reportedAt: revokedAt ?? purchasedAt,
      sku: purchase.sku,
      purchasedAt,
      accountToken: purchase.accountToken,
      needsAcknowledgement: false,
    };
  };

  return { fetchPurchase, readNotification: fetchPurchase };
};
