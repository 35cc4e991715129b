import { findProductBySku, SKUS } from '@amikina/rules/purchases';
import {
  OUTCOME_CANCELLED,
  OUTCOME_FAILED,
  OUTCOME_PENDING,
} from '../../../services/Billing';
import { defineStore } from '../../../store/defineStore';
import { useMeStore } from '../../../store/meStore';
import { getOfferStatus, OFFER_AVAILABLE } from '../offers';
import { CLAIM_GRANTED, CLAIM_REFUSED, getClaimSender } from './claimSender';
import { useClaimStore } from './claimStore';
import { listStorePurchases } from './purchaseSync';

const UNPAID_OUTCOME_TEXTS = {
  [OUTCOME_CANCELLED]: 'Purchase cancelled. Nothing was charged.',
  [OUTCOME_FAILED]: 'The purchase didn’t go through. Please try again.',
};
const RESTORE_FAILED_TEXT = 'We couldn’t reach the store. Please try again.';
const RESTORE_EMPTY_TEXT = 'This store account has no purchases to restore.';
const RESTORE_DONE_TEXT = 'Your purchases are restored.';
const RESTORE_OPEN_TEXT =
  'We found a purchase. It unlocks once it’s confirmed.';

const fetchPrices = async billing =>
  Object.fromEntries(
    (await billing.getProducts())
      .map(({ sku, priceText }) => [findProductBySku(sku), priceText])
      .filter(([product]) => product),
  );

/** `priceStatus` is 'loading', 'ready' or 'unavailable'; `operation` is 'buying', 'restoring' or null. */
export const useShopStore = defineStore(session => (set, get) => {
  const { showToast } = session;
  const { billing } = session.services;
  const meStore = useMeStore.getStore(session);
  const claimStore = useClaimStore.getStore(session);

  const saveAndSendClaim = async purchase =>
    getClaimSender(session).sendClaim(
      await claimStore.getState().addClaim(purchase),
    );

  const runExclusively = async (operation, work) => {
    if (get().operation) {
      return;
    }
    set({ operation });
    try {
      await work();
    } finally {
      set({ operation: null });
    }
  };

  const purchaseProduct = async product => {
    // She may have bought it on another phone, or the server may be down.
    await meStore.getState().refresh();
    const { me, error } = meStore.getState();
    if (error) {
      showToast(error.message);
      return;
    }
    const { claims } = claimStore.getState();
    if (getOfferStatus(product, me, claims) !== OFFER_AVAILABLE) {
      return;
    }
    const { outcome, transaction } = await billing
      .purchase(SKUS[product], {
        accountToken: me.storeAccountToken,
      })
      .catch(() => ({ outcome: OUTCOME_FAILED }));
    if (outcome in UNPAID_OUTCOME_TEXTS) {
      showToast(UNPAID_OUTCOME_TEXTS[outcome]);
      return;
    }
    await saveAndSendClaim({
      product,
      transaction,
      isPaymentPending: outcome === OUTCOME_PENDING,
    });
  };

  const claimAllPurchases = async () => {
    const purchases = await listStorePurchases(billing, {
      isInteractive: true,
    }).catch(() => null);
    if (!purchases) {
      showToast(RESTORE_FAILED_TEXT);
      return;
    }
    const results = await Promise.all(purchases.map(saveAndSendClaim));
    // A refusal has shown its own toast.
    if (results.includes(CLAIM_REFUSED)) {
      return;
    }
    if (results.length === 0) {
      showToast(RESTORE_EMPTY_TEXT);
    } else if (results.every(result => result === CLAIM_GRANTED)) {
      showToast(RESTORE_DONE_TEXT);
    } else {
      showToast(RESTORE_OPEN_TEXT);
    }
  };

  return {
    prices: {},
    priceStatus: 'loading',
    operation: null,

    loadPrices: async () => {
      if (get().priceStatus === 'unavailable') {
        set({ priceStatus: 'loading' });
      }
      const prices = await fetchPrices(billing).catch(() => ({}));
      const hasPrices = Object.keys(prices).length > 0;
      set({ prices, priceStatus: hasPrices ? 'ready' : 'unavailable' });
    },

    buyProduct: product =>
      runExclusively('buying', () => purchaseProduct(product)),

    restorePurchases: () => runExclusively('restoring', claimAllPurchases),
  };
});
