/**
 * Who may open, read and write in a conversation. Unless stated otherwise, a
 * condition refers to `conversations` in the enclosing query. An id parameter
 * takes a value or an expression.
 */
import { CONVERSATION_DIRECT } from '@amikina/rules/chat';
import { expressionBuilder, sql } from 'kysely';
import {
  hasBlocked,
  isActiveMember,
  isUnblockedPair,
  isVisibleMember,
} from './members.js';

const eb = expressionBuilder();

const isDirect = () =>
  eb('conversations.type', '=', sql.lit(CONVERSATION_DIRECT));

const hasMember = (memberId, condition) =>
  eb.exists(
    eb
      .selectFrom('members as party')
      .select('party.id')
      .where('party.id', '=', memberId)
      .where(condition),
  );

/** Expression: the other member of a direct conversation; null for a group or once she is erased. */
export const selectPeerId = memberId =>
  eb
    .case()
    .when('conversations.lowMemberId', '=', memberId)
    .then(eb.ref('conversations.highMemberId'))
    .else(eb.ref('conversations.lowMemberId'))
    .end();

/** Self-contained subquery: the id of the two members' direct conversation, blocked or not. */
export const selectDirectConversationId = (memberId, otherMemberId) => {
  const pair = sql`${memberId}::uuid, ${otherMemberId}::uuid`;
  return eb
    .selectFrom('conversations as direct')
    .select('direct.id')
    .where('direct.lowMemberId', '=', sql`least(${pair})`)
    .where('direct.highMemberId', '=', sql`greatest(${pair})`);
};

export const hasDirectConversation = (memberId, otherMemberId) =>
  eb.exists(selectDirectConversationId(memberId, otherMemberId));

/** Self-contained subquery: the `peerId` of each of her direct conversations, blocked or not. */
export const selectDirectPeerIds = memberId =>
  eb
    .selectFrom('conversations')
    .select(selectPeerId(memberId).as('peerId'))
    .where(
      eb.or([
        eb('conversations.lowMemberId', '=', memberId),
        eb('conversations.highMemberId', '=', memberId),
      ]),
    );

const isConversationMember = memberId =>
  eb.exists(
    eb
      .selectFrom('conversationMembers as membership')
      .select('membership.memberId')
      .whereRef('membership.conversationId', '=', 'conversations.id')
      .where('membership.memberId', '=', memberId),
  );

/** For a member of the conversation: she has not hidden it by blocking her peer. */
export const isListedConversation = memberId =>
  eb.or([
    eb.not(isDirect()),
    eb.not(hasBlocked(memberId, selectPeerId(memberId))),
  ]);

export const canOpenConversation = memberId =>
  eb.and([isConversationMember(memberId), isListedConversation(memberId)]);

export const canWriteInConversation = memberId =>
  eb.and([
    isConversationMember(memberId),
    hasMember(memberId, isActiveMember('party')),
    eb.or([
      eb.not(isDirect()),
      hasMember(selectPeerId(memberId), isVisibleMember(memberId, 'party')),
    ]),
  ]);

/**
 * For a member who can open the conversation: she may read what `senderId`
 * wrote. A blocked member keeps her direct thread, as evidence for a report.
 */
export const canReadSender = (memberId, senderId) =>
  eb.or([isDirect(), isUnblockedPair(memberId, senderId)]);

/** Condition that also refers to `conversationMembers`: that member receives what `senderId` sends. */
export const isRecipient = senderId => {
  const memberId = eb.ref('conversationMembers.memberId');
  return eb.and([
    isListedConversation(memberId),
    canReadSender(memberId, senderId),
  ]);
};
