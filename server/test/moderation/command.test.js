import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { after, test } from 'node:test';
import {
  addModerator,
  isModerator,
} from '../../src/features/moderation/moderators.js';
import { startTestServer } from '../support/testServer.js';

const COMMAND_PATH = path.join(
  import.meta.dirname,
  '../../src/moderatorCommand.js',
);

const { context, close } = await startTestServer();
after(close);

const runCommand = (
  args,
  env = { DATABASE_URL: context.config.DATABASE_URL },
) =>
  spawnSync(process.execPath, [COMMAND_PATH, ...args], {
    env,
    encoding: 'utf8',
  });

test('add stores the normalised address', async () => {
  assert.equal(runCommand(['add', ' Ida@Example.COM ']).status, 0);
  assert.equal(await isModerator(context, 'ida@example.com'), true);
});

test('list prints one address a line', async () => {
  await addModerator(context, 'mia@example.com');

  assert.match(runCommand(['list']).stdout, /^mia@example\.com$/m);
});

test('remove deletes the moderator', async () => {
  await addModerator(context, 'pia@example.com');

  assert.equal(runCommand(['remove', 'pia@example.com']).status, 0);
  assert.equal(await isModerator(context, 'pia@example.com'), false);
});

for (const [args, expectedMessage, env] of [
  [['add'], /^Usage:/],
  [['add', 'ida'], /e-mail address/],
  [['remove', 'nobody@example.com'], /is not a moderator/],
  [['list'], /DATABASE_URL/, {}],
]) {
  test(`"${args.join(' ')}" fails with ${expectedMessage}`, () => {
    const { status, stderr } = runCommand(args, env);

    assert.equal(status, 1);
    assert.match(stderr, expectedMessage);
  });
}
