import { runInTransaction } from '../../database/transaction.js';

export const deletePushToken = ({ db }, token) =>
  db.deleteFrom('pushTokens').where('token', '=', token).execute();

export const unregisterPushToken = ({ db }, sessionId) =>
  db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();

/**
 * Replaces the session's push token. A token identifies a phone, so it moves
 * here from any session that registered it earlier.
 */
export const registerPushToken = (context, sessionId, { token, platform }) =>
  runInTransaction(context, async transaction => {
    await unregisterPushToken(transaction, sessionId);
    await transaction.db
      .insertInto('pushTokens')
      .values({ token, platform, sessionId })
      .onConflict(conflict =>
        conflict.column('token').doUpdateSet({ platform, sessionId }),
      )
      .execute();
  });
