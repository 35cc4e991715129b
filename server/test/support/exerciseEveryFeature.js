import assert from 'node:assert/strict';
import { createMessage } from './chatFactories.js';
import { sendCheerAs } from './cheerFactories.js';
import { createHostedEvent } from './eventFactories.js';
import { createAgreedMeeting } from './meetingFactories.js';
import { createMember, createPhoto } from './memberFactories.js';
import { createModerator, reportMember } from './moderationFactories.js';
import { createMumReply, createMumThread } from './mumFactories.js';
import { createPushToken } from './notificationFactories.js';
import { requestCode } from './signInFlow.js';

/** Part of everything that the member writes. */
export const MEMBER_MARKER = 'xenovia';
export const MEMBER_BIRTH_DATE = '1971-11-23';

/** What her friend writes, all of which must outlive the member. */
export const FRIEND_TEXTS = {
  message: 'Friend message',
  groupMessage: 'Friend group text',
  eventTitle: 'Friend event',
  topic: 'Friend topic',
  reply: 'Friend reply',
};

const exerciseChat = async ({ context }, { member, friend, sendAs }) => {
  await sendCheerAs(context, member, friend);
  const { conversationId } = await sendCheerAs(context, friend, member);
  await createMessage(context, member, conversationId, MEMBER_MARKER, {
    photoId: (await createPhoto(context, member)).id,
  });
  await createMessage(context, friend, conversationId, FRIEND_TEXTS.message);
  await createAgreedMeeting(context, {
    proposer: friend,
    invitee: member,
    conversationId,
  });
  const meeting = await createAgreedMeeting(context, {
    proposer: member,
    invitee: friend,
    conversationId,
    place: MEMBER_MARKER,
  });
  await sendAs(friend, 'POST', `/meetings/${meeting.id}/cancel`);
  return conversationId;
};

const exerciseEvents = async ({ context }, { member, friend, sendAs }) => {
  const hosted = await createHostedEvent(context, member, {
    title: MEMBER_MARKER,
    description: MEMBER_MARKER,
    photoId: (await createPhoto(context, member)).id,
    guests: [friend],
  });
  await sendAs(member, 'PATCH', `/events/${hosted.id}`, {
    place: MEMBER_MARKER,
  });
  await createMessage(
    context,
    friend,
    hosted.conversationId,
    FRIEND_TEXTS.groupMessage,
  );
  const joined = await createHostedEvent(context, friend, {
    title: FRIEND_TEXTS.eventTitle,
    guests: [member],
  });
  await createMessage(context, member, joined.conversationId, MEMBER_MARKER);
};

const exerciseMumsCorner = async ({ context }, { member, friend }) => {
  const ownThread = await createMumThread(context, member, {
    topic: MEMBER_MARKER,
    text: MEMBER_MARKER,
  });
  await createMumReply(context, friend, ownThread, FRIEND_TEXTS.reply);
  await createMumReply(
    context,
    member,
    await createMumThread(context, friend, { topic: FRIEND_TEXTS.topic }),
    MEMBER_MARKER,
  );
};

const exerciseSafety = async ({ context }, { member, sendAs }) => {
  const other = await createMember(context, { photoCount: 0 });
  const { headers } = await createModerator(context);
  const report = await reportMember(context, other, member, {
    note: MEMBER_MARKER,
  });
  await sendAs(
    null,
    'POST',
    `/moderation/members/${member.id}/suspend`,
    { reason: MEMBER_MARKER, reportId: report.id },
    headers,
  );
  await sendAs(
    null,
    'POST',
    `/moderation/members/${member.id}/lift`,
    {},
    headers,
  );
  await reportMember(context, member, other, { note: MEMBER_MARKER });
  await sendAs(member, 'POST', '/skips', { userId: other.id });
  await sendAs(member, 'POST', '/blocks', { userId: other.id });
};

const exerciseAccount = async (server, { member, sendAs }) => {
  await requestCode(server, { email: member.email });
  await createPhoto(server.context, member);
  await createPushToken(server.context, member, MEMBER_MARKER);
  await sendAs(member, 'PATCH', '/me/notification-settings', {
    previews: true,
  });
  await sendAs(member, 'POST', '/support-requests', {
    subject: MEMBER_MARKER,
    body: MEMBER_MARKER,
  });
};

/** Creates a member who has used every feature, mostly together with one friend. */
export const exerciseEveryFeature = async server => {
  const { context } = server;
  const member = await createMember(context, {
    email: `${MEMBER_MARKER}@example.com`,
    firstName: MEMBER_MARKER,
    bio: MEMBER_MARKER,
    birthDate: MEMBER_BIRTH_DATE,
    isMum: true,
    products: ['premium'],
  });
  const friend = await createMember(context, { isMum: true });
  const sendAs = async (...request) => {
    const { status, body } = await server.sendRequest(...request);
    assert.ok(status < 300, JSON.stringify(body));
  };
  const participants = { member, friend, sendAs };
  for (const exerciseFeature of [
    exerciseSafety,
    exerciseEvents,
    exerciseMumsCorner,
    exerciseAccount,
  ]) {
    await exerciseFeature(server, participants);
  }
  return {
    member,
    friend,
    conversationId: await exerciseChat(server, participants),
  };
};
