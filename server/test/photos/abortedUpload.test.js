import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import pino from 'pino';
import { waitUntil } from '../operations/support/waitUntil.js';
import { createMember } from '../support/memberFactories.js';
import { startTestServer } from '../support/testServer.js';
import { encodeUpload } from '../support/uploads.js';

const logEntries = [];
const server = await startTestServer({
  log: pino(
    { level: 'debug' },
    { write: line => logEntries.push(JSON.parse(line)) },
  ),
});
after(() => server.close());

test('an upload that is aborted before its handler starts does not stay pending', async t => {
  const member = await createMember(server.context, { photoCount: 0 });
  const { body, headers } = await encodeUpload(Buffer.alloc(1000));
  const accepted = once(server.app.server, 'connection');
  const request = http.request(`${server.url}/photos`, {
    method: 'POST',
    headers: {
      ...headers,
      authorization: `Bearer ${server.createToken(member)}`,
    },
  });
  // The rate limit is checked between the headers and the handler.
  t.mock.method(server.context.rateLimiter, 'enforceLimit', async () => {
    const [connection] = await accepted;
    request.destroy();
    await new Promise(resolve => connection.on('close', resolve));
  });

  request.write(body.subarray(0, 500));
  await once(request, 'error');

  const { code } = await waitUntil('the upload is refused', () =>
    logEntries.find(entry => entry.route === 'POST /photos'),
  );
  assert.equal(code, 'invalid');
});
