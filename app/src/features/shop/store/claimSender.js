import { DAY_MS } from '@amikina/rules/durations';
import {
  PURCHASE_CLAIMED,
  PURCHASE_INVALID,
  PURCHASE_NOT_FOUND,
  PURCHASE_PENDING,
  PURCHASE_REVOKED,
  PURCHASE_SANDBOX,
} from '@amikina/rules/purchases';
import { INVALID } from '@amikina/rules/refusals';
import { postEntitlement } from '../../../services/shopApi';
import { memoizePerSession } from '../../../store/defineStore';
import { useMeStore } from '../../../store/meStore';
import { PRODUCT_DETAILS } from '../catalogue';
import { useClaimStore } from './claimStore';

export const CLAIM_GRANTED = 'granted';
export const CLAIM_REFUSED = 'refused';
export const CLAIM_OPEN = 'open';

const FINAL_REFUSAL_CODES = [
  INVALID,
  PURCHASE_CLAIMED,
  PURCHASE_INVALID,
  PURCHASE_REVOKED,
  PURCHASE_SANDBOX,
].map(refusal => refusal.code);

// How long a claim is kept while the store has no transaction for it: a new
// purchase can be unknown for a while, and Ask to Buy lapses after a day.
export const UNKNOWN_CLAIM_TIMEOUT_MS = DAY_MS;

export const getClaimSender = memoizePerSession(session => {
  const claimStore = useClaimStore.getStore(session);
  const { markPaymentPending, removeClaim } = claimStore.getState();
  const pendingRequests = new Map();
  const refusedIds = new Set();

  const hasTimedOut = claim =>
    session.services.clock.now() - claim.createdAtMs > UNKNOWN_CLAIM_TIMEOUT_MS;

  const isFinalRefusal = (claim, { code }) =>
    FINAL_REFUSAL_CODES.includes(code) ||
    (code === PURCHASE_NOT_FOUND.code && hasTimedOut(claim));

  const handleGrant = async (claim, { items, perks }) => {
    const { me, setMe, refresh } = useMeStore.getStore(session).getState();
    setMe({ ...me, entitlements: items, perks });
    // The effective radius depends on the perks, and only GET /me returns it.
    refresh();
    session.showToast(
      `${PRODUCT_DETAILS[claim.product].name} is yours. Thank you!`,
    );
    await removeClaim(claim.id);
    return CLAIM_GRANTED;
  };

  const handleFailure = async (claim, error) => {
    session.reportError(error);
    if (error.code === PURCHASE_PENDING.code && !claim.isPaymentPending) {
      await markPaymentPending(claim.id);
    }
    if (!isFinalRefusal(claim, error)) {
      return CLAIM_OPEN;
    }
    // She may have pressed Restore while a silent request was under way.
    const { claims } = claimStore.getState();
    if (claims.some(({ id, isSilent }) => id === claim.id && !isSilent)) {
      session.showToast(error.message);
    }
    refusedIds.add(claim.id);
    await removeClaim(claim.id);
    return CLAIM_REFUSED;
  };

  const settleClaim = async claim => {
    if (claim.transaction) {
      return postEntitlement(session.client, claim.transaction).then(
        reply => handleGrant(claim, reply),
        error => handleFailure(claim, error),
      );
    }
    if (hasTimedOut(claim)) {
      await removeClaim(claim.id);
      return CLAIM_REFUSED;
    }
    return CLAIM_OPEN;
  };

  return {
    wasRefused: claimId => refusedIds.has(claimId),

    /** Sends a saved claim once, and resolves with a `CLAIM_` constant. */
    sendClaim: claim => {
      if (!pendingRequests.has(claim.id)) {
        pendingRequests.set(
          claim.id,
          settleClaim(claim).finally(() => pendingRequests.delete(claim.id)),
        );
      }
      return pendingRequests.get(claim.id);
    },
  };
});
