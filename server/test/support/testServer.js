import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { buildServer } from '../../src/buildServer.js';
import { readConfig } from '../../src/config.js';
import { createServices } from '../../src/createServices.js';
import { jobDefinitions } from '../../src/features/registry.js';
import { signAccessToken } from '../../src/features/sign-in/accessTokens.js';
import { buildRunnerOptions } from '../../src/jobs/runner.js';
import { closeServices } from '../../src/startServer.js';
import {
  createRecordingMailer,
  createRecordingSmsSender,
  createTestClock,
} from './standIns.js';
import { leaseDatabase } from './testDatabase.js';
import { TEST_SETTINGS } from './testSettings.js';
import { connectTestSocket } from './testSocket.js';

/**
 * Starts the real server on an empty database, with a test clock and recording
 * mail and SMS senders. `settings` adds environment variables; every other
 * option replaces the service of that name. Jobs run only on `runJobs()`.
 */
export const startTestServer = async ({
  settings,
  ...serviceOverrides
} = {}) => {
  const database = await leaseDatabase();
  const photoDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'amikina-photos-'),
  );
  const config = readConfig({
    ...TEST_SETTINGS,
    DATABASE_URL: database.url,
    PHOTO_DIR: photoDirectory,
    ...settings,
  });
  const app = await buildServer({
    ...createServices(config),
    clock: createTestClock(),
    mailer: createRecordingMailer(),
    smsSender: createRecordingSmsSender(),
    ...serviceOverrides,
  }).catch(async error => {
    await database.release();
    throw error;
  });
  const url = await app.listen({ host: config.HOST, port: config.PORT });
  const { context } = app;
  const sockets = [];

  const createToken = member =>
    signAccessToken(context, {
      memberId: member.id,
      sessionId: member.sessionId,
    });

  return {
    app,
    context,
    url,
    createToken,

    /** Sends a request as `member` (null for nobody) and returns `{ status, headers, body }`. */
    async sendRequest(member, method, requestUrl, body, headers) {
      const response = await app.inject({
        method,
        url: requestUrl,
        body,
        headers: {
          ...(member && { authorization: `Bearer ${createToken(member)}` }),
          ...headers,
        },
      });
      const isJson =
        response.headers['content-type']?.startsWith('application/json') &&
        response.body;
      return {
        status: response.statusCode,
        headers: response.headers,
        body: isJson ? response.json() : response.rawPayload,
      };
    },

    async connectSocket(member) {
      const socket = await connectTestSocket(url, createToken(member));
      sockets.push(socket);
      return socket;
    },

    /** Runs queued jobs until none is due. */
    runJobs: () => runOnce(buildRunnerOptions(context, jobDefinitions)),

    async close() {
      sockets.forEach(socket => socket.close());
      await app.close();
      await closeServices(context);
      await database.release();
      await fs.rm(photoDirectory, { recursive: true, force: true });
    },
  };
};
