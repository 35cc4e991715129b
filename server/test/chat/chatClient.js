import { randomUUID } from 'node:crypto';
import { MESSAGE_SEND } from '@amikina/rules/socketEvents';

/** Sends `message:send` with a new client id, unless `payload` has one, and returns the ack. */
export const sendOverSocket = (socket, payload) =>
  socket.emitWithAck(MESSAGE_SEND, { clientId: randomUUID(), ...payload });

export const readInbox = async (server, member, query = '') =>
  (await server.sendRequest(member, 'GET', `/conversations${query}`)).body;

export const requestMessages = (server, member, conversationId, query = '') =>
  server.sendRequest(
    member,
    'GET',
    `/conversations/${conversationId}/messages${query}`,
  );

export const readMessages = async (...args) =>
  (await requestMessages(...args)).body;

/** The texts of the newest page, oldest first. */
export const readTexts = async (...args) =>
  (await readMessages(...args)).items.map(message => message.text).reverse();
