import { sql } from 'kysely';

export const up = db =>
  sql`
    create table skips (
      user_id uuid not null references members on delete cascade,
      skipped_user_id uuid not null references members on delete cascade,
      created_at timestamptz(3) not null,
      primary key (user_id, skipped_user_id) include (created_at)
    );
    create index on skips (skipped_user_id);
    create index on skips (created_at);

    -- The next three tables are projections of members, maintained by the
    -- triggers below. Searches read their indexes only.

    -- One row for each member. It changes once on each day that she is active.
    create table stack_candidates (
      member_id uuid primary key references members on delete cascade,
      created_at timestamptz(3) not null,
      last_active_on date not null,
      city_id integer not null,
      birth_date date not null,
      is_mum boolean not null,
      is_discoverable boolean not null
    ) with (autovacuum_vacuum_scale_factor = 0.01);
    create index on stack_candidates
      (city_id, last_active_on, created_at, member_id, birth_date, is_mum)
      where is_discoverable;
    create index on stack_candidates (last_active_on, created_at, member_id)
      include (city_id, birth_date, is_mum) where is_discoverable;

    -- One row for each discoverable member. An index-only scan reads the heap
    -- for every page changed since the last vacuum, so vacuum runs early.
    create table suggestion_candidates (
      member_id uuid primary key references members on delete cascade,
      created_at timestamptz(3) not null,
      interest_mask bigint not null,
      city_id integer not null,
      birth_date date not null,
      interest_count smallint not null,
      is_mum boolean not null
    ) with (
      autovacuum_vacuum_scale_factor = 0.0002,
      autovacuum_vacuum_insert_scale_factor = 0.002
    );
    create index on suggestion_candidates (city_id, is_mum, birth_date)
      include (interest_count, interest_mask, created_at, member_id);

    -- The cities in which a discoverable member has ever lived.
    create table member_cities (
      id integer primary key references cities,
      population integer not null,
      lat double precision not null,
      lon double precision not null
    );
    create index on member_cities (lat, lon) include (id, population);

    create function project_member() returns trigger language plpgsql as $$
    declare
      discoverable boolean := new.status = 'active' and not new.is_hidden_by_reports;
    begin
      insert into stack_candidates
        (member_id, created_at, last_active_on, city_id, birth_date, is_mum, is_discoverable)
      values (
        new.id, new.created_at, (new.created_at at time zone 'UTC')::date,
        new.city_id, new.birth_date, new.is_mum, discoverable
      )
      on conflict (member_id) do update set
        created_at = excluded.created_at,
        city_id = excluded.city_id,
        birth_date = excluded.birth_date,
        is_mum = excluded.is_mum,
        is_discoverable = excluded.is_discoverable;

      if tg_op = 'UPDATE' then
        delete from suggestion_candidates where member_id = new.id;
      end if;
      if discoverable then
        insert into suggestion_candidates
          (member_id, created_at, interest_mask, city_id, birth_date, interest_count, is_mum)
        values (
          new.id, new.created_at, new.interest_mask::bigint, new.city_id,
          new.birth_date, bit_count(new.interest_mask), new.is_mum
        );
        insert into member_cities (id, population, lat, lon)
        select id, population, lat, lon from cities where id = new.city_id
        on conflict do nothing;
      end if;
      return null;
    end $$;

    create trigger project_inserted_member after insert on members
      for each row execute function project_member();

    create trigger project_updated_member after update on members
      for each row when (
        (old.status, old.is_hidden_by_reports, old.city_id, old.birth_date,
         old.is_mum, old.interest_mask, old.created_at)
        is distinct from
        (new.status, new.is_hidden_by_reports, new.city_id, new.birth_date,
         new.is_mum, new.interest_mask, new.created_at)
      ) execute function project_member();
  `.execute(db);
