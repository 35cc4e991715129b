/**
 * The stack and the suggestions as plain queries over `members`, with haversine
 * and array Jaccard. They share no code with the server. Tests use them as the
 * oracle and the benchmark as its baseline.
 */
import { sql } from 'kysely';

const selectEligibleMembers = (viewer, now, mumsOnly) => sql`
  select m.id, m.created_at, m.interests
  from members m
  join cities home on home.id = m.city_id
  join cities center on center.id = ${viewer.searchCityId}
  where 2 * 6371 * asin(sqrt(
      sin(radians(home.lat - center.lat) / 2) ^ 2
      + cos(radians(center.lat)) * cos(radians(home.lat))
        * sin(radians(home.lon - center.lon) / 2) ^ 2
    )) <= ${viewer.radiusKm}
    and m.id <> ${viewer.id}
    and m.status = 'active'
    and not m.is_hidden_by_reports
    and (m.is_mum or not ${mumsOnly && viewer.isMum})
    and (${viewer.minAge}::int is null
      or date_part('year', age(${now}::timestamptz, m.birth_date)) >= ${viewer.minAge})
    and (${viewer.maxAge}::int is null
      or date_part('year', age(${now}::timestamptz, m.birth_date)) <= ${viewer.maxAge})
    and not exists (select from skips
      where user_id = ${viewer.id} and skipped_user_id = m.id
        and skips.created_at > ${now}::timestamptz - interval '30 days')
    and not exists (select from cheers
      where from_user_id = ${viewer.id} and to_user_id = m.id)
    and not exists (select from blocks
      where blocker_id = ${viewer.id} and blocked_id = m.id)
    and not exists (select from blocks
      where blocked_id = ${viewer.id} and blocker_id = m.id)
    and not exists (select from conversations
      where low_member_id = ${viewer.id} and high_member_id = m.id)
    and not exists (select from conversations
      where high_member_id = ${viewer.id} and low_member_id = m.id)`;

/** Returns the member ids of the viewer's stack; all of them without a `limit`. */
export const queryPlainStack = async (
  { db, clock },
  viewer,
  { mumsOnly = false, limit = null } = {},
) => {
  const { rows } = await sql`
    select eligible.id
    from (${selectEligibleMembers(viewer, clock.now(), mumsOnly)}) eligible
    join stack_candidates activity on activity.member_id = eligible.id
    order by activity.last_active_on desc, eligible.created_at desc, eligible.id desc
    limit ${limit}`.execute(db);
  return rows.map(row => row.id);
};

/** Returns the member ids of the viewer's suggestions; all of them without a `limit`. */
export const queryPlainSuggestions = async (
  { db, clock },
  viewer,
  { mumsOnly = false, limit = null } = {},
) => {
  const mine = sql`${viewer.interests}::text[]`;
  const { rows } = await sql`
    select id
    from (${selectEligibleMembers(viewer, clock.now(), mumsOnly)}) eligible
    where interests && ${mine}
    order by
      cardinality(array(select unnest(interests) intersect select unnest(${mine})))::float8
        / cardinality(array(select unnest(interests) union select unnest(${mine}))) desc,
      created_at desc, id desc
    limit ${limit}`.execute(db);
  return rows.map(row => row.id);
};
