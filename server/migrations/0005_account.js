import { sql } from 'kysely';

export const up = db =>
  sql`
    create table pending_mails (
      id uuid primary key default gen_random_uuid(),
      recipient_id uuid not null references accounts on delete cascade,
      actor_id uuid references accounts on delete set null,
      subject text not null,
      text text not null,
      sms_text text,
      created_at timestamptz(3) not null
    );
    create index on pending_mails (recipient_id);
    create index on pending_mails (actor_id);

    create table support_requests (
      id uuid primary key default gen_random_uuid(),
      member_id uuid not null references members on delete cascade,
      subject text not null,
      body text not null,
      created_at timestamptz(3) not null
    );
    create index on support_requests (member_id);
    create index on support_requests (created_at, id);

    create table deletion_requests (
      -- No foreign key: the row is the record that the member was erased.
      member_id uuid primary key,
      requested_at timestamptz(3) not null,
      completed_at timestamptz(3)
    );
    create index on deletion_requests (requested_at, member_id);
    create index on deletion_requests (member_id) where completed_at is null;
  `.execute(db);
