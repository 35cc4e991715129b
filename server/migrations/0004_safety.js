import { sql } from 'kysely';

export const up = db =>
  sql`
    create table blocks (
      blocker_id uuid not null references members on delete cascade,
      blocked_id uuid not null references members on delete cascade,
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index on blocks (blocked_id, blocker_id);

    create table reports (
      id uuid primary key default gen_random_uuid(),
      reporter_id uuid references members on delete set null,
      -- No foreign key: an open report outlives the reported member's rows.
      reported_member_id uuid not null,
      target_type text not null check (target_type in ('user', 'message', 'event', 'post')),
      target_id uuid not null,
      reason text not null,
      note text not null,
      -- { authorName, title, text, photos } as they were when reported.
      snapshot jsonb not null,
      status text not null check (status in ('open', 'actioned', 'dismissed')),
      created_at timestamptz(3) not null,
      reviewed_at timestamptz(3)
    );
    create index on reports (reporter_id, created_at, id);
    create index on reports (reported_member_id);
    create unique index on reports (reporter_id, target_type, target_id) where status = 'open';

    -- A row keeps the photo's files from being deleted.
    create table report_photos (
      report_id uuid not null references reports on delete cascade,
      photo_id uuid not null references photos,
      primary key (report_id, photo_id)
    );
    create index on report_photos (photo_id);

    -- One row for each member with open reports: the moderators' queue.
    create table report_queue (
      member_id uuid primary key,
      is_hidden boolean not null,
      report_count integer not null,
      first_reported_at timestamptz(3) not null
    );
    create index on report_queue ((not is_hidden), first_reported_at, member_id);
  `.execute(db);
