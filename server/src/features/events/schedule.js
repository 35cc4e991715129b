import { PAST_START_MESSAGE, RECURRENCE_NONE } from '@amikina/rules/events';
import { sql } from 'kysely';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { runInTransaction } from '../../database/transaction.js';
import { createFieldRefusal } from '../../Refusal.js';
import {
  findCurrentOccurrence,
  getDayKey,
  getOccurrenceOn,
  getPastCutoff,
} from './recurrence.js';

const getMinuteOfDay = localDateTime =>
  Number(localDateTime.slice(11, 13)) * 60 + Number(localDateTime.slice(14));

/**
 * Returns the `events` columns of a schedule whose next occurrence is at
 * `localStart` and whose occurrences are counted from `firstDate`.
 */
export const buildScheduleColumns = ({
  recurrence,
  timezone,
  localStart,
  firstDate = localStart.slice(0, 10),
}) => {
  const schedule = {
    recurrence,
    timezone,
    firstLocalStart: firstDate + localStart.slice(10),
  };
  return {
    ...schedule,
    ...getOccurrenceOn(schedule, localStart.slice(0, 10)),
    dayKey: getDayKey(recurrence, firstDate),
    startMinute: getMinuteOfDay(localStart),
  };
};

export const assertFutureStart = ({ startAt }, now) => {
  if (startAt <= now) {
    throw createFieldRefusal('localStart', PAST_START_MESSAGE);
  }
};

/** Returns the schedule columns of `event` after an edit, or null if none changes. */
export const rescheduleEvent = (
  event,
  { timezone, localStart = event.localStart, recurrence = event.recurrence },
) => {
  const isSameRecurrence = recurrence === event.recurrence;
  if (
    isSameRecurrence &&
    timezone === event.timezone &&
    localStart === event.localStart
  ) {
    return null;
  }
  // A series on the 31st keeps that day when only its time is edited in February.
  const keepsDays =
    isSameRecurrence &&
    localStart.slice(0, 10) === event.localStart.slice(0, 10);
  return buildScheduleColumns({
    recurrence,
    timezone,
    localStart,
    firstDate: (keepsDays ? event.firstLocalStart : localStart).slice(0, 10),
  });
};

const selectStaleSeries = (db, cutoff) =>
  db
    .selectFrom('events')
    .where('recurrence', '<>', sql.lit(RECURRENCE_NONE))
    .where(eb => eb.not(eb.ref('isCancelled')))
    .where('startAt', '<=', cutoff);

const fetchOldestStaleSeries = definePreparedQuery(
  'oldest_stale_series',
  (db, param) =>
    selectStaleSeries(db, param('cutoff', 'timestamptz'))
      .select('startAt')
      .orderBy('startAt')
      .limit(sql.lit(1)),
);

/**
 * Stores the current occurrence of every series whose stored one is over.
 * Lists are ordered by the stored occurrence, so each calls this first.
 */
export const advanceSeries = async context => {
  const now = context.clock.now();
  const cutoff = getPastCutoff(now);
  const [staleSeries] = await fetchOldestStaleSeries(context, { cutoff });
  if (!staleSeries) {
    return;
  }
  await runInTransaction(context, async ({ db }) => {
    const schedules = await selectStaleSeries(db, cutoff)
      .select(['id', 'recurrence', 'timezone', 'firstLocalStart'])
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const occurrences = schedules.map(schedule =>
      findCurrentOccurrence(schedule, now),
    );
    await sql`
      update events
      set start_at = next.start_at, local_start = next.local_start
      from unnest(
        ${schedules.map(schedule => schedule.id)}::uuid[],
        ${occurrences.map(occurrence => occurrence.startAt)}::timestamptz[],
        ${occurrences.map(occurrence => occurrence.localStart)}::text[]
      ) as next (id, start_at, local_start)
      where events.id = next.id
    `.execute(db);
  });
};
