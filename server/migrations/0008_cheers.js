import { sql } from 'kysely';

export const up = db =>
  sql`
    create table cheers (
      id uuid primary key default gen_random_uuid(),
      from_user_id uuid not null references members on delete cascade,
      to_user_id uuid not null references members on delete cascade,
      status text not null check (status in ('sent', 'returned', 'dismissed')),
      created_at timestamptz(3) not null,
      unique (to_user_id, from_user_id),
      check (from_user_id <> to_user_id)
    );
    create index on cheers (from_user_id, created_at, id) include (to_user_id);
    create index on cheers (to_user_id, created_at, id) include (from_user_id)
      where status = 'sent';
  `.execute(db);
