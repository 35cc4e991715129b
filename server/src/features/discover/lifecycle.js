const exportData = async ({ db }, memberId) => ({
  ...(await db
    .selectFrom('stackCandidates')
    .select('lastActiveOn')
    .where('memberId', '=', memberId)
    .executeTakeFirst()),
  skips: await db
    .selectFrom('skips')
    .select(['skippedUserId', 'createdAt'])
    .where('userId', '=', memberId)
    .execute(),
});

export const discoverLifecycle = { exportData };
