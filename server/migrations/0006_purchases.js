import { sql } from 'kysely';

export const up = db =>
  sql`
    create table entitlements (
      id uuid primary key default gen_random_uuid(),
      member_id uuid references members on delete cascade,
      product text not null check (product in ('ad_free', 'premium')),
      platform text not null check (platform in ('ios', 'android')),
      store_transaction_id text not null,
      purchased_at timestamptz(3) not null,
      revoked_at timestamptz(3),
      unique (platform, store_transaction_id)
    );
    create index on entitlements (member_id);
  `.execute(db);
