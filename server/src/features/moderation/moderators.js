/** Returns false when `email` was a moderator already. */
export const addModerator = async ({ db, clock }, email) => {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('moderators')
    .values({ email, createdAt: clock.now() })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows > 0n;
};

/** Also ends her sessions. Returns false when `email` was no moderator. */
export const removeModerator = async ({ db }, email) => {
  const { numDeletedRows } = await db
    .deleteFrom('moderators')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0n;
};

export const listModeratorEmails = async ({ db }) => {
  const rows = await db
    .selectFrom('moderators')
    .select('email')
    .orderBy('email')
    .execute();
  return rows.map(row => row.email);
};

export const isModerator = async ({ db }, email) =>
  Boolean(
    await db
      .selectFrom('moderators')
      .select('email')
      .where('email', '=', email)
      .executeTakeFirst(),
  );
