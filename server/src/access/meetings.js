/** Conditions on `meetings`. An id parameter takes a value or an expression. */
import { expressionBuilder } from 'kysely';
import { canOpenConversation } from './conversations.js';

const eb = expressionBuilder();

export const isMeetingParticipant = memberId =>
  eb.or([
    eb('meetings.proposerId', '=', memberId),
    eb('meetings.inviteeId', '=', memberId),
  ]);

export const isVisibleMeeting = viewerId =>
  eb.and([
    isMeetingParticipant(viewerId),
    eb.exists(
      eb
        .selectFrom('conversations')
        .select('conversations.id')
        .whereRef('conversations.id', '=', 'meetings.conversationId')
        .where(canOpenConversation(viewerId)),
    ),
  ]);

/** Expression: the participant who is not `memberId`. */
export const selectMeetingPeerId = memberId =>
  eb
    .case()
    .when('meetings.proposerId', '=', memberId)
    .then(eb.ref('meetings.inviteeId'))
    .else(eb.ref('meetings.proposerId'))
    .end();
