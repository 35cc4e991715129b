import { PREMIUM } from '@amikina/rules/perks';
import { openDirectConversation } from '../../src/features/chat/actions.js';
import { inviteFriend } from '../../src/features/events/attendance.js';
import { createMessage } from '../support/chatFactories.js';
import { createCheer } from '../support/cheerFactories.js';
import { TOWN_IDS } from '../support/discoverFactories.js';
import { createHostedEvent } from '../support/eventFactories.js';
import {
  createAgreedMeeting,
  createSuggestion,
} from '../support/meetingFactories.js';
import { createMember, getViewer } from '../support/memberFactories.js';
import { createMumReply, createMumThread } from '../support/mumFactories.js';

const createMum = (context, firstName, options) =>
  createMember(context, { firstName, isMum: true, photoCount: 0, ...options });

// One member for each role, because the roles exclude each other.
const createOthers = async context => ({
  candidate: await createMum(context, 'Candidate', { photoCount: 1 }),
  distantCandidate: await createMum(context, 'Distant', {
    cityId: TOWN_IDS.augsburg,
  }),
  newcomer: await createMum(context, 'Newcomer'),
  cheerSender: await createMum(context, 'Sender'),
  cheerRecipient: await createMum(context, 'Recipient'),
  friend: await createMum(context, 'Friend'),
  newFriend: await createMum(context, 'Silent'),
  groupPeer: await createMum(context, 'Peer'),
});

const createFriendship = async (context, viewer, friend) => {
  const conversationId = await openDirectConversation(
    context,
    viewer.id,
    friend.id,
  );
  const friendEvent = await createHostedEvent(context, friend);
  await inviteFriend(
    context,
    await getViewer(context, friend),
    friendEvent.id,
    viewer.id,
  );
  return {
    conversationId,
    friendEvent,
    friendThread: await createMumThread(context, friend),
    friendMessage: await createMessage(
      context,
      friend,
      conversationId,
      'Direct text',
    ),
    agreedMeeting: await createAgreedMeeting(context, {
      proposer: friend,
      invitee: viewer,
      conversationId,
    }),
    suggestionToAccept: await createSuggestion(context, friend, conversationId),
    suggestionToDecline: await createSuggestion(
      context,
      friend,
      conversationId,
    ),
    ownSuggestion: await createSuggestion(context, viewer, conversationId),
  };
};

/**
 * Creates a `viewer` who is connected to each of `others` in a different way,
 * a `bystander` whom no relationship affects, and an unconnected `stranger`.
 */
export const createScenario = async context => {
  const viewer = await createMum(context, 'Viewer', { products: [PREMIUM] });
  const bystander = await createMum(context, 'Bystander');
  const others = await createOthers(context);

  const groupEvent = await createHostedEvent(context, bystander, {
    guests: [viewer, others.groupPeer],
  });
  const sharedThread = await createMumThread(context, bystander);
  await createMumReply(context, others.groupPeer, sharedThread, 'Reply text');
  await createCheer(context, viewer, others.cheerRecipient);

  return {
    viewer,
    bystander,
    stranger: await createMum(context, 'Stranger', { products: [PREMIUM] }),
    others: Object.values(others),
    ...others,
    ...(await createFriendship(context, viewer, others.friend)),
    newConversationId: await openDirectConversation(
      context,
      viewer.id,
      others.newFriend.id,
    ),
    groupEvent,
    groupMessage: await createMessage(
      context,
      others.groupPeer,
      groupEvent.conversationId,
      'Group text',
    ),
    sharedThread,
    ownEvent: await createHostedEvent(context, viewer),
    receivedCheer: await createCheer(context, others.cheerSender, viewer),
  };
};

/** Returns signed URLs that the scenario's viewer has obtained. */
export const saveUrls = async (
  server,
  { viewer, candidate, agreedMeeting },
) => {
  const fetchBody = async (method, url) =>
    (await server.sendRequest(viewer, method, url)).body;
  return {
    photo: (await fetchBody('GET', `/members/${candidate.id}`)).photoUrls[0],
    calendar: (
      await fetchBody('POST', `/meetings/${agreedMeeting.id}/calendar-link`)
    ).url,
    export: (await fetchBody('POST', '/me/export-link')).url,
  };
};
