import { sql } from 'kysely';

export const up = db =>
  sql`
    create table meetings (
      id uuid primary key,
      -- Shared by a suggestion and its counter-suggestions.
      thread_id uuid not null,
      conversation_id uuid not null references conversations on delete cascade,
      message_id uuid not null unique references messages on delete cascade,
      proposer_id uuid not null references members on delete cascade,
      invitee_id uuid not null references members on delete cascade,
      status text not null check (
        status in ('proposed', 'accepted', 'declined', 'replaced', 'cancelled', 'expired')
      ),
      version integer not null,
      place text not null,
      timezone text not null,
      -- Ascending.
      option_times timestamptz(3)[] not null,
      -- The option that was accepted.
      start_at timestamptz(3) check (start_at is not null or status <> 'accepted'),
      -- The last option while proposed; the end of the meeting once accepted.
      expires_at timestamptz(3) not null,
      is_first_meeting boolean not null,
      created_at timestamptz(3) not null
    );
    create unique index on meetings (thread_id, status) where status in ('proposed', 'accepted');
    create index on meetings (conversation_id, start_at);
    create index on meetings (proposer_id, expires_at);
    create index on meetings (invitee_id, expires_at);
    create index on meetings (expires_at) where status = 'proposed';
  `.execute(db);
