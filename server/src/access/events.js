/** Who may see an event, as conditions on `events` in the enclosing query. */
import { ATTENDING_ROLES } from '@amikina/rules/events';
import { expressionBuilder, sql } from 'kysely';
import { isActiveMember, isUnblockedPair } from './members.js';

const eb = expressionBuilder();

/** Expression: the role of `memberId` in the event, or null. */
export const selectEventRole = memberId =>
  eb
    .selectFrom('participations as own')
    .select('own.role')
    .where('own.memberId', '=', memberId)
    .whereRef('own.eventId', '=', 'events.id');

// A scalar subquery, which PostgreSQL never replaces with a scan of all members.
const hasActiveHost = () =>
  eb
    .selectFrom('members as host')
    .select(isActiveMember('host').as('isActive'))
    .whereRef('host.id', '=', 'events.hostId');

/** Guests keep seeing an event whose host is gone, so that they learn it is cancelled. */
export const isVisibleEvent = viewerId =>
  eb.and([
    isUnblockedPair(viewerId, eb.ref('events.hostId')),
    eb.or([
      hasActiveHost(),
      eb(selectEventRole(viewerId), 'in', ATTENDING_ROLES.map(sql.lit)),
    ]),
  ]);

/**
 * The event may be offered in a list. It reads only indexed columns: the host's
 * status needs no check, because withdrawing a member cancels her events.
 */
export const isListedEvent = viewerId =>
  eb.and([
    eb.not(eb.ref('events.isCancelled')),
    isUnblockedPair(viewerId, eb.ref('events.hostId')),
  ]);

/** An event's place text and participants are withheld until she is verified. */
export const canSeePlaceAndParticipants = viewer => viewer.isVerified;
