import { after, beforeEach } from 'node:test';
import { createDirectChat } from '../support/chatFactories.js';
import {
  createAgreedMeeting,
  createSuggestion,
} from '../support/meetingFactories.js';
import { createRecordingPushSender } from '../support/notificationFactories.js';
import { TEST_START_TIME } from '../support/standIns.js';
import { startTestServer } from '../support/testServer.js';

/** Starts a test server for one file. In its fixtures Lena proposes and Sofia answers. */
export const startMeetingServer = async () => {
  const server = await startTestServer({
    pushSender: createRecordingPushSender(),
  });
  const { context, sendRequest } = server;
  beforeEach(() => context.clock.setTime(TEST_START_TIME));
  after(server.close);

  const listMessages = async (member, conversationId) =>
    (
      await sendRequest(
        member,
        'GET',
        `/conversations/${conversationId}/messages`,
      )
    ).body.items;

  return {
    ...server,
    listMessages,

    async createChatWithSuggestion(overrides) {
      const chat = await createDirectChat(context);
      const { lena, conversationId } = chat;
      return {
        ...chat,
        meeting: await createSuggestion(
          context,
          lena,
          conversationId,
          overrides,
        ),
      };
    },

    async createChatWithMeeting(overrides) {
      const chat = await createDirectChat(context);
      const meeting = await createAgreedMeeting(context, {
        proposer: chat.lena,
        invitee: chat.sofia,
        conversationId: chat.conversationId,
        ...overrides,
      });
      return { ...chat, meeting };
    },

    postAction: (member, meeting, action, body) =>
      sendRequest(member, 'POST', `/meetings/${meeting.id}/${action}`, body),

    listMeetings: async member =>
      (await sendRequest(member, 'GET', '/meetings')).body.items,

    /** The card of `meeting` as `member` sees it in the chat. */
    readCard: async (member, meeting) =>
      (await listMessages(member, meeting.conversationId))
        .map(message => message.meetSuggestion)
        .find(card => card?.id === meeting.id),

    async collectMails(member) {
      await server.runJobs();
      return context.mailer.sentMails.filter(mail => mail.to === member.email);
    },
  };
};
