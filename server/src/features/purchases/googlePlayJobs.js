import { PLATFORM_ANDROID, PURCHASE_INVALID } from '@amikina/rules/purchases';
import { applyPurchaseState } from './purchaseStates.js';
import { getVerifier } from './verifiers.js';

// A refusal's message is written for members; the job log needs its cause.
const toJobError = error => error.cause ?? error;

/**
 * Google refunds a purchase that is not acknowledged within three days. Each
 * attempt reads the purchase first, because an earlier attempt may have
 * succeeded without a response, or the purchase may have been refunded since.
 */
export const acknowledgementJob = {
  name: 'acknowledge_play_purchase',
  async run(context, { storeTransactionId }) {
    try {
      const verifier = getVerifier(context, PLATFORM_ANDROID);
      const purchase = await verifier.fetchPurchase(storeTransactionId);
      await applyPurchaseState(context, purchase);
      if (purchase.needsAcknowledgement) {
        await verifier.acknowledgePurchase(purchase);
      }
    } catch (error) {
      if (error.code !== PURCHASE_INVALID.code) {
        throw toJobError(error);
      }
    }
  },
};

/** Reads all 30 days that Google keeps, so a missed run loses no refund. */
export const voidedPurchasesJob = {
  name: 'revoke_voided_play_purchases',
  schedule: '41 3 * * *',
  async run(context) {
    const verifier = context.storeVerifiers[PLATFORM_ANDROID];
    if (!verifier) {
      return;
    }
    try {
      for await (const state of verifier.listVoidedPurchases()) {
        await applyPurchaseState(context, state);
      }
    } catch (error) {
      throw toJobError(error);
    }
  },
};
