import { after } from 'node:test';
import { createModerator } from '../support/moderationFactories.js';
import { startTestServer } from '../support/testServer.js';

/** Starts a test server with one signed-in moderator, and closes it after the file's tests. */
export const startModerationServer = async options => {
  const server = await startTestServer(options);
  after(() => server.close());
  const moderator = await createModerator(server.context);

  const sendAsModerator = (method, path, body) =>
    server.sendRequest(
      null,
      method,
      `/moderation${path}`,
      body,
      moderator.headers,
    );

  /** Returns the items of every page of the list at `path`. */
  const listItems = async (path, cursor = '') => {
    const { body } = await sendAsModerator('GET', `${path}?cursor=${cursor}`);
    return body.nextCursor
      ? [...body.items, ...(await listItems(path, body.nextCursor))]
      : body.items;
  };

  return {
    ...server,
    moderator,
    sendAsModerator,
    listItems,
    postDecision: (path, body) => sendAsModerator('POST', path, body),
    readMe: async member =>
      (await server.sendRequest(member, 'GET', '/me')).body,
  };
};
