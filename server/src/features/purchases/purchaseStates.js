import { createHash } from 'node:crypto';
import { ME_UPDATED } from '@amikina/rules/socketEvents';
import { runInTransaction } from '../../database/transaction.js';
import { emitToMembers } from '../../realtime/rooms.js';

/** The columns of `entitlements` that identify a purchase. */
export const getPurchaseKey = ({
  platform,
  isSandbox,
  storeTransactionId,
}) => ({
  platform,
  isSandbox,
  storeTransactionId,
});

// The hashes are stored, so this format must not change.
const hashPurchaseKey = ({ platform, isSandbox, storeTransactionId }) =>
  createHash('sha256')
    .update(`${platform}:${isSandbox}:${storeTransactionId}`)
    .digest();

/** Stores `state` unless a newer one is stored, and returns the resulting `revokedAt`. */
const mergeState = async ({ db }, state) => {
  const { revokedAt, reportedAt } = state;
  const purchaseHash = hashPurchaseKey(state);
  // Of two states with the same `reportedAt`, the revocation wins.
  const comparison = revokedAt ? '<=' : '<';
  await db
    .insertInto('purchaseStates')
    .values({ purchaseHash, revokedAt, reportedAt })
    .onConflict(conflict =>
      conflict
        .column('purchaseHash')
        .doUpdateSet({ revokedAt, reportedAt })
        .where('purchaseStates.reportedAt', comparison, reportedAt),
    )
    .execute();
  const merged = await db
    .selectFrom('purchaseStates')
    .select('revokedAt')
    .where('purchaseHash', '=', purchaseHash)
    .executeTakeFirstOrThrow();
  return merged.revokedAt;
};

/**
 * Applies what a store reports about a purchase to its entitlement, if there
 * is one. Repeated and out-of-order states change nothing. The purchase stays
 * locked until the transaction ends. Returns `{ isRevoked }`.
 */
export const applyPurchaseState = (context, state) =>
  runInTransaction(context, async transaction => {
    const revokedAt = await mergeState(transaction, state);
    const changed = await transaction.db
      .updateTable('entitlements')
      .set({ revokedAt })
      .where(eb => eb.and(getPurchaseKey(state)))
      .where('revokedAt', revokedAt ? 'is' : 'is not', null)
      .returning('memberId')
      .executeTakeFirst();
    if (changed) {
      emitToMembers(transaction, [changed.memberId], ME_UPDATED);
    }
    return { isRevoked: revokedAt !== null };
  });
