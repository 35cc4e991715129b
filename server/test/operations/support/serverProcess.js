import path from 'node:path';
import { TEST_SETTINGS } from '../../support/testSettings.js';
import { connectTestSocket } from '../../support/testSocket.js';
import { spawnProcess } from './childProcess.js';
import { waitUntil } from './waitUntil.js';

const MAIN_ENTRY = path.join(import.meta.dirname, '../../../src/main.js');
const REQUEST_TIMEOUT_MS = 90_000;

export const SYSTEM_CLOCK = { now: () => new Date() };

export const spawnServer = (settings, entryPath = MAIN_ENTRY) =>
  spawnProcess(process.execPath, [entryPath], {
    env: { ...TEST_SETTINGS, LOG_LEVEL: 'info', ...settings },
  });

/** Starts the server as a process of its own and waits until it listens. */
export const startServerProcess = async (settings, entryPath) => {
  const child = await spawnServer(settings, entryPath);
  const url = await waitUntil('the server listens', () => {
    child.assertRunning();
    return child.readOutput().match(/listening at (http:[^"]+)"/)?.[1];
  });

  /** Like the test server's `sendRequest`, but over the network. */
  const sendRequest = async (member, method, requestUrl, body, headers) => {
    const { pathname, search } = new URL(requestUrl, url);
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(url + pathname + search, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(member && { authorization: `Bearer ${member.accessToken}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json')
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  };

  return {
    ...child,
    url,
    sendRequest,
    connectSocket: member => connectTestSocket(url, member.accessToken),
  };
};
