import { sql } from 'kysely';

export const up = db =>
  sql`
    -- Every message updates last_seq; the free space keeps that update in its page.
    create table conversations (
      id uuid primary key default gen_random_uuid(),
      type text not null check (type in ('direct', 'event')),
      -- The two members of a direct conversation, in id order.
      low_member_id uuid references members on delete set null,
      high_member_id uuid references members on delete set null,
      event_id uuid unique,
      title text,
      photo jsonb,
      last_seq integer not null default 0,
      created_at timestamptz(3) not null,
      unique (low_member_id, high_member_id)
    ) with (fillfactor = 80);
    create index on conversations (high_member_id);

    create table conversation_members (
      conversation_id uuid not null references conversations on delete cascade,
      member_id uuid not null references members on delete cascade,
      read_seq integer not null default 0,
      -- The newest message that counts towards her unread badge.
      received_seq integer not null default 0,
      last_message_at timestamptz(3) not null,
      primary key (conversation_id, member_id)
    ) with (fillfactor = 80);
    create index on conversation_members (member_id, last_message_at, conversation_id);
    create index on conversation_members (member_id) where received_seq > read_seq;
    create index on conversation_members (member_id, last_message_at, conversation_id) where received_seq = 0;

    create table messages (
      id uuid primary key,
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null,
      -- 'message', 'notice' or 'membership'.
      kind text not null,
      sender_id uuid references members on delete set null,
      client_id uuid,
      text text not null,
      photo jsonb,
      meet_suggestion jsonb,
      is_removed boolean not null default false,
      version integer not null default 1,
      -- The conversation's last_seq when this message last changed.
      changed_at_seq integer,
      created_at timestamptz(3) not null,
      unique (conversation_id, seq),
      unique (sender_id, client_id)
    );
    create index on messages (conversation_id, changed_at_seq) where changed_at_seq is not null;
  `.execute(db);
