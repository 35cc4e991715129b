import { waitForPushDeliveries } from '../../src/features/notifications/notifyMembers.js';
import { registerPushToken } from '../../src/features/notifications/pushTokens.js';

export const createRecordingPushSender = () => {
  const sentPushes = [];
  return {
    sentPushes,
    async sendPush(push) {
      sentPushes.push(push);
      return { isTokenExpired: false };
    },
  };
};

/** Registers a push token for the session of `member`. */
export const createPushToken = (
  context,
  member,
  token = `token-${member.sessionId}`,
) => registerPushToken(context, member.sessionId, { token, platform: 'ios' });

/** Waits for running deliveries, then returns every message pushed to `member`. */
export const collectPushes = async ({ pushSender }, member) => {
  await waitForPushDeliveries();
  return pushSender.sentPushes
    .map(push => push.message)
    .filter(message => message.recipientId === member.id);
};
