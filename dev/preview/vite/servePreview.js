import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { build, createServer, preview } from 'vite';
import { createViteConfig } from './createViteConfig.js';

const BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../dist');
const CONSOLE_DIRECTORY = path.resolve(import.meta.dirname, '../../../console');

// The app, the API and the dev routes share one origin, so there is no CORS.
const createListenOptions = ({ port, serverUrl, devRoutesUrl }) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  cors: false,
  proxy: {
    '/dev/': devRoutesUrl,
    '/socket.io/': { target: serverUrl, ws: true },
    '^/(?!preview|\\?|$)': serverUrl,
  },
});

// A separate process, because a Vite build sets NODE_ENV for its whole process.
export const buildConsole = () =>
  promisify(exec)('npm run build', { cwd: CONSOLE_DIRECTORY });

export async function buildPreview() {
  await build(createViteConfig('production'));
}

/** Serves the output of `buildPreview`. */
export function serveBuiltPreview(addresses) {
  return preview({
    ...createViteConfig('production'),
    logLevel: 'silent',
    build: { outDir: BUILD_DIRECTORY },
    preview: createListenOptions(addresses),
  });
}

/** Serves the source, and reloads the page when a file changes. */
export async function serveLivePreview(addresses) {
  const server = await createServer({
    ...createViteConfig('development'),
    server: {
      ...createListenOptions(addresses),
      warmup: { clientFiles: ['./phone/main.jsx', './panel/main.jsx'] },
    },
  });
  return server.listen();
}
