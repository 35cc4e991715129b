import { sql } from 'kysely';

export const up = db =>
  sql`
    -- A member without a row has the default settings.
    create table notification_settings (
      member_id uuid primary key references members on delete cascade,
      messages boolean not null,
      cheers boolean not null,
      meetings boolean not null,
      events boolean not null,
      previews boolean not null
    );

    -- A token belongs to one session and is deleted with it.
    create table push_tokens (
      token text primary key,
      platform text not null check (platform in ('ios', 'android')),
      session_id uuid not null references sessions on delete cascade
    );
    create index on push_tokens (session_id);
  `.execute(db);
