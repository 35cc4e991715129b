import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { startDemoStack } from './demo/startDemoStack.js';
import { buildConsole, serveLivePreview } from './preview/vite/servePreview.js';
import { prepareDatabase } from './server/prepareDatabase.js';

const DEFAULT_PORT = 5173;
const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');

async function startDevelopment() {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  const databaseUrl = await prepareDatabase({
    databaseUrl: process.env.DATABASE_URL,
    shouldReset: values.reset,
  });
  if (values.reset) {
    await rm(DATA_DIRECTORY, { recursive: true, force: true });
  }

  console.log(
    'Starting Amikina. The first start also loads the cities and the demo community.',
  );
  await buildConsole();
  const stack = await startDemoStack({
    databaseUrl,
    dataDirectory: DATA_DIRECTORY,
    servePreview: serveLivePreview,
    port: Number(process.env.PORT || DEFAULT_PORT),
  });

  closeWithGrace(async ({ err }) => {
    if (err) {
      console.error(err);
    }
    await stack.close();
  });
  console.log(`Amikina is running at ${stack.url} (Ctrl+C stops it).`);
}

try {
  await startDevelopment();
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Stop the other program or set PORT.`
      : error.message,
  );
  process.exit(1);
}
