import { sql } from 'kysely';

export const up = db =>
  sql`
    create table entitlements (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      product text not null check (product in ('ad_free', 'premium')),
      platform text not null check (platform in ('ios', 'android')),
      is_sandbox boolean not null default false,
      -- The original transaction id on iOS, the purchase token on Android.
      store_transaction_id text not null,
      purchased_at timestamptz(3) not null,
      revoked_at timestamptz(3),
      unique (platform, is_sandbox, store_transaction_id)
    );
    create index on entitlements (member_id);
    create index on entitlements (member_id) where is_sandbox;

    -- The newest state that a store has reported for a purchase, claimed or not.
    -- The key is a hash, so a refund outlives the account without identifying it.
    create table purchase_states (
      purchase_hash bytea primary key,
      revoked_at timestamptz(3),
      reported_at timestamptz(3) not null
    );
  `.execute(db);
