/**
 * Calls `work` with a copy of `context` whose `db` is a transaction. A call
 * inside a transaction joins it.
 */
export const runInTransaction = async (context, work) => {
  if (context.commitCallbacks) {
    return work(context);
  }
  const commitCallbacks = [];
  const result = await context.db
    .transaction()
    .execute(db => work({ ...context, db, commitCallbacks }));
  for (const callback of commitCallbacks) {
    await runAfterCommit(context, callback);
  }
  return result;
};

/**
 * Calls `callback(context)` outside any transaction: after the current one
 * commits, or now. A failure is logged, because the committed work stands.
 */
export const runAfterCommit = async (context, callback) => {
  if (context.commitCallbacks) {
    context.commitCallbacks.push(callback);
    return;
  }
  try {
    await callback(context);
  } catch (err) {
    context.log.error({ err }, 'After-commit callback failed');
  }
};
