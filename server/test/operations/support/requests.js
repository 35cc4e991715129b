import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MESSAGE_SEND } from '@amikina/rules/socketEvents';
import { createImage } from '../../support/memberFactories.js';
import { encodeUpload } from '../../support/uploads.js';

const ACK_TIMEOUT_MS = 60_000;

/** Resolves with the acknowledgement, or rejects when `socket` closes first. */
export const sendText = (
  socket,
  conversationId,
  text,
  clientId = randomUUID(),
) =>
  socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck(MESSAGE_SEND, { clientId, conversationId, text });

export const uploadPhoto = async (server, member, bytes) => {
  const { body, headers } = await encodeUpload(
    bytes ?? (await createImage().jpeg().toBuffer()),
  );
  return server.sendRequest(member, 'POST', '/photos', body, headers);
};

/** Returns the replies that fill the screens of `member`, by URL. */
export const readMemberViews = async (server, member, conversationId) => {
  const views = {};
  for (const url of [
    '/me',
    '/me/notification-settings',
    '/conversations',
    `/conversations/${conversationId}/messages`,
    '/meetings',
    '/events/mine',
    '/mum-posts',
    '/blocks',
    '/reports',
    '/cities?q=Wien',
  ]) {
    const { status, body } = await server.sendRequest(member, 'GET', url);
    assert.equal(status, 200, url);
    views[url] = body;
  }
  return views;
};
