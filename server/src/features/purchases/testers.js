import { sql } from 'kysely';

/** Subquery that has a row when STORE_TESTERS lists the address of `memberId`. */
const selectTester = ({ db, config }, memberId) =>
  db
    .selectFrom('accounts')
    .select('accounts.id')
    .where('accounts.id', '=', memberId)
    .where(sql`coalesce(email, phone) = any(${config.STORE_TESTERS})`);

export const isStoreTester = async (context, memberId) =>
  Boolean(await selectTester(context, memberId).executeTakeFirst());

/** Removes the sandbox purchases of accounts that STORE_TESTERS no longer lists. */
export const sandboxSweepJob = {
  name: 'sweep_sandbox_entitlements',
  schedule: '23 * * * *',
  run: context =>
    context.db
      .deleteFrom('entitlements')
      .where('isSandbox', '=', true)
      .where(eb =>
        eb.not(
          eb.exists(selectTester(context, eb.ref('entitlements.memberId'))),
        ),
      )
      .execute(),
};
