import { sql } from 'kysely';

export const up = db =>
  sql`
    -- Both addresses are null once the account is being deleted.
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      phone text unique,
      created_at timestamptz(3) not null
    );

    create table sessions (
      id uuid primary key,
      account_id uuid not null references accounts on delete cascade,
      token_hash text not null,
      previous_token_hash text,
      refreshed_at timestamptz(3) not null
    );
    create index on sessions (account_id);

    create table sign_in_challenges (
      address_hash text primary key,
      code_hash text,
      attempt_count smallint not null default 0,
      send_times timestamptz(3)[] not null default '{}',
      -- Each wrong code moves this instant further into the future.
      failures_expire_at timestamptz(3) not null
    );

    create table sms_daily_counts (
      day date primary key,
      sent_count integer not null
    );
  `.execute(db);
