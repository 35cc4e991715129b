import { STATUS_DELETED } from '@amikina/rules/profile';

export const purchaseLifecycle = {
  exportData: async ({ db }, memberId) => ({
    purchases: await db
      .selectFrom('entitlements')
      .select([
        'product',
        'platform',
        'isSandbox',
        'storeTransactionId',
        'purchasedAt',
        'revokedAt',
      ])
      .where('memberId', '=', memberId)
      .orderBy('purchasedAt')
      .execute(),
  }),

  /** Deletion releases her purchases at once, so that a new account can restore them. */
  async withdrawMember({ db }, memberId, status) {
    if (status === STATUS_DELETED) {
      await db
        .deleteFrom('entitlements')
        .where('memberId', '=', memberId)
        .execute();
    }
  },
};
