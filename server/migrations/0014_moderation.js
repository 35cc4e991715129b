import { sql } from 'kysely';

export const up = db =>
  sql`
    create table moderators (
      email text primary key,
      created_at timestamptz(3) not null
    );

    create table moderator_sessions (
      token_hash text primary key,
      moderator_email text not null references moderators on delete cascade,
      expires_at timestamptz(3) not null
    );
    create index on moderator_sessions (moderator_email);

    create table moderation_decisions (
      id integer primary key generated always as identity,
      -- No foreign key: the record outlives the moderator's access.
      moderator_email text not null,
      type text not null check (
        type in ('approve', 'refuse', 'suspend', 'lift', 'action_report', 'dismiss_report')
      ),
      -- Null for a report about a member who was already deleted.
      member_id uuid references members on delete cascade,
      -- Null for a decision about the member's status.
      report_id uuid,
      reason text,
      created_at timestamptz(3) not null
    );
    create index on moderation_decisions (member_id);
  `.execute(db);
