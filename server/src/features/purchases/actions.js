import { derivePerks } from '@amikina/rules/perks';
import { PLATFORM_IOS } from '@amikina/rules/purchases';
import { selectOwnedEntitlements } from '../../access/viewer.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { attemptClaim } from './claimRetries.js';
import { applyPurchaseState } from './purchaseStates.js';
import { getVerifier } from './verifiers.js';

const fetchEntitlements = definePreparedQuery('entitlements', (db, param) =>
  db
    .selectFrom(
      selectOwnedEntitlements(param('memberId', 'uuid'))
        .selectAll()
        .as('owned'),
    )
    .select(['product', 'platform', 'storeTransactionId', 'purchasedAt'])
    .orderBy('purchasedAt'),
);

const presentEntitlements = entitlements => ({
  items: entitlements,
  nextCursor: null,
  perks: derivePerks(entitlements.map(entitlement => entitlement.product)),
});

/**
 * Grants the purchase that `claim` names and returns the member's entitlements.
 * A repeated claim is answered without calling the store.
 */
export const claimPurchase = async (context, memberId, claim) => {
  const entitlements = await fetchEntitlements(context, { memberId });
  const isRepeat = entitlements.some(
    ({ platform, storeTransactionId }) =>
      platform === claim.platform &&
      storeTransactionId === claim.storeTransactionId,
  );
  if (isRepeat) {
    return presentEntitlements(entitlements);
  }
  await attemptClaim(context, { memberId, claim, retryCount: 0 });
  return presentEntitlements(await fetchEntitlements(context, { memberId }));
};

export const applyAppStoreNotification = async (context, signedPayload) => {
  const verifier = getVerifier(context, PLATFORM_IOS);
  const state = await verifier.readNotification(signedPayload);
  if (state) {
    await applyPurchaseState(context, state);
  }
};
