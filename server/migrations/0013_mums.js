import { sql } from 'kysely';

export const up = db =>
  sql`
    -- A post without a parent opens a thread; every other post replies to one.
    create table mum_posts (
      id uuid primary key default gen_random_uuid(),
      -- Orders posts that share a timestamp.
      seq integer generated always as identity,
      author_id uuid references members on delete set null,
      client_id uuid,
      parent_id uuid references mum_posts on delete cascade,
      topic text,
      text text not null,
      is_hidden boolean not null default false,
      created_at timestamptz(3) not null,
      last_posted_at timestamptz(3),
      check ((parent_id is null) = (topic is not null)),
      check ((parent_id is null) = (last_posted_at is not null))
    );
    create unique index on mum_posts (author_id, client_id);
    create index on mum_posts (parent_id, seq) where parent_id is not null;
    create index on mum_posts (last_posted_at, seq) where parent_id is null and not is_hidden;
  `.execute(db);
