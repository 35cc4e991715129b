/** Migrates a filled database with the real migrations plus one that does not exist yet. */
import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createMessage } from '../support/chatFactories.js';
import { exerciseEveryFeature } from '../support/exerciseEveryFeature.js';
import { ensureTemplate, getDatabaseUrl } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { readMemberViews } from './support/requests.js';
import { createScratchDatabase } from './support/scratchDatabase.js';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

const ADD_COLUMNS = `
  for (const table of ['members', 'messages', 'conversations', 'events', 'entitlements']) {
    await db.schema.alterTable(table).addColumn('added_column', 'text').execute();
  }
`;

const admin = new pg.Client(getDatabaseUrl());
await admin.connect();
const database = await createScratchDatabase(
  await ensureTemplate(admin).finally(() => admin.end()),
);
const server = await startTestServer({
  settings: { DATABASE_URL: database.url },
});
const { context } = server;
const temporaryDirectory = await fs.mkdtemp(
  path.join(os.tmpdir(), 'amikina-upgrade-'),
);
after(async () => {
  await server.close();
  await database.drop();
  await fs.rm(temporaryDirectory, { recursive: true });
});
const { member, conversationId } = await exerciseEveryFeature(server);

const migrateWithNextMigration = async migrationBody => {
  const directory = await fs.mkdtemp(temporaryDirectory + path.sep);
  for (const name of await fs.readdir(MIGRATIONS_DIRECTORY)) {
    await fs.symlink(
      path.join(MIGRATIONS_DIRECTORY, name),
      path.join(directory, name),
    );
  }
  await fs.writeFile(
    path.join(directory, '9999_next.mjs'),
    `export const up = async db => { ${migrationBody} };`,
  );
  await migrateDatabase(context, directory);
};

const countAddedColumns = async () =>
  (
    await context.pool.query(
      "select from information_schema.columns where column_name = 'added_column'",
    )
  ).rowCount;

test('a migration that fails changes nothing', async () => {
  await assert.rejects(
    migrateWithNextMigration(
      `${ADD_COLUMNS} throw new Error('Expected failure');`,
    ),
    /Expected failure/,
  );
  assert.equal(await countAddedColumns(), 0);
});

test('a running server works on with the same data after the next migration', async () => {
  const expectedViews = await readMemberViews(server, member, conversationId);

  await migrateWithNextMigration(ADD_COLUMNS);

  assert.equal(await countAddedColumns(), 5);
  assert.deepEqual(
    await readMemberViews(server, member, conversationId),
    expectedViews,
  );
  assert.equal(
    (await createMessage(context, member, conversationId, 'Still here')).text,
    'Still here',
  );
});

test('an older release refuses to start on a newer database', async () => {
  await migrateWithNextMigration(ADD_COLUMNS);
  await assert.rejects(migrateDatabase(context), /9999_next is missing/);
});
