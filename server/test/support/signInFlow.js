import { extractCode } from './standIns.js';

/** Requests a code for `address` (`{ email }` or `{ phone, country? }`) and returns it. */
export const requestCode = async (server, address) => {
  const { mailer, smsSender } = server.context;
  await server.sendRequest(null, 'POST', '/auth/request', address);
  return extractCode(
    (address.email ? mailer.sentMails : smsSender.sentMessages).at(-1),
  );
};

/** Signs in through the API and returns the tokens and `accountId`. */
export const signIn = async (server, address) => {
  const code = await requestCode(server, address);
  return (
    await server.sendRequest(null, 'POST', '/auth/verify', { ...address, code })
  ).body;
};
