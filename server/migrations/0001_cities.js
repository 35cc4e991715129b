import { sql } from 'kysely';
import { importCities } from '../src/features/cities/importCities.js';

export const up = async db => {
  await sql`
    create table cities (
      id integer primary key, -- GeoNames id
      population integer not null,
      lat double precision not null,
      lon double precision not null,
      name text not null,
      region text,
      country text not null,
      timezone text not null
    );

    -- Every searchable spelling of a city, folded to lower-case ASCII.
    create table city_names (
      city_id integer not null,
      rank smallint not null,
      name text collate "C" not null
    );
  `.execute(db);

  await importCities(db);

  await sql`
    create index on cities (lat, lon) include (id);
    create index on cities (population desc);
    create index on city_names (name) include (rank, city_id);
    create index on city_names (left(name, 1), rank desc);
    create index on city_names (left(name, 2), rank desc);
    create index on city_names (left(name, 3), rank desc);
    create index on city_names (left(name, 4), rank desc);
    create index on city_names (left(name, 5), rank desc);
    analyze cities, city_names;
  `.execute(db);
};
