import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { serveBuiltPreview } from '../../dev/preview/vite/servePreview.js';
import { startStack } from '../../dev/server/startStack.js';
import { leaseDatabase } from '../../server/test/support/testDatabase.js';

/** Calls `start` with an empty database, an empty directory and free ports. */
export async function startTestStack(start = startStack) {
  const database = await leaseDatabase();
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'amikina-e2e-'));
  const stack = await start({
    databaseUrl: database.url,
    dataDirectory,
    servePreview: serveBuiltPreview,
  });

  return {
    ...stack,
    async close() {
      await stack.close();
      await database.release();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
