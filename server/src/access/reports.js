import { STATUS_DELETED } from '@amikina/rules/profile';
import { expressionBuilder } from 'kysely';
import { hasDirectConversation } from './conversations.js';
import { hasBlocked, isVisibleMember } from './members.js';

const eb = expressionBuilder();

/** Condition on `members`: the viewer may report or block this member. */
export const isReportableMember = viewerId =>
  eb.and([
    eb('members.status', '<>', STATUS_DELETED),
    eb.or([
      isVisibleMember(viewerId),
      hasBlocked(viewerId, eb.ref('members.id')),
      hasDirectConversation(viewerId, eb.ref('members.id')),
    ]),
  ]);
