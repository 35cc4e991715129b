import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.cache/babel');

const APP_SOURCE = /\/app\/(App\.jsx|src\/.*\.jsx?)$/;
const WORKLET_LIBRARIES =
  /\/node_modules\/(@gorhom\/bottom-sheet|react-native-(gesture-handler|reanimated|reanimated-carousel))\/.*\.js$/;

// Cached output is valid for one set of package versions and Babel options.
const toolchainHash = createHash('sha256')
  .update(readFileSync(path.join(ROOT_DIRECTORY, 'package-lock.json')))
  .update(readFileSync(import.meta.filename));

async function transformSource(source, filename) {
  const cacheKey = toolchainHash.copy().update(filename).update(source);
  const cachePath = path.join(CACHE_DIRECTORY, cacheKey.digest('hex'));
  if (existsSync(cachePath)) {
    return readFile(cachePath, 'utf8');
  }
  const { code } = await transformAsync(source, {
    filename,
    cwd: ROOT_DIRECTORY,
    babelrc: false,
    configFile: false,
    retainLines: true,
    plugins: [
      ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
      ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
    ],
  });
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(cachePath, code);
  return code;
}

/** Compiles JSX and Reanimated's worklets, as Metro's Babel preset does on a phone. */
export function createBabelPlugin() {
  return {
    name: 'react-native-babel',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, WORKLET_LIBRARIES] },
      async handler(source, filename) {
        return { code: await transformSource(source, filename), map: null };
      },
    },
  };
}
