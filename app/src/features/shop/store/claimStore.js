import { defineStore } from '../../../store/defineStore';

export const CLAIMS_STORAGE_KEY = 'purchaseClaims';
const STORAGE_VERSION = 1;

/**
 * Purchases that the server has not answered finally. A claim is `{ id,
 * product, transaction, isPaymentPending, isSilent, createdAtMs }`.
 * `transaction` is null while a pending payment has none. The refusal of a
 * silent claim, one that she did not start herself, shows no toast.
 */
export const useClaimStore = defineStore(session => (set, get) => {
  const storedJson = session.storage.getItem(CLAIMS_STORAGE_KEY);

  // A failed write must not hold back the request: the store keeps its own record.
  const writeClaims = claims => {
    set({ claims });
    return session.storage
      .setItem(
        CLAIMS_STORAGE_KEY,
        JSON.stringify({ version: STORAGE_VERSION, claims }),
      )
      .catch(session.reportError);
  };

  return {
    claims: storedJson ? JSON.parse(storedJson).claims : [],

    /** Resolves with the claim once it is on disk. */
    addClaim: async ({
      product,
      transaction = null,
      isPaymentPending = false,
      isSilent = false,
    }) => {
      const claim = {
        id: transaction?.storeTransactionId ?? product,
        product,
        transaction,
        isPaymentPending,
        isSilent,
        createdAtMs: session.services.clock.now().getTime(),
      };
      const isSuperseded = other =>
        other.id === claim.id ||
        (other.product === product && !other.transaction);
      await writeClaims([
        ...get().claims.filter(other => !isSuperseded(other)),
        claim,
      ]);
      return claim;
    },

    markPaymentPending: id =>
      writeClaims(
        get().claims.map(claim =>
          claim.id === id ? { ...claim, isPaymentPending: true } : claim,
        ),
      ),

    removeClaim: id =>
      writeClaims(get().claims.filter(claim => claim.id !== id)),
  };
});
