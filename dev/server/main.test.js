import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import pg from 'pg';
import {
  getDatabaseUrl,
  leaseDatabase,
} from '../../server/test/support/testDatabase.js';
import { PERSONAS } from '../demo/personas.js';
import { dropDemoPhotoStore } from '../demo/pictures/demoPhotos.js';

const MAIN_PATH = path.join(import.meta.dirname, '../main.js');

const createEnv = databaseUrl => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
  PORT: '0',
});

async function readPrintedUrl(stdout) {
  for await (const line of createInterface(stdout)) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return url;
    }
  }
  throw new Error('dev/main.js exited without printing a URL');
}

/** Runs dev/main.js while `work(url)` runs, interrupts it, and returns its exit code. */
async function runDevEntry(databaseUrl, work) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: createEnv(databaseUrl),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  try {
    await work(await readPrintedUrl(child.stdout));
  } finally {
    child.kill('SIGINT');
    await exit;
  }
  return child.exitCode;
}

async function readDemoProfile(url) {
  const { email } = PERSONAS.free;
  const fetchJson = async (urlPath, options) =>
    (await fetch(url + urlPath, options)).json();
  const postJson = (urlPath, body) =>
    fetchJson(urlPath, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  await postJson('/auth/request', { email });
  const { code } = await fetchJson(`/dev/inbox/code?to=${email}`);
  const { accessToken } = await postJson('/auth/verify', { email, code });
  return fetchJson('/me', {
    headers: { authorization: `Bearer ${accessToken}` },
  });
}

test('the dev entry', async t => {
  const database = await leaseDatabase();
  t.after(async () => {
    const pool = new pg.Pool({ connectionString: database.url });
    await dropDemoPhotoStore(pool);
    await pool.end();
    await database.release();
  });
  let profile;

  const exitCode = await runDevEntry(database.url, async url => {
    profile = await readDemoProfile(url);

    await t.test('serves the preview at the printed address', async () => {
      assert.match(await (await fetch(url)).text(), /<title>Amikina preview/);
    });

    await t.test('serves a demo member’s photo as JPEG', async () => {
      const response = await fetch(profile.photos[0].cardUrl);

      assert.equal(
        Buffer.from(await response.arrayBuffer()).toString('hex', 0, 2),
        'ffd8',
      );
    });
  });

  await t.test('exits cleanly on SIGINT', () => assert.equal(exitCode, 0));

  await t.test('keeps its data at the next start', () =>
    runDevEntry(database.url, async url => {
      assert.equal((await readDemoProfile(url)).id, profile.id);
    }),
  );
});

test('without a usable database the dev entry prints two lines of advice', () => {
  const { status, stderr } = spawnSync(process.execPath, [MAIN_PATH], {
    env: createEnv(getDatabaseUrl('amikina_missing')),
    encoding: 'utf8',
  });

  assert.equal(status, 1);
  assert.match(stderr, /^Cannot use PostgreSQL .*\nStart PostgreSQL, .*\n$/);
});
