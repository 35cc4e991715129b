import { sql } from 'kysely';

export const up = db =>
  sql`
    create table photos (
      id uuid primary key,
      owner_id uuid references accounts on delete set null,
      state text not null check (state in ('uploaded', 'attached', 'released')),
      width smallint not null,
      height smallint not null,
      -- The photo reduced to 3 x 4 RGB pixels.
      color_grid bytea not null,
      created_at timestamptz(3) not null
    );
    create index on photos (owner_id);
    create index on photos (created_at) where state <> 'attached';

    create table members (
      id uuid primary key references accounts on delete cascade,
      status text not null
        check (status in ('pending_verification', 'active', 'suspended', 'deleted')),
      is_hidden_by_reports boolean not null default false,
      first_name text not null,
      birth_date date not null,
      city_id integer not null references cities,
      travel_city_id integer references cities,
      radius_km smallint not null default 25,
      min_age smallint,
      max_age smallint check (max_age >= min_age),
      interests text[] not null,
      interest_mask bit(64) not null,
      is_mum boolean not null,
      bio text not null,
      -- Photo references [{ id, width, height }] in display order.
      photos jsonb not null,
      store_account_token uuid not null unique default gen_random_uuid(),
      confirmed_woman_at timestamptz(3) not null,
      accepted_rules_version smallint not null,
      verified_at timestamptz(3),
      suspension_reason text,
      created_at timestamptz(3) not null
    );
    create index on members (status, created_at, id) where status <> 'active';
  `.execute(db);
