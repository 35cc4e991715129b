import { UUID_PATTERN } from '@amikina/rules/fields';
import { STATUS_DELETED } from '@amikina/rules/profile';
import {
  findProductBySku,
  PURCHASE_CLAIMED,
  PURCHASE_INVALID,
  PURCHASE_REVOKED,
  PURCHASE_SANDBOX,
} from '@amikina/rules/purchases';
import { PROFILE_REQUIRED } from '@amikina/rules/refusals';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../database/transaction.js';
import { queueJob } from '../../jobs/queue.js';
import { emitToMembers } from '../../realtime/rooms.js';
import { Refusal } from '../../Refusal.js';
import { acknowledgementJob } from './googlePlayJobs.js';
import { applyPurchaseState, getPurchaseKey } from './purchaseStates.js';
import { isStoreTester } from './testers.js';
import { getVerifier } from './verifiers.js';

const selectLiveMembers = ({ db }) =>
  db.selectFrom('members').select('id').where('status', '<>', STATUS_DELETED);

/** Delays a concurrent deletion, so that it also releases this purchase. */
const lockLiveMember = (transaction, memberId) =>
  selectLiveMembers(transaction)
    .where('id', '=', memberId)
    .forShare()
    .executeTakeFirstOrThrow(() => new Refusal(PROFILE_REQUIRED));

const isBoughtByOtherMember = async (transaction, memberId, purchase) => {
  const accountToken = purchase.accountToken?.toLowerCase() ?? '';
  if (!UUID_PATTERN.test(accountToken)) {
    return false;
  }
  const buyer = await selectLiveMembers(transaction)
    .where('storeAccountToken', '=', accountToken)
    .executeTakeFirst();
  return Boolean(buyer) && buyer.id !== memberId;
};

/** The caller must hold the purchase's lock (see `applyPurchaseState`). */
const grantEntitlement = async (transaction, memberId, product, purchase) => {
  const purchaseKey = getPurchaseKey(purchase);
  const existing = await transaction.db
    .selectFrom('entitlements')
    .select('memberId')
    .where(eb => eb.and(purchaseKey))
    .executeTakeFirst();
  if (existing?.memberId === memberId) {
    return;
  }
  if (
    existing ||
    (await isBoughtByOtherMember(transaction, memberId, purchase))
  ) {
    throw new Refusal(PURCHASE_CLAIMED);
  }
  await transaction.db
    .insertInto('entitlements')
    .values({
      ...purchaseKey,
      memberId,
      product,
      purchasedAt: purchase.purchasedAt,
    })
    .execute();
  if (purchase.needsAcknowledgement) {
    await queueJob(transaction, acknowledgementJob, {
      storeTransactionId: purchase.storeTransactionId,
    });
  }
  emitToMembers(transaction, [memberId], ME_UPDATED);
};

/** Asks the store about `claim` and grants what the store says was bought, or throws a Refusal. */
export const verifyAndGrant = async (context, memberId, claim) => {
  const purchase = await getVerifier(context, claim.platform).fetchPurchase(
    claim.storeTransactionId,
  );
  const product = findProductBySku(purchase.sku);
  if (!product) {
    throw new Refusal(PURCHASE_INVALID);
  }
  if (purchase.isSandbox && !(await isStoreTester(context, memberId))) {
    throw new Refusal(PURCHASE_SANDBOX);
  }
  const { isRevoked } = await runInTransaction(context, async transaction => {
    await lockLiveMember(transaction, memberId);
    const state = await applyPurchaseState(transaction, purchase);
    if (!state.isRevoked) {
      await grantEntitlement(transaction, memberId, product, purchase);
    }
    return state;
  });
  // Thrown after the commit, so that the revocation is kept.
  if (isRevoked) {
    throw new Refusal(PURCHASE_REVOKED);
  }
};
