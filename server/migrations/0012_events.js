import { sql } from 'kysely';

export const up = db =>
  sql`
    create table events (
      id uuid primary key,
      host_id uuid references members on delete set null,
      client_id uuid,
      conversation_id uuid not null unique references conversations,
      title text not null,
      description text not null,
      category text not null,
      city_id integer not null references cities,
      place text not null,
      photo jsonb,
      timezone text not null,
      recurrence text not null check (recurrence in ('none', 'weekly', 'monthly')),
      -- The wall-clock time (YYYY-MM-DDTHH:mm) that occurrences are counted from.
      first_local_start text not null,
      -- The current occurrence, as an instant and as a wall-clock time.
      start_at timestamptz(3) not null,
      local_start text collate "C" not null,
      -- For the date filter: '2027-03-13', 'weekly:6' or 'monthly:13'.
      day_key text collate "C" not null,
      start_minute integer not null,
      capacity smallint,
      -- Includes the host.
      participant_count integer not null check (participant_count <= capacity),
      is_cancelled boolean not null default false,
      created_at timestamptz(3) not null
    );
    create unique index on events (host_id, client_id);
    create index on events (city_id, start_at, id) include (host_id)
      where not is_cancelled;
    create index on events (city_id, category, start_at, id) include (host_id)
      where not is_cancelled;
    create index on events (day_key, city_id, start_minute, id)
      include (host_id, category, start_at, local_start) where not is_cancelled;
    create index on events (start_at) where recurrence <> 'none' and not is_cancelled;

    create table participations (
      event_id uuid not null references events on delete cascade,
      member_id uuid not null references members on delete cascade,
      role text not null check (role in ('host', 'participant', 'invited')),
      created_at timestamptz(3) not null,
      primary key (member_id, event_id)
    );
    create index on participations (event_id, created_at);
  `.execute(db);
