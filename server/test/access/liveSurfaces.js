import { randomUUID } from 'node:crypto';
import { buildEventInput } from '../support/eventFactories.js';
import { buildFutureTime } from '../support/meetingFactories.js';
import { collectPushes } from '../support/notificationFactories.js';
import { collectEvents } from '../support/testSocket.js';
import {
  describePresence,
  getSurfaceKey,
  IN_DIRECT_CHAT,
  IN_GROUP_CHAT,
  OPEN_TO_ALL,
  VISIBLE_TO_VIEWER,
} from './probes.js';

const WRITABLE = { ...IN_DIRECT_CHAT, otherHidden: 'blocked' };
const FROM_GROUP = { ...VISIBLE_TO_VIEWER, notInChat: 'absent' };

const emitAs = async (server, member, event, payload) => {
  // A suspended or deleted member cannot connect, and so causes nothing.
  const socket = await server.connectSocket(member).catch(() => undefined);
  await socket?.emitWithAck(event, { clientId: randomUUID(), ...payload });
};

/** Makes the other members attempt everything that could reach the viewer's phone. */
export const performOthersActions = async scenario => {
  const { server, viewer, friend, groupPeer, conversationId, groupEvent } =
    scenario;
  const meetSuggestion = {
    dateTime: buildFutureTime(server.context, 5),
    place: 'Live place',
  };
  await emitAs(server, friend, 'message:send', {
    conversationId,
    text: 'Live direct',
  });
  await emitAs(server, friend, 'message:send', {
    conversationId,
    meetSuggestion,
  });
  await emitAs(server, friend, 'conversation:read', { conversationId, seq: 1 });
  await emitAs(server, friend, 'conversation:typing', { conversationId });
  await emitAs(server, groupPeer, 'message:send', {
    conversationId: groupEvent.conversationId,
    text: 'Live group',
  });
  await emitAs(server, groupPeer, 'conversation:typing', {
    conversationId: groupEvent.conversationId,
  });
  await server.sendRequest(
    friend,
    'POST',
    `/meetings/${scenario.ownSuggestion.id}/accept`,
  );
  await server.sendRequest(friend, 'PATCH', '/me', { bio: 'Changed' });
  await server.sendRequest(groupPeer, 'POST', `/events/${groupEvent.id}/leave`);
  await server.sendRequest(scenario.newcomer, 'POST', '/cheers', {
    toUserId: viewer.id,
  });
  await server.sendRequest(scenario.cheerRecipient, 'POST', '/cheers', {
    toUserId: viewer.id,
  });
  const { body: event } = await server.sendRequest(
    friend,
    'POST',
    '/events',
    buildEventInput(server.context),
  );
  await server.sendRequest(friend, 'POST', `/events/${event.id}/invitations`, {
    userId: viewer.id,
  });
};

const defineSentEvent = (name, buildPayload, expected) => ({
  name,
  access: 'socket',
  expected: { otherwise: 'ok', ...expected },
  async probe(scenario) {
    if (scenario.socket.disconnected) {
      return 'disconnected';
    }
    const payload = {
      clientId: randomUUID(),
      text: 'Hello',
      seq: 1,
      ...buildPayload(scenario),
    };
    const { error } = await scenario.socket.emitWithAck(
      getSurfaceKey({ name }),
      payload,
    );
    return error?.code ?? 'ok';
  },
});

const defineReceivedEvent = (name, getMarker, expected) => ({
  name,
  access: 'delivery',
  expected,
  probe: async scenario =>
    scenario.socket.disconnected
      ? 'disconnected'
      : describePresence(
          await collectEvents(scenario.socket, getSurfaceKey({ name })),
          getMarker(scenario),
        ),
});

const definePush = (kind, marker, expected) => ({
  name: `push:${kind} (${marker})`,
  access: 'push',
  expected,
  async probe({ server, actor }) {
    const pushes = await collectPushes(server.context, actor);
    return describePresence(
      pushes.filter(push => push.kind === kind),
      marker,
    );
  },
});

const getAnyPayloadMarker = () => '{';
const selectDirectChat = ({ conversationId }) => ({ conversationId });
const selectGroupChat = ({ groupEvent }) => ({
  conversationId: groupEvent.conversationId,
});

/** These run after `performOthersActions`. */
export const LIVE_SURFACES = [
  defineReceivedEvent(
    'message:new (direct)',
    () => 'Live direct',
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent('message:new (group)', () => 'Live group', FROM_GROUP),
  defineReceivedEvent(
    'message:new (membership notice)',
    () => 'Peer left',
    FROM_GROUP,
  ),
  defineReceivedEvent(
    'message:updated',
    getAnyPayloadMarker,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent(
    'meetings:updated',
    getAnyPayloadMarker,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent(
    'conversation:read (received)',
    ({ friend }) => friend.id,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent(
    'conversation:typing (from the direct chat)',
    ({ friend }) => friend.id,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent(
    'conversation:typing (from the group)',
    ({ groupPeer }) => groupPeer.id,
    FROM_GROUP,
  ),
  defineReceivedEvent(
    'conversation:updated',
    getAnyPayloadMarker,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent('cheers:updated', getAnyPayloadMarker, VISIBLE_TO_VIEWER),
  defineReceivedEvent(
    'friend:new',
    ({ cheerRecipient }) => cheerRecipient.id,
    VISIBLE_TO_VIEWER,
  ),
  defineReceivedEvent(
    'event:updated',
    ({ groupEvent }) => groupEvent.id,
    FROM_GROUP,
  ),
  ...[
    'message:ack',
    'me:updated',
    'member:hidden',
    'cheer:created',
    'conversation:removed',
  ].map(event =>
    defineReceivedEvent(
      `${event} (meant for another member)`,
      getAnyPayloadMarker,
      { otherwise: 'absent' },
    ),
  ),
  definePush('messages', 'Friend', VISIBLE_TO_VIEWER),
  definePush('messages', 'Peer', FROM_GROUP),
  definePush('meetings', 'Friend', VISIBLE_TO_VIEWER),
  definePush('cheers', 'new cheer', VISIBLE_TO_VIEWER),
  definePush('cheers', 'Recipient', VISIBLE_TO_VIEWER),
  definePush('events', 'Friend', VISIBLE_TO_VIEWER),
  defineSentEvent('message:send (direct)', selectDirectChat, WRITABLE),
  defineSentEvent('message:send (group)', selectGroupChat, IN_GROUP_CHAT),
  defineSentEvent('conversation:typing (direct)', selectDirectChat, WRITABLE),
  defineSentEvent(
    'conversation:typing (group)',
    selectGroupChat,
    IN_GROUP_CHAT,
  ),
  defineSentEvent(
    'conversation:read (direct)',
    selectDirectChat,
    IN_DIRECT_CHAT,
  ),
  defineSentEvent('conversation:read (group)', selectGroupChat, IN_GROUP_CHAT),
  defineSentEvent(
    'event:watch',
    ({ friendEvent }) => ({ eventId: friendEvent.id }),
    OPEN_TO_ALL,
  ),
];
