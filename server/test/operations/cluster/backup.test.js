/** Runs the backup and restore commands exactly as docs/operating.md gives them. */
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { exerciseEveryFeature } from '../../support/exerciseEveryFeature.js';
import { createMember } from '../../support/memberFactories.js';
import { startTestServer } from '../../support/testServer.js';
import { readMemberViews, sendText } from '../support/requests.js';
import {
  createScratchDatabase,
  runStatement,
} from '../support/scratchDatabase.js';
import { startServerProcess, SYSTEM_CLOCK } from '../support/serverProcess.js';
import { waitUntil } from '../support/waitUntil.js';

const manual = await fs.readFile(
  new URL('../../../../docs/operating.md', import.meta.url),
  'utf8',
);
const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'amikina-backup-'));

const runDocumentedCommands = (firstCommand, { DATABASE_URL, PHOTO_DIR }) => {
  const [script] = manual.match(new RegExp(`^${firstCommand} [^\`]+`, 'm'));
  return promisify(execFile)('sh', ['-ec', script], {
    cwd: directory,
    env: { ...process.env, DATABASE_URL, PHOTO_DIR },
  });
};

const original = await startTestServer({ clock: SYSTEM_CLOCK });
const { member, friend, conversationId } = await exerciseEveryFeature(original);
const leavingMember = await createMember(original.context);
await original.sendRequest(leavingMember, 'POST', '/me/deletion', {
  confirm: 'DELETE',
});
const stranger = await createMember(original.context);
const expectedViews = await readMemberViews(original, member, conversationId);
await runDocumentedCommands('pg_dump', original.context.config).finally(
  original.close,
);

const database = await createScratchDatabase();
const settings = {
  DATABASE_URL: database.url,
  PHOTO_DIR: path.join(directory, 'restored photos'),
};
await runDocumentedCommands('pg_restore', settings);
const restored = await startServerProcess(settings);
after(async () => {
  await restored.stop();
  await database.drop();
  await fs.rm(directory, { recursive: true });
});

test('after a restore a member is still signed in and sees the same data', async () => {
  assert.deepEqual(
    await readMemberViews(restored, member, conversationId),
    expectedViews,
  );
});

test('a photo URL from before the backup still opens', async () => {
  const [photo] = expectedViews['/me'].photos;
  const { body: jpeg } = await restored.sendRequest(null, 'GET', photo.url);
  assert.equal((await sharp(jpeg).metadata()).width, photo.width);
});

test('a restored chat continues with the next number', async () => {
  const [lastMessage] =
    expectedViews[`/conversations/${conversationId}/messages`].items;
  const { message } = await sendText(
    await restored.connectSocket(friend),
    conversationId,
    'Hello again',
  );
  assert.equal(message.seq, lastMessage.seq + 1);
});

test('Discover follows a profile change made after the restore', async () => {
  const isSuggested = async () =>
    (await restored.sendRequest(member, 'GET', '/suggestions')).body.items.some(
      item => item.id === stranger.id,
    );
  assert.equal(await isSuggested(), true);
  await restored.sendRequest(stranger, 'PATCH', '/me', {
    interests: ['books'],
  });
  assert.equal(await isSuggested(), false);
});

test('an erasure that was queued at the backup runs after the restore', async () => {
  const [request] = await waitUntil('an erasure completes', async () => {
    const rows = await runStatement(
      database.url,
      'select member_id from deletion_requests where completed_at is not null',
    );
    return rows.length > 0 && rows;
  });
  assert.equal(request.member_id, leavingMember.id);
});
