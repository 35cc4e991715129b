import {
  RELATIONSHIP_CHEER_RECEIVED,
  RELATIONSHIP_CHEER_SENT,
  RELATIONSHIP_FRIEND,
  RELATIONSHIP_NONE,
  RELATIONSHIP_SELF,
} from '@amikina/rules/discover';
import { hasCheered, selectWaitingCheers } from '../../access/cheers.js';
import { selectDirectConversationId } from '../../access/conversations.js';
import { isVisibleMember } from '../../access/members.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { createNotFoundRefusal } from '../../Refusal.js';
import { presentCard, selectCardColumns } from './cards.js';

const fetchProfileRows = definePreparedQuery('member_profile', (db, param) => {
  const viewerId = param('viewerId', 'uuid');
  const memberId = param('memberId', 'uuid');
  return selectCardColumns(
    db.selectFrom('members'),
    param('centerCityId', 'integer'),
  )
    .select([
      selectDirectConversationId(viewerId, memberId).as('conversationId'),
      hasCheered(viewerId, memberId).as('hasSentCheer'),
      selectWaitingCheers(viewerId)
        .select('cheers.id')
        .where('cheers.fromUserId', '=', memberId)
        .as('waitingCheerId'),
    ])
    .where('members.id', '=', memberId)
    .where(eb =>
      eb.or([eb('members.id', '=', viewerId), isVisibleMember(viewerId)]),
    );
});

const getRelationship = (viewer, row, receivedCheerId) => {
  if (row.id === viewer.id) {
    return RELATIONSHIP_SELF;
  }
  if (row.conversationId) {
    return RELATIONSHIP_FRIEND;
  }
  if (row.hasSentCheer) {
    return RELATIONSHIP_CHEER_SENT;
  }
  return receivedCheerId ? RELATIONSHIP_CHEER_RECEIVED : RELATIONSHIP_NONE;
};

export const getMemberProfile = async (context, viewer, memberId) => {
  const [row] = await fetchProfileRows(context, {
    viewerId: viewer.id,
    centerCityId: viewer.searchCityId,
    memberId,
  });
  if (!row) {
    throw createNotFoundRefusal();
  }
  const receivedCheerId = viewer.perks.seesCheerSenders
    ? row.waitingCheerId
    : null;
  return {
    ...presentCard(context, viewer, row),
    relationship: getRelationship(viewer, row, receivedCheerId),
    receivedCheerId,
    conversationId: row.conversationId,
    canMessage: viewer.isVerified && row.conversationId !== null,
  };
};
